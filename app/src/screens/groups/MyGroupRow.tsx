import { useNavigation } from '@react-navigation/native';
import type { Message } from '@reefcall/core/groups/message';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_KIND_LABELS } from '../../components/groups/groupLabels';
import { AppText } from '../../components/ui/AppText';
import { ContourCover } from '../../components/ui/ContourCover';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { formatCount, formatDuration, joinDetails } from '../../format/text';
import type { ChatSummary } from '../../hooks/useChatSummaries';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUserDisplays } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { RADIUS } from '../../theme/radius';
import { useAppTheme } from '../../theme/useAppTheme';

function useMessagePreview(message: Message | null): string | null {
  const { userId } = useSession();
  const [author] = useUserDisplays(message && message.userId !== userId ? [message.userId] : []);
  return message && `${author?.displayName ?? 'You'}: ${message.text}`;
}

/** Opens the chat. A hidden group opens its detail screen, which explains the removal. */
export function MyGroupRow({ group, latestMessage, isUnread }: ChatSummary): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const currentTime = useCurrentTime();
  const preview = useMessagePreview(latestMessage);
  const { label, icon } = GROUP_KIND_LABELS[group.kind];
  const subtitle = preview ?? joinDetails([label, formatCount(group.memberCount, 'member')]);

  return (
    <ListRow
      testID={`my-group-${group.id}`}
      title={group.name}
      subtitle={subtitle}
      accessibilityLabel={joinDetails([group.name, isUnread && 'Unread messages', subtitle])}
      numberOfLines={1}
      onPress={() => navigation.navigate(group.hidden ? 'GroupDetail' : 'Chat', { groupId: group.id })}
      leading={
        <ContourCover id={group.id} palette="group" style={styles.cover}>
          <Icon name={icon} size={22} />
        </ContourCover>
      }
      trailing={
        latestMessage ? (
          <View style={styles.activity}>
            <AppText variant="caption" color={isUnread ? 'primary' : 'onSurfaceVariant'}>
              {formatDuration(currentTime - latestMessage.sentAt)}
            </AppText>
            <View style={[styles.unreadMark, isUnread && { backgroundColor: colors.primary }]} />
          </View>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  activity: { alignItems: 'flex-end', gap: 7 },
  unreadMark: { width: 11, height: 11, borderRadius: RADIUS.pill },
});
