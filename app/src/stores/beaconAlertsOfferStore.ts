import { createPersistedStore } from './persistedStore';

interface BeaconAlertsOfferState {
  /** True from sign-up until the user answers the sheet. */
  isSheetPending: boolean;
  isCardDismissed: boolean;
}

export const useBeaconAlertsOfferStore = createPersistedStore<BeaconAlertsOfferState>({
  name: 'beaconAlertsOffer',
  scope: 'user',
  initialState: { isSheetPending: false, isCardDismissed: false },
});

/** Opens the offer when the tabs are next on screen, so it never interrupts a resumed action. */
export function queueBeaconAlertsOffer(): void {
  useBeaconAlertsOfferStore.setState({ isSheetPending: true });
}

/** Leaves the card on the map, for a user who was not ready at sign-up. */
export function closeBeaconAlertsSheet(): void {
  useBeaconAlertsOfferStore.setState({ isSheetPending: false });
}

export function dismissBeaconAlertsOffer(): void {
  useBeaconAlertsOfferStore.setState({ isSheetPending: false, isCardDismissed: true });
}
