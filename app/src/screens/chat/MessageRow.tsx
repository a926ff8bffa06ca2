import type { MemberRole } from '@reefcall/core/groups/membership';
import type { Message } from '@reefcall/core/groups/message';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEMBER_ROLE_LABELS } from '../../components/groups/groupLabels';
import { Touchable } from '../../components/ui/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { joinDetails } from '../../format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useUserDisplay } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: Message;
  authorRoles?: MemberRole[];
  /** Of consecutive messages by one author, only the last has an avatar. */
  isLastOfRun: boolean;
  onSelect: (message: Message) => void;
}

const AVATAR_SIZE = 30;
const AVATAR_HIT_SLOP = (MIN_TARGET_SIZE - AVATAR_SIZE) / 2;

function IncomingMessage({
  message,
  authorRoles = [],
  isLastOfRun,
  onSelect,
}: MessageRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const openContent = useOpenContent();
  const author = useUserDisplay(message.userId);
  const roleLabels = authorRoles.map((role) => MEMBER_ROLE_LABELS[role].label);

  return (
    <View style={[styles.row, !isLastOfRun && styles.rowWithoutAvatar]}>
      {isLastOfRun && (
        <Touchable
          accessibilityLabel={`${author.displayName}’s profile`}
          hitSlop={AVATAR_HIT_SLOP}
          disabled={!author.hasProfile}
          onPress={() => openContent({ type: 'profile', id: author.id })}
        >
          <UserAvatar userId={author.id} size={AVATAR_SIZE} />
        </Touchable>
      )}
      <MessageBubble
        variant="other"
        heading={joinDetails([author.displayName, ...roleLabels])}
        text={message.text}
        status={formatTime(message.sentAt)}
        onLongPress={() => onSelect(message)}
      />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, onSelect } = props;
  const { formatTime } = useFormatters();
  const { userId, blockedUserIds } = useSession();

  if (message.userId === userId) {
    return (
      <MessageBubble
        variant="own"
        text={message.text}
        status={formatTime(message.sentAt)}
        onLongPress={() => onSelect(message)}
      />
    );
  }
  if (blockedUserIds.has(message.userId)) {
    return (
      <View style={[styles.row, styles.rowWithoutAvatar]}>
        <MessageBubble variant="hidden" text="Hidden" onLongPress={() => onSelect(message)} />
      </View>
    );
  }
  return <IncomingMessage {...props} />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  rowWithoutAvatar: { paddingLeft: AVATAR_SIZE + SPACING.sm },
});
