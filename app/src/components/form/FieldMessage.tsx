import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format/text';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';

interface FieldMessageProps {
  error?: string;
  hint?: string;
  length?: number;
  /** Shows a counter once `length` is near it. */
  maxLength?: number;
}

const COUNTER_THRESHOLD = 0.8;

/** The line under a field: its error or hint, and its character counter. */
export function FieldMessage({
  error,
  hint,
  length = 0,
  maxLength = Infinity,
}: FieldMessageProps): ReactElement | null {
  const hasCounter = length >= maxLength * COUNTER_THRESHOLD;
  if (!error && !hint && !hasCounter) return null;

  return (
    <View style={styles.row}>
      <AppText
        variant="secondary"
        color={error ? 'error' : undefined}
        role={error ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {error ?? hint}
      </AppText>
      {hasCounter && (
        <AppText variant="secondary" color={length > maxLength ? 'error' : undefined}>
          {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingTop: 6, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
