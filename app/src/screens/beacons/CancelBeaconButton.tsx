import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { useCancelBeacon } from '../../hooks/useBeacons';
import { useFeedback } from '../../hooks/useFeedback';
import { useWriteGate } from '../../hooks/useWriteGate';

interface CancelBeaconButtonProps {
  beacon: Beacon;
}

export function CancelBeaconButton({ beacon }: CancelBeaconButtonProps): ReactElement {
  const { mutateAsync: cancelBeacon, isPending } = useCancelBeacon(beacon.id);
  const { runGatedAction } = useWriteGate();
  const { requestConfirmation, showSuccess, showError } = useFeedback();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel your Beacon?',
      message:
        beacon.joinerIds.length > 0
          ? "It leaves the map, and we'll tell everyone who is in."
          : 'It leaves the map straight away.',
      confirmLabel: 'Cancel Beacon',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelBeacon();
    showSuccess('Beacon cancelled');
  }

  return (
    <Button
      grow
      variant="outline"
      icon="access-point-off"
      label="Cancel Beacon"
      loading={isPending}
      onPress={() =>
        runGatedAction({
          reason: 'cancel your Beacon',
          onAllowed: () => void confirmCancellation().catch(showError),
        })
      }
    />
  );
}
