import type { ReactElement } from 'react';

import { closeBeaconAlertsSheet, useBeaconAlertsOfferStore } from '../../stores/beaconAlertsOfferStore';
import { Sheet } from '../ui/Sheet';
import { BeaconAlertsPrompt } from './BeaconAlertsPrompt';

/** Offers Beacon alerts once, after sign-up. */
export function BeaconAlertsSheet(): ReactElement {
  const isPending = useBeaconAlertsOfferStore((state) => state.isSheetPending);

  return (
    <Sheet visible={isPending} title="Welcome to Reefcall" onDismiss={closeBeaconAlertsSheet}>
      <BeaconAlertsPrompt onDecline={closeBeaconAlertsSheet} />
    </Sheet>
  );
}
