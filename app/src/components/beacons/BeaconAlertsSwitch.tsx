import { BEACON_ALERT_RADIUS_KM } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';

import { useBeaconAlerts } from '../../hooks/notifications/useBeaconAlerts';
import { useFormatters } from '../../hooks/useFormatters';
import { SwitchRow } from '../ui/SwitchRow';

export function BeaconAlertsSwitch(): ReactElement {
  const { isEnabled, isBusy, enableAlerts, disableAlerts } = useBeaconAlerts();
  const { formatDistance } = useFormatters();

  return (
    <SwitchRow
      icon="access-point"
      iconColor="beacon"
      title="Beacon alerts"
      subtitle={`Dives planned within ${formatDistance(BEACON_ALERT_RADIUS_KM)}`}
      value={isEnabled}
      disabled={isBusy}
      onValueChange={isEnabled ? disableAlerts : enableAlerts}
    />
  );
}
