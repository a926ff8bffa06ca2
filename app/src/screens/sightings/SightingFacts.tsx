import type { Sighting } from '@reefcall/core/sightings/sighting';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { UserRow } from '../../components/UserRow';
import { formatSightingDate, formatSightingLocation } from '../../format/sightingLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';

interface SightingFactsProps {
  sighting: Sighting;
}

export function SightingFacts({ sighting }: SightingFactsProps): ReactElement {
  const { siteId, depthM, userId } = sighting;
  const openLocation = useOpenLocation(sighting);
  const formatters = useFormatters();

  return (
    <RowGroup>
      <ListRow
        title={formatSightingLocation(sighting)}
        subtitle={siteId === null ? 'Show on the map' : 'Dive site'}
        leading={<IconTile icon={siteId === null ? 'map-marker-radius-outline' : 'diving-scuba-flag'} />}
        onPress={openLocation}
      />
      <ListRow
        title={formatSightingDate(formatters, sighting)}
        subtitle={depthM === null ? 'Depth not recorded' : `Seen at ${formatters.formatLength(depthM)}`}
        leading={<IconTile icon="calendar-check-outline" />}
      />
      <UserRow userId={userId} subtitle="Logged this sighting" />
    </RowGroup>
  );
}
