import type { ReactElement } from 'react';

import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { useOwnProfile } from '../../hooks/useProfiles';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactElement {
  const profile = useOwnProfile();
  if (profile.data) return <ProfileForm profile={profile.data} />;

  return (
    <FormFallbackScreen title="Edit profile">
      <ResourceFallback resource={profile} />
    </FormFallbackScreen>
  );
}
