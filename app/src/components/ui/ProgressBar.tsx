import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import type { Accent } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  accent?: Accent;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  accent = 'primary',
}: ProgressBarProps): ReactElement {
  const { accents } = useAppTheme();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: accents.neutral.tint }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: accents[accent].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
