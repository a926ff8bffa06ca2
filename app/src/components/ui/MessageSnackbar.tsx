import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import type { FeedbackAction } from '../../hooks/useFeedback';
import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';

interface MessageSnackbarProps {
  text: string;
  action?: FeedbackAction;
  onDismiss: () => void;
}

/** Keeps the snackbar above the tab bar and above a screen's bottom action. */
const BOTTOM_OFFSET = 72;

export function MessageSnackbar({ text, action, onDismiss }: MessageSnackbarProps): ReactElement {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    // The snackbar is a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Portal>
      <Snackbar
        visible
        action={action && { ...action, contentStyle: styles.action }}
        duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        onDismiss={onDismiss}
        wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS.field, marginHorizontal: SPACING.lg },
  action: { minHeight: MIN_TARGET_SIZE },
});
