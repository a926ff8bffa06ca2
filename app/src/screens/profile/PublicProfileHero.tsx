import type { Profile } from '@reefcall/core/users/user';
import type { ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { UserAvatar } from '../../components/UserAvatar';
import { formatCertification } from '../../format/certification';

interface PublicProfileHeroProps {
  profile: Profile;
}

export function PublicProfileHero({ profile }: PublicProfileHeroProps): ReactElement {
  return (
    <>
      <UserAvatar userId={profile.id} size={76} />
      <AppText variant="title" role="heading">
        {profile.displayName}
      </AppText>
      {profile.certification !== '' && (
        <AppText color="onSurfaceVariant">{formatCertification(profile.certification)}</AppText>
      )}
    </>
  );
}
