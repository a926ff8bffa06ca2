import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { useCancelBeacon } from '../../hooks/useBeacons';
import { useGatedWrite } from '../../hooks/useGatedWrite';

interface CancelBeaconButtonProps {
  beacon: Beacon;
}

export function CancelBeaconButton({ beacon }: CancelBeaconButtonProps): ReactElement {
  const { mutateAsync: cancelBeacon, isPending } = useCancelBeacon(beacon.id);
  const runGatedWrite = useGatedWrite();

  function requestCancellation(): void {
    runGatedWrite({
      reason: 'cancel your Beacon',
      confirmation: {
        title: 'Cancel your Beacon?',
        message:
          beacon.joinerIds.length > 0
            ? 'It leaves the map, and we’ll tell everyone who is in.'
            : 'It leaves the map straight away.',
        confirmLabel: 'Cancel Beacon',
        cancelLabel: 'Keep it',
        isDestructive: true,
      },
      sendRequest: () => cancelBeacon(),
      successMessage: 'Beacon cancelled',
    });
  }

  return (
    <Button
      requiresConnection
      grow
      variant="outline"
      icon="access-point-off"
      label="Cancel Beacon"
      loading={isPending}
      onPress={requestCancellation}
    />
  );
}
