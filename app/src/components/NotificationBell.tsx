import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useUnreadNotifications } from '../hooks/notifications/useInbox';
import { useSession } from '../hooks/useSession';
import { RoundIconButton } from './ui/RoundIconButton';

/** Opens the inbox and shows its unread count. Renders nothing for a guest. */
export function NotificationBell(): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useSession();
  const unreadCount = useUnreadNotifications().length;
  if (userId === null) return null;

  return (
    <RoundIconButton
      icon="bell-outline"
      accessibilityLabel={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
