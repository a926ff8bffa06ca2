import type { ReactElement } from 'react';

import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { StackScreen } from '../../components/ui/StackScreen';
import { useOwnProfile } from '../../hooks/useProfiles';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactElement {
  const profile = useOwnProfile();
  if (profile.data) return <ProfileForm profile={profile.data} />;

  return (
    <StackScreen title="Edit profile" backType="close">
      <ScreenScroll>
        <ResourceFallback resource={profile} />
      </ScreenScroll>
    </StackScreen>
  );
}
