import { BEACON_DURATION_MS, type Beacon } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { formatPlannedTime, formatTimeZoneNote } from '../../format/beaconText';
import { formatDuration } from '../../format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/spacing';

interface BeaconHeadingProps {
  beacon: Beacon;
  isActive: boolean;
  currentTime: number;
}

export function BeaconHeading({ beacon, isActive, currentTime }: BeaconHeadingProps): ReactElement {
  const formatters = useFormatters();
  const isUpcoming = isActive && beacon.plannedAt >= currentTime;
  const viewerTime = formatTimeZoneNote(formatters, beacon);
  // A phone whose clock is slow would otherwise show "1 day" for a new Beacon.
  const remainingMs = Math.min(beacon.expiresAt - currentTime, BEACON_DURATION_MS - 1);

  return (
    <View>
      <View style={styles.status}>
        {isActive ? (
          <>
            <Badge label="Live Beacon" accent="beacon" icon="access-point" />
            <AppText variant="secondary">Ends in {formatDuration(remainingMs)}</AppText>
          </>
        ) : (
          <Badge
            {...(beacon.status === 'cancelled'
              ? { label: 'Cancelled', accent: 'error' }
              : { label: 'Ended', accent: 'neutral' })}
            icon="access-point-off"
          />
        )}
      </View>
      <AppText variant="heading" role="heading" color={isActive ? 'onSurface' : 'onSurfaceVariant'}>
        {isUpcoming ? 'Diving' : 'Planned for'} {formatPlannedTime(formatters, beacon, currentTime)}
      </AppText>
      {viewerTime !== undefined && <AppText variant="secondary">{viewerTime}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACING.md,
  },
});
