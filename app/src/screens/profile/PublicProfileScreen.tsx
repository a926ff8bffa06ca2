import type { ReactElement } from 'react';

import { ContentMenu } from '../../components/ContentMenu';
import { ShareButton } from '../../components/ShareButton';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { ResourceView } from '../../components/ui/ResourceView';
import { useProfile } from '../../hooks/useProfiles';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { PublicProfileBody } from './PublicProfileBody';
import { PublicProfileHero } from './PublicProfileHero';

export function PublicProfileScreen({ route }: StackScreenProps<'PublicProfile'>): ReactElement {
  const { userId } = route.params;
  const resource = useProfile(userId);
  const profile = resource.data;

  const actions = profile && (
    <>
      {!profile.hidden && <ShareButton title={profile.displayName} link={{ type: 'profile', id: userId }} />}
      <ContentMenu content={{ targetType: 'profile', targetId: userId, authorId: userId }} />
    </>
  );

  return (
    <HeroScreen
      coverId={userId}
      palette="group"
      title={profile?.displayName}
      hero={profile && <PublicProfileHero profile={profile} />}
      actions={actions}
      onRefresh={resource.refetch}
    >
      <ResourceView resource={resource}>
        {(loadedProfile) => <PublicProfileBody profile={loadedProfile} />}
      </ResourceView>
    </HeroScreen>
  );
}
