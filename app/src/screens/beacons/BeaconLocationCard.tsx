import type { Beacon } from '@reefcall/core/beacons/beacon';
import { getDistanceKm } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { joinDetails } from '../../format/text';
import { useConditionsSummaries } from '../../hooks/useConditions';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';

interface BeaconLocationCardProps {
  beacon: Beacon;
}

/** Opens the Beacon's site, or shows its approximate area on the map. */
export function BeaconLocationCard({
  beacon: { siteId, locationName, lat, lng },
}: BeaconLocationCardProps): ReactElement {
  const openLocation = useOpenLocation({ siteId, lat, lng });
  const { formatDistance } = useFormatters();
  const { position } = useDevicePosition();
  const conditions = useConditionsSummaries(siteId === null ? [] : [siteId]);
  const distance = position && `${formatDistance(getDistanceKm(position, { lat, lng }))} away`;

  return (
    <Card background="surfaceVariant" style={styles.card}>
      {siteId === null ? (
        <ListRow
          title="Approximate area"
          subtitle={joinDetails([locationName, distance])}
          leading={<IconTile icon="map-marker-radius-outline" />}
          onPress={openLocation}
        />
      ) : (
        <ListRow
          title={locationName}
          subtitle={joinDetails([distance, conditions[siteId]])}
          leading={<IconTile icon="diving-scuba-flag" />}
          onPress={openLocation}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
