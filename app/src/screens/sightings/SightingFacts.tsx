import { useNavigation } from '@react-navigation/native';
import type { Sighting } from '@reefcall/core/sightings/sighting';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { UserRow } from '../../components/UserRow';
import { formatSightingLocation } from '../../format/sightingLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';

interface SightingFactsProps {
  sighting: Sighting;
}

export function SightingFacts({ sighting }: SightingFactsProps): ReactElement {
  const { siteId, lat, lng, seenAt, depthM, userId } = sighting;
  const navigation = useNavigation();
  const openContent = useOpenContent();
  const { formatDate, formatLength } = useFormatters();

  function openLocation(): void {
    if (siteId !== null) openContent({ type: 'site', id: siteId });
    else navigation.navigate('Tabs', { screen: 'Map', params: { focus: { lat, lng } } }, { pop: true });
  }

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
