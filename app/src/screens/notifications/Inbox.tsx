import type { InboxNotification } from '@reefcall/core/notifications/notification';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useBeaconAlerts } from '../../hooks/notifications/useBeaconAlerts';
import { useInbox, useMarkRead, useUnreadNotifications } from '../../hooks/notifications/useInbox';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useWriteGate } from '../../hooks/useWriteGate';
import { NotificationRow } from './NotificationRow';

interface InboxProps {
  userId: string;
}

function EmptyInbox(): ReactElement {
  const alerts = useBeaconAlerts();
  return (
    <EmptyState
      icon="bell-outline"
      title="No notifications yet"
      message="Beacons near you, replies to yours and news of the events you join will appear here."
      action={alerts.isEnabled ? undefined : { label: 'Turn on Beacon alerts', onPress: alerts.enableAlerts }}
    />
  );
}

export function Inbox({ userId }: InboxProps): ReactElement {
  const inbox = useInbox(userId);
  const hasUnread = useUnreadNotifications().length > 0;
  const { mutate: markRead } = useMarkRead(userId);
  const currentTime = useCurrentTime();
  const openContent = useOpenContent();
  const { runGatedAction } = useWriteGate();
  const { showError } = useFeedback();

  function openNotification(notification: InboxNotification): void {
    if (notification.readAt === null) markRead(notification);
    if (notification.target !== null) openContent(notification.target);
  }

  function markAllRead(): void {
    runGatedAction({
      reason: 'mark these as read',
      allowsSuspended: true,
      onAllowed: () => markRead('all', { onError: showError }),
    });
  }

  const header = (
    <SectionHeader
      title="Recent"
      action={hasUnread ? { label: 'Mark all as read', onPress: markAllRead } : undefined}
    />
  );

  return (
    <ResourceList
      resource={inbox}
      header={inbox.data?.length ? header : undefined}
      empty={<EmptyInbox />}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          currentTime={currentTime}
          onPress={() => openNotification(notification)}
        />
      )}
    />
  );
}
