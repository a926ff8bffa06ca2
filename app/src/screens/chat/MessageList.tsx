import type { ChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Membership } from '@reefcall/core/groups/membership';
import type { Message } from '@reefcall/core/groups/message';
import type { OutboxEntry } from '@reefcall/core/groups/outbox';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createChatRows, type ChatRow } from './chatRows';
import { DaySeparator } from './DaySeparator';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';

interface MessageListProps {
  ref: Ref<FlashListRef<ChatRow>>;
  history: ChatHistory;
  outboxEntries: OutboxEntry[];
  roleHolders: Membership[] | undefined;
  header: ReactElement;
  onStartReached: () => void;
  onSelectMessage: (message: Message) => void;
}

/** Starts at the newest message, and follows new ones only while the user is near the end. */
const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({
  ref,
  history,
  outboxEntries,
  roleHolders,
  header,
  onStartReached,
  onSelectMessage,
}: MessageListProps): ReactElement {
  const rows = useMemo(() => createChatRows(history, outboxEntries), [history, outboxEntries]);

  function renderRow(row: ChatRow): ReactElement {
    switch (row.type) {
      case 'day':
        return <DaySeparator time={row.time} />;
      case 'outbox':
        return <OutboxRow entry={row.entry} isHeldBack={row.isHeldBack} />;
      case 'message':
        return (
          <MessageRow
            message={row.message}
            authorRoles={roleHolders?.find(({ userId }) => userId === row.message.userId)?.roles}
            isLastOfRun={row.isLastOfRun}
            onSelect={onSelectMessage}
          />
        );
    }
  }

  return (
    <FlashList
      ref={ref}
      testID="message-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      onStartReached={onStartReached}
      onStartReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  cell: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
