import { BEACON_ALERT_RADIUS_KM } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBeaconAlerts } from '../../hooks/notifications/useBeaconAlerts';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';

interface BeaconAlertsPromptProps {
  onDecline: () => void;
}

/** Explains Beacon alerts before the phone asks for any permission. */
export function BeaconAlertsPrompt({ onDecline }: BeaconAlertsPromptProps): ReactElement {
  const { isBusy, enableAlerts } = useBeaconAlerts();
  const { formatDistance } = useFormatters();

  return (
    <View style={styles.prompt}>
      <View style={styles.row}>
        <IconTile icon="bell-ring-outline" accent="beacon" />
        <View style={styles.text}>
          <AppText variant="rowTitle">Hear about dives near you</AppText>
          <AppText variant="secondary">
            Get an alert when a diver drops a Beacon within {formatDistance(BEACON_ALERT_RADIUS_KM)}. Reefcall
            keeps only your approximate area, and nobody sees it.
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button variant="text" size="small" label="Not now" onPress={onDecline} />
        <Button
          grow
          variant="beacon"
          size="small"
          label="Turn on alerts"
          loading={isBusy}
          onPress={enableAlerts}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
