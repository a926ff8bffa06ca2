import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useServices } from '../../services/appServices';

/** Renders nothing while the phone allows notifications. */
export function PermissionNotice(): ReactElement | null {
  const { openSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Notice
      variant="warning"
      icon="bell-off-outline"
      title="Notifications are off on this phone"
      message="You’ll only see them in your Reefcall inbox."
      action={
        permission === 'denied'
          ? { label: 'Settings', onPress: () => void openSettings() }
          : { label: 'Allow', onPress: requestPermission }
      }
    />
  );
}
