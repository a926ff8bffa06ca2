import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NextUpSection } from '../../components/events/NextUpSection';
import { SuspendedBanner } from '../../components/SuspendedBanner';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { ResourceView } from '../../components/ui/ResourceView';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StatRow, StatTile } from '../../components/ui/StatTile';
import { useContributionCount } from '../../hooks/useContributionCount';
import { useLogbook } from '../../hooks/useLogbook';
import { useOwnProfile } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { OwnProfileSummary } from './OwnProfileSummary';

interface OwnProfileProps {
  userId: string;
}

export function OwnProfile({ userId }: OwnProfileProps): ReactElement {
  const { navigate } = useNavigation();
  const { account } = useSession();
  const profile = useOwnProfile();
  const logbook = useLogbook();
  const reviewCount = useContributionCount('reviews', userId);
  const siteCount = useContributionCount('sites', userId);

  function refreshCounts(): Promise<unknown> {
    return Promise.all([logbook.refetch(), reviewCount.refetch(), siteCount.refetch()]);
  }

  return (
    <ScreenScroll onRefresh={refreshCounts}>
      {account?.suspended && <SuspendedBanner />}
      {profile.data === null ? (
        <Notice
          icon="account-clock-outline"
          title="Setting up your profile"
          message="This finishes by itself once Reefcall can be reached."
        />
      ) : (
        <ResourceView compact resource={profile} skeleton={<SkeletonList count={1} cardHeight={76} />}>
          {(loadedProfile) => <OwnProfileSummary profile={loadedProfile} />}
        </ResourceView>
      )}
      <StatRow>
        <StatTile label="Species" value={logbook.data?.species.length} onPress={() => navigate('Logbook')} />
        <StatTile
          label="Reviews"
          singularLabel="Review"
          value={reviewCount.data}
          onPress={() => navigate('MyReviews')}
        />
        <StatTile
          label="Sites added"
          singularLabel="Site added"
          value={siteCount.data}
          onPress={() => navigate('MySites')}
        />
      </StatRow>
      <NextUpSection />
      <RowGroup>
        {account?.isModerator && (
          <ListRow icon="shield-check-outline" title="Moderation" onPress={() => navigate('Moderation')} />
        )}
        <ListRow icon="fish" title="Logbook" onPress={() => navigate('Logbook')} />
        <ListRow icon="map-marker-outline" title="My sites" onPress={() => navigate('MySites')} />
        <ListRow icon="star-outline" title="My reviews" onPress={() => navigate('MyReviews')} />
        <ListRow icon="lifebuoy" title="Safety notice" onPress={() => navigate('SafetyNotice')} />
      </RowGroup>
    </ScreenScroll>
  );
}
