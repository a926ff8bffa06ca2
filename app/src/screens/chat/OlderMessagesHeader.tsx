import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import type { Chat } from '../../hooks/useChatHistory';
import { useIsOnline } from '../../hooks/useIsOnline';

interface OlderMessagesHeaderProps extends Pick<Chat, 'olderPageStatus' | 'loadOlderPage'> {
  hasOlderMessages: boolean;
}

/** Its height is the same in every state, so a change of state moves no message. */
export function OlderMessagesHeader({
  hasOlderMessages,
  olderPageStatus,
  loadOlderPage,
}: OlderMessagesHeaderProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <View style={styles.header}>
      {hasOlderMessages && isOnline && (
        <Button
          label={olderPageStatus === 'error' ? 'Couldn’t load more – retry' : 'Earlier messages'}
          variant="text"
          size="small"
          loading={olderPageStatus === 'pending'}
          onPress={loadOlderPage}
        />
      )}
      {hasOlderMessages && !isOnline && (
        <AppText variant="secondary">Reconnect to see earlier messages</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 52, alignItems: 'center', justifyContent: 'center' },
});
