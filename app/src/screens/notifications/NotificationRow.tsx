import type { InboxNotification, NotificationType } from '@reefcall/core/notifications/notification';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAge, joinDetails } from '../../format/text';
import { SPACING } from '../../theme/spacing';
import type { Accent } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Touchable } from '../../components/ui/Touchable';

interface NotificationRowProps {
  notification: InboxNotification;
  currentTime: number;
  onPress: () => void;
}

const TILES: Record<NotificationType, { icon: IconName; accent: Accent }> = {
  beacon_nearby: { icon: 'access-point', accent: 'beacon' },
  beacon_joined: { icon: 'hand-wave-outline', accent: 'beacon' },
  beacon_cancelled: { icon: 'access-point-off', accent: 'neutral' },
  event_reminder: { icon: 'calendar-clock', accent: 'event' },
  event_changed: { icon: 'calendar-edit', accent: 'event' },
  event_cancelled: { icon: 'calendar-remove', accent: 'error' },
  event_hidden: { icon: 'calendar-remove', accent: 'error' },
  event_restored: { icon: 'calendar-check', accent: 'success' },
  content_removed: { icon: 'eye-off-outline', accent: 'error' },
  content_restored: { icon: 'eye-check-outline', accent: 'success' },
  account_suspended: { icon: 'account-lock-outline', accent: 'error' },
  account_restored: { icon: 'account-check-outline', accent: 'success' },
};

export function NotificationRow({ notification, currentTime, onPress }: NotificationRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { type, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const age = formatAge(createdAt, currentTime);

  return (
    <Touchable
      accessibilityLabel={joinDetails([isUnread && 'Unread', title, body, age])}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...TILES[type]} />
      <View style={styles.text}>
        <AppText variant={isUnread ? 'rowTitle' : 'body'}>{title}</AppText>
        <AppText variant="secondary">{body}</AppText>
        <AppText variant="caption" color={isUnread ? 'primary' : 'onSurfaceVariant'}>
          {age}
        </AppText>
      </View>
      {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
  unreadDot: { width: 10, height: 10, borderRadius: 5 },
});
