import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent, type AccessibilityActionInfo } from 'react-native';

import { LinkedText } from '../../components/LinkedText';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { splitAtWebLinks } from '../../format/webLinks';
import { useOpenWebLink } from '../../hooks/useOpenWebLink';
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
  onLongPress: () => void;
}

const TEXT_COLORS = { own: 'onPrimary', other: 'onSurface', hidden: 'onSurfaceVariant' } as const;
const OPTIONS_ACTION = { name: 'longpress', label: 'Message options' };
const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 5;

/** A screen reader treats a bubble as one element, so each link is an action whose `name` is its URL. */
function getAccessibilityActions(text: string): AccessibilityActionInfo[] {
  const urls = uniq(compact(splitAtWebLinks(text).map(({ url }) => url)));
  return [OPTIONS_ACTION, ...urls.map((url) => ({ name: url, label: `Open ${url}` }))];
}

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
  const openWebLink = useOpenWebLink();
  const isOwn = variant === 'own';

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === OPTIONS_ACTION.name) onLongPress();
    else openWebLink(actionName);
  }

  return (
    <Touchable
      testID="message-bubble"
      accessibilityRole="text"
      accessibilityLabel={accessibilityLabel}
      accessibilityActions={getAccessibilityActions(text)}
      onAccessibilityAction={runAccessibilityAction}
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
      <LinkedText
        color={TEXT_COLORS[variant]}
        linkColor={isOwn ? 'onPrimary' : 'primary'}
        onLinkLongPress={onLongPress}
        style={variant === 'hidden' && styles.hiddenText}
      >
        {text}
      </LinkedText>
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
