import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { dismissBeaconAlertsOffer, useBeaconAlertsOfferStore } from '../../stores/beaconAlertsOfferStore';
import { SPACING } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { BeaconAlertsPrompt } from './BeaconAlertsPrompt';

/** A card for a signed-in user who has alerts off and has not declined it. */
export function BeaconAlertsOffer(): ReactElement | null {
  const { account } = useSession();
  const isHidden = useBeaconAlertsOfferStore((state) => state.isCardDismissed || state.isSheetPending);
  if (!account || account.beaconAlerts || isHidden) return null;

  return (
    <Card background="surfaceVariant" style={styles.card}>
      <BeaconAlertsPrompt onDecline={dismissBeaconAlertsOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.sm },
});
