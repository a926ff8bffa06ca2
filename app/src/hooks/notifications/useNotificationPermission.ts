import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '../../services/appServices';
import type { NotificationPermission } from '../../services/notifications/notificationService';
import { useIsAppInForeground } from '../useIsAppInForeground';

interface NotificationPermissionState {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => void;
}

const usePermissionStore = create<{ permission: NotificationPermission | undefined }>(() => ({
  permission: undefined,
}));

function storePermission(permission: NotificationPermission): void {
  usePermissionStore.setState({ permission });
}

/** The permission is read again on each return to the foreground, because Settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const permission = usePermissionStore((state) => state.permission);
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (isInForeground) void notifications.getPermission().then(storePermission);
  }, [isInForeground, notifications]);

  const requestPermission = useCallback(
    () => void notifications.requestPermission().then(storePermission),
    [notifications],
  );
  return { permission, requestPermission };
}
