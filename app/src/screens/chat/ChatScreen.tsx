import { createChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Message } from '@reefcall/core/groups/message';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SuspendedBanner } from '../../components/SuspendedBanner';
import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { AppText } from '../../components/ui/AppText';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useChatHistory } from '../../hooks/useChatHistory';
import { useGroup } from '../../hooks/useGroups';
import { useIsMember, useRoleHolders } from '../../hooks/useMemberships';
import { useOpenGroupScreen } from '../../hooks/useOpenGroupScreen';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { markChatRead } from '../../stores/chatStore';
import type { ChatRow } from './chatRows';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { MessageActionSheet } from './MessageActionSheet';
import { MessageList } from './MessageList';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import { useChatOutbox } from './useChatOutbox';

const EMPTY_HISTORY = createChatHistory([]);

export function ChatScreen({ route }: StackScreenProps<'Chat'>): ReactElement {
  const { groupId } = route.params;
  const insets = useSafeAreaInsets();
  const { userId, account } = useSession();
  const openGroup = useOpenGroupScreen('GroupDetail', groupId);
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);

  const group = useGroup(groupId);
  const hasAccess = useIsMember(groupId) !== false && group.data !== null;
  const chat = useChatHistory(groupId, hasAccess);
  const roleHolders = useRoleHolders(groupId, hasAccess);
  // A former member sees no cached message, only their own unsent ones.
  const history = (hasAccess && chat.history.data) || EMPTY_HISTORY;
  const outboxEntries = useChatOutbox(groupId, history.messages);

  const newestSentAt = history.messages[0]?.sentAt;
  useEffect(() => {
    if (newestSentAt !== undefined) markChatRead(groupId, newestSentAt);
  }, [groupId, newestSentAt]);

  const selectMessage = useCallback((message: Message) => {
    Keyboard.dismiss();
    setSelectedMessage(message);
  }, []);

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: true });
  }

  function renderFooter(): ReactElement {
    if (!hasAccess) {
      return (
        <BottomActionBar>
          <AppText variant="secondary" align="center" style={styles.fill}>
            You can’t send messages to this group.
          </AppText>
        </BottomActionBar>
      );
    }
    if (account?.suspended) {
      return (
        <BottomActionBar>
          <View style={styles.fill}>
            <SuspendedBanner />
          </View>
        </BottomActionBar>
      );
    }
    return <Composer groupId={groupId} onSend={() => requestAnimationFrame(scrollToEnd)} />;
  }

  return (
    // The keyboard covers the bottom inset, which the footer includes.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <StackScreen
        title={group.data?.name ?? 'Chat'}
        actions={
          group.data && (
            <RoundIconButton
              icon="account-group-outline"
              accessibilityLabel="Group details"
              onPress={openGroup}
            />
          )
        }
        footer={renderFooter()}
      >
        {history.messages.length + outboxEntries.length === 0 ? (
          <EmptyChat group={group} history={chat.history} hasAccess={hasAccess} onOpenGroup={openGroup} />
        ) : (
          <MessageList
            ref={listRef}
            history={history}
            outboxEntries={outboxEntries}
            roleHolders={roleHolders.data}
            header={
              <OlderMessagesHeader
                hasOlderMessages={history.hasOlderMessages}
                olderPageStatus={chat.olderPageStatus}
                loadOlderPage={chat.loadOlderPage}
              />
            }
            onStartReached={chat.loadOlderPage}
            onSelectMessage={selectMessage}
          />
        )}
      </StackScreen>
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          isOrganiser={group.data?.ownerId === userId}
          onDelete={chat.deleteOwnMessage}
          onDismiss={() => setSelectedMessage(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
