import { createAlertPosition } from '@reefcall/core/beacons/alertPosition';
import type { Position } from '@reefcall/core/geo/position';

import { dismissBeaconAlertsOffer } from '../../stores/beaconAlertsOfferStore';
import { useFeedback } from '../useFeedback';
import { useLocateMe } from '../useLocateMe';
import { useSession } from '../useSession';
import { useNotificationPermission } from './useNotificationPermission';
import { useSaveAccountSettings } from './useSaveAccountSettings';

interface BeaconAlerts {
  isEnabled: boolean;
  /** True while the account loads or the phone finds its position. */
  isBusy: boolean;
  /** Asks for the location permission, stores the position, then asks for the notification permission. */
  enableAlerts: () => void;
  /** Also erases the stored position. */
  disableAlerts: () => void;
}

export function useBeaconAlerts(): BeaconAlerts {
  const { account } = useSession();
  const saveSettings = useSaveAccountSettings();
  const { requestPermission } = useNotificationPermission();
  const { showSuccess } = useFeedback();
  const { isLocating, locateDevice } = useLocateMe(storePosition);

  function storePosition(position: Position): void {
    saveSettings({ beaconAlerts: true, ...createAlertPosition(position) }, () => {
      dismissBeaconAlertsOffer();
      showSuccess('Beacon alerts are on');
      requestPermission();
    });
  }

  function disableAlerts(): void {
    saveSettings({ beaconAlerts: false, ...createAlertPosition(null) }, () => {
      dismissBeaconAlertsOffer();
      showSuccess('Beacon alerts are off and your area is erased');
    });
  }

  return {
    isEnabled: account?.beaconAlerts === true,
    isBusy: account === undefined || isLocating,
    enableAlerts: () => void locateDevice(),
    disableAlerts,
  };
}
