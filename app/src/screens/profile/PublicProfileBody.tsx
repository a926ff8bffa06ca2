import type { Profile } from '@reefcall/core/users/user';
import type { ReactElement } from 'react';

import { SightingRail } from '../../components/sightings/SightingRail';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { StatRow, StatTile } from '../../components/ui/StatTile';
import { useContributionCount } from '../../hooks/useContributionCount';
import { useFormatters } from '../../hooks/useFormatters';

interface PublicProfileBodyProps {
  profile: Profile;
}

export function PublicProfileBody({ profile }: PublicProfileBodyProps): ReactElement {
  const { formatDate } = useFormatters();
  const sightingCount = useContributionCount('sightings', profile.id);
  const reviewCount = useContributionCount('reviews', profile.id);
  const siteCount = useContributionCount('sites', profile.id);

  return (
    <>
      {profile.hidden ? (
        <Notice icon="eye-off-outline" message="A moderator has hidden this diver’s name, photo and bio." />
      ) : (
        <AppText variant="label">{`Joined ${formatDate(profile.createdAt, 'monthYear')}`}</AppText>
      )}
      {profile.bio !== '' && <AppText>{profile.bio}</AppText>}
      <StatRow>
        <StatTile label="Sightings" singularLabel="Sighting" value={sightingCount.data} />
        <StatTile label="Reviews" singularLabel="Review" value={reviewCount.data} />
        <StatTile label="Sites added" singularLabel="Site added" value={siteCount.data} />
      </StatRow>
      <SightingRail userId={profile.id} />
    </>
  );
}
