import { messageTextSchema } from '@reefcall/core/groups/groupSchemas';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { BaseTextInput } from '../../components/ui/BaseTextInput';
import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { joinDetails } from '../../format/text';
import { useWriteGate } from '../../hooks/useWriteGate';
import { setChatDraft, useChatStore } from '../../stores/chatStore';
import { enqueueMessage } from '../../stores/outboxStore';
import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

interface ComposerProps {
  groupId: string;
  onSend: () => void;
}

const MAX_LENGTH = TEXT_LIMITS.message.max;
const COUNTER_THRESHOLD = MAX_LENGTH * 0.9;

/** Only this component subscribes to the draft, so typing renders no message row. */
export function Composer({ groupId, onSend }: ComposerProps): ReactElement {
  const { colors } = useAppTheme();
  const { runGatedAction } = useWriteGate();
  const draft = useChatStore((state) => state.draftByGroupId[groupId] ?? '');
  const { data: text, error } = messageTextSchema.safeParse(draft);
  const textLength = draft.trim().length;

  function sendDraft(userId: string): void {
    // A second tap can arrive before the render that disables the button.
    if (text === undefined || useChatStore.getState().draftByGroupId[groupId] === '') return;
    enqueueMessage({ userId, groupId, text });
    setChatDraft(groupId, '');
    onSend();
  }

  return (
    <BottomActionBar
      header={
        textLength > COUNTER_THRESHOLD && (
          <AppText variant="secondary" color={error && 'error'} align="right" aria-live="polite">
            {joinDetails([error?.issues[0]?.message, `${textLength}/${MAX_LENGTH}`])}
          </AppText>
        )
      }
    >
      <BaseTextInput
        multiline
        numberOfLines={draft === '' ? 1 : undefined}
        accessibilityLabel="Message"
        placeholder="Message"
        placeholderTextColor={colors.onSurfaceVariant}
        value={draft}
        onChangeText={(value) => setChatDraft(groupId, value)}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.surfaceVariant,
            borderColor: colors.outlineVariant,
          },
        ]}
      />
      <View style={styles.sendButton}>
        <RoundIconButton
          icon="send"
          variant="primary"
          accessibilityLabel="Send"
          disabled={text === undefined}
          onPress={() =>
            runGatedAction({ reason: 'send a message', allowsOffline: true, onAllowed: sendDraft })
          }
        />
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 128,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    fontSize: 16,
  },
  sendButton: { alignSelf: 'flex-end' },
});
