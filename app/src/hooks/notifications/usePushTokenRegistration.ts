import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateAccountSettings } from '../../api/account';
import { useServices } from '../../services/appServices';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Stores this phone's push token on the account. It does not react to a change of the stored token, so two
 * phones on one account do not overwrite each other in a loop, and sign-out can clear it.
 */
export function usePushTokenRegistration(): void {
  const { firebase, notifications } = useServices();
  const { account } = useSession();
  const { permission } = useNotificationPermission();
  const isOnline = useIsOnline();
  const userId = account?.id;

  const { mutate: registerToken } = useMutation({
    mutationFn: async (ownerId: string) => {
      const pushToken = await notifications.getPushToken();
      if (pushToken !== null && pushToken !== account?.pushToken) {
        await updateAccountSettings(firebase, ownerId, { pushToken });
      }
    },
  });

  useEffect(() => {
    if (userId !== undefined && permission === 'granted' && isOnline) registerToken(userId);
  }, [isOnline, permission, registerToken, userId]);
}
