import type { ChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Membership } from '@reefcall/core/groups/membership';
import type { Message } from '@reefcall/core/groups/message';
import type { OutboxEntry } from '@reefcall/core/groups/outbox';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { useFormatters } from '../../hooks/useFormatters';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createChatRows, type ChatRow } from './chatRows';
import { DaySeparator } from './DaySeparator';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';

interface MessageListProps {
  ref: RefObject<FlashListRef<ChatRow> | null>;
  history: ChatHistory;
  outboxEntries: OutboxEntry[];
  roleHolders: Membership[] | undefined;
  header: ReactElement;
  onStartReached: () => void;
  onSelectMessage: (message: Message) => void;
}

/** Starts at the newest message, and follows new ones only while the user is near the end. */
const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** True when more than half a screen of messages is below the viewport. */
function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return remainingHeight > layoutMeasurement.height / 2;
}

export function MessageList({
  ref,
  history,
  outboxEntries,
  roleHolders,
  header,
  onStartReached,
  onSelectMessage,
}: MessageListProps): ReactElement {
  const { deviceTimeZone } = useFormatters();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const rows = useMemo(
    () => createChatRows(history, outboxEntries, deviceTimeZone),
    [deviceTimeZone, history, outboxEntries],
  );

  /** The keyboard, a taller composer and the Offline bar shorten the list, which would cut off its end. */
  function keepEndVisible(): void {
    if (!isScrolledUp) ref.current?.scrollToEnd({ animated: false });
  }

  function renderRow(row: ChatRow): ReactElement {
    switch (row.type) {
      case 'day':
        return <DaySeparator time={row.time} />;
      case 'outbox':
        return (
          <OutboxRow
            entry={row.entry}
            isBlockedByRefusal={row.isBlockedByRefusal}
            isFirstOfRun={row.isFirstOfRun}
          />
        );
      case 'message':
        return (
          <MessageRow
            message={row.message}
            authorRoles={roleHolders?.find(({ userId }) => userId === row.message.userId)?.roles}
            isFirstOfRun={row.isFirstOfRun}
            isLastOfRun={row.isLastOfRun}
            onSelect={onSelectMessage}
          />
        );
    }
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={ref}
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <View style={[styles.cell, item.isFirstOfRun && styles.firstCellOfRun]}>{renderRow(item)}</View>
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={onStartReached}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.jumpButton}>
          <RoundIconButton
            icon="chevron-double-down"
            accessibilityLabel="Jump to the latest message"
            onPress={() => ref.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jumpButton: { position: 'absolute', right: SCREEN_MARGIN, bottom: SPACING.md },
  content: { paddingBottom: SPACING.lg },
  cell: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2 },
  firstCellOfRun: { paddingTop: SPACING.md },
});
