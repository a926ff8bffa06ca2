import type { OutboxEntry } from '@reefcall/core/groups/outbox';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ERROR_MESSAGES } from '../../format/errorMessages';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { removeOutboxEntry, setDelivery } from '../../stores/outboxStore';
import { SPACING } from '../../theme/spacing';
import { MessageBubble } from './MessageBubble';
import { useCopyText } from './useCopyText';

interface OutboxRowProps {
  entry: OutboxEntry;
  /** True while an earlier refused message stops this one from being sent. */
  isBlockedByRefusal: boolean;
  isFirstOfRun: boolean;
}

export const OutboxRow = memo(function OutboxRow({
  entry,
  isBlockedByRefusal,
  isFirstOfRun,
}: OutboxRowProps): ReactElement {
  const { requestId, text, delivery } = entry;
  const { formatTime } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const copyText = useCopyText();

  function getStatusText(): string {
    if (delivery.status === 'sent') return formatTime(delivery.sentAt);
    if (delivery.status === 'refused') return 'not sent';
    return isBlockedByRefusal ? 'waiting' : 'sending';
  }

  async function discardEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this message?',
      message: 'It hasn’t been sent, and its text will be lost.',
      confirmLabel: 'Discard message',
      isDestructive: true,
    });
    if (isConfirmed) removeOutboxEntry(requestId);
  }

  return (
    <View style={styles.row}>
      <MessageBubble
        variant="own"
        isFirstOfRun={isFirstOfRun}
        text={text}
        status={getStatusText()}
        onLongPress={() => copyText(text)}
      />
      {delivery.status === 'refused' && (
        <>
          <AppText variant="secondary" color="error" align="right" role="alert">
            {ERROR_MESSAGES[delivery.errorCode]}
          </AppText>
          <View style={styles.actions}>
            <Button label="Discard" variant="text" size="small" onPress={() => void discardEntry()} />
            <Button
              label="Retry"
              icon="refresh"
              variant="outline"
              size="small"
              onPress={() => setDelivery(requestId, { status: 'queued' })}
            />
          </View>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
});
