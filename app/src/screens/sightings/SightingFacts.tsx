import type { Sighting } from '@reefcall/core/sightings/sighting';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { UserRow } from '../../components/UserRow';
import { formatSightingLocation } from '../../format/sightingLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';

interface SightingFactsProps {
  sighting: Sighting;
}

export function SightingFacts({ sighting }: SightingFactsProps): ReactElement {
  const { siteId, seenAt, depthM, userId } = sighting;
  const openLocation = useOpenLocation(sighting);
  const { formatDate, formatLength } = useFormatters();

  return (
    <RowGroup>
      <ListRow
        title={formatSightingLocation(sighting)}
        subtitle={siteId === null ? 'Show on the map' : 'Dive site'}
        leading={<IconTile icon={siteId === null ? 'map-marker-radius-outline' : 'diving-scuba-flag'} />}
        onPress={openLocation}
      />
      <ListRow
        title={formatDate(seenAt, 'withYear')}
        subtitle={depthM === null ? 'Depth not recorded' : `Seen at ${formatLength(depthM)}`}
        leading={<IconTile icon="calendar-check-outline" />}
      />
      <UserRow userId={userId} subtitle="Logged this sighting" />
    </RowGroup>
  );
}
