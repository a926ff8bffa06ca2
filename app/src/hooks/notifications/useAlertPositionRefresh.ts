import { createAlertPosition } from '@reefcall/core/beacons/alertPosition';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateAccountSettings } from '../../api/account';
import { useServices } from '../../services/appServices';
import { readPermittedPosition } from '../useDevicePosition';
import { useIsAppInForeground } from '../useIsAppInForeground';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** While Beacon alerts are on, stores the approximate position each time the app comes to the foreground. */
export function useAlertPositionRefresh(): void {
  const { firebase } = useServices();
  const { account } = useSession();
  const isInForeground = useIsAppInForeground();
  const isOnline = useIsOnline();
  const subscriberId = account?.beaconAlerts ? account.id : null;

  const { mutate: refreshPosition } = useMutation({
    mutationFn: async (userId: string) => {
      const position = await readPermittedPosition();
      if (position === null) return;
      const alertPosition = createAlertPosition(position);
      if (alertPosition.geohash !== account?.geohash)
        await updateAccountSettings(firebase, userId, alertPosition);
    },
  });

  useEffect(() => {
    if (subscriberId !== null && isInForeground && isOnline) refreshPosition(subscriberId);
  }, [isInForeground, isOnline, refreshPosition, subscriberId]);
}
