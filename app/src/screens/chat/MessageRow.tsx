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
import type { RunPosition } from './chatRows';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps extends RunPosition {
  message: Message;
  authorRoles?: MemberRole[];
  onSelect: (message: Message) => void;
}

const AVATAR_SIZE = 30;
const AVATAR_HIT_SLOP = (MIN_TARGET_SIZE - AVATAR_SIZE) / 2;

/** The first message of a run shows the author's name, and the last their avatar. */
function IncomingMessage({
  message,
  authorRoles = [],
  isFirstOfRun,
  isLastOfRun,
  onSelect,
}: MessageRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const openContent = useOpenContent();
  const author = useUserDisplay(message.userId);
  const roleLabels = authorRoles.map((role) => MEMBER_ROLE_LABELS[role].label);
  const heading = joinDetails([author.displayName, ...roleLabels]);
  const time = formatTime(message.sentAt);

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
        isFirstOfRun={isFirstOfRun}
        heading={isFirstOfRun ? heading : undefined}
        text={message.text}
        status={time}
        accessibilityLabel={`${heading}, ${message.text}, ${time}`}
        onLongPress={() => onSelect(message)}
      />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, isFirstOfRun, onSelect } = props;
  const { formatTime } = useFormatters();
  const { userId, blockedUserIds } = useSession();

  if (message.userId === userId) {
    return (
      <MessageBubble
        variant="own"
        isFirstOfRun={isFirstOfRun}
        text={message.text}
        status={formatTime(message.sentAt)}
        onLongPress={() => onSelect(message)}
      />
    );
  }
  if (blockedUserIds.has(message.userId)) {
    return (
      <View style={[styles.row, styles.rowWithoutAvatar]}>
        <MessageBubble
          variant="hidden"
          isFirstOfRun={isFirstOfRun}
          text="Hidden"
          onLongPress={() => onSelect(message)}
        />
      </View>
    );
  }
  return <IncomingMessage {...props} />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  rowWithoutAvatar: { paddingLeft: AVATAR_SIZE + SPACING.sm },
});
