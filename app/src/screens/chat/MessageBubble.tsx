import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

interface MessageBubbleProps {
  variant: keyof typeof TEXT_COLORS;
  /** A later bubble of a run has a small corner towards the bubble above it. */
  isFirstOfRun: boolean;
  /** The author's name and roles. */
  heading?: string;
  text: string;
  /** The time, or the delivery status. */
  status?: string;
  accessibilityLabel?: string;
  onLongPress?: () => void;
}

const TEXT_COLORS = { own: 'onPrimary', other: 'onSurface', hidden: 'onSurfaceVariant' } as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];
const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 5;

export function MessageBubble({
  variant,
  isFirstOfRun,
  heading,
  text,
  status,
  accessibilityLabel,
  onLongPress,
}: MessageBubbleProps): ReactElement {
  const { colors } = useAppTheme();
  const isOwn = variant === 'own';

  return (
    <Touchable
      testID="message-bubble"
      accessibilityRole="text"
      accessibilityLabel={accessibilityLabel}
      accessibilityActions={onLongPress && ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !isFirstOfRun && (isOwn ? styles.ownContinuation : styles.otherContinuation),
        { backgroundColor: isOwn ? colors.primary : colors.surfaceVariant },
      ]}
    >
      {heading ? (
        <AppText variant="caption" color="primary" style={styles.heading}>
          {heading}
        </AppText>
      ) : null}
      <AppText color={TEXT_COLORS[variant]} style={variant === 'hidden' && styles.hiddenText}>
        {text}
      </AppText>
      {status ? (
        <AppText
          variant="caption"
          color={isOwn ? 'onPrimary' : 'onSurfaceVariant'}
          align="right"
          style={styles.status}
        >
          {status}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  other: { borderBottomLeftRadius: TAIL_RADIUS },
  ownContinuation: { borderTopRightRadius: TAIL_RADIUS },
  otherContinuation: { borderTopLeftRadius: TAIL_RADIUS },
  heading: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  hiddenText: { fontStyle: 'italic' },
  status: { fontWeight: '400' },
});
