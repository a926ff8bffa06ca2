import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  /** An unknown value shows as a dash. */
  value: number | string | null | undefined;
  label: string;
  /** Shown in place of `label` when `value` is 1. */
  singularLabel?: string;
  onPress?: () => void;
}

/** A figure over its label. Tiles in a `StatRow` share its width equally. */
export function StatTile({ value, label, singularLabel = label, onPress }: StatTileProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const wordCount = label.split(' ').length;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${label}: ${value ?? 'not loaded'}`}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <AppText variant="reading" numberOfLines={1} adjustsFontSizeToFit>
        {value ?? '–'}
      </AppText>
      <AppText
        variant="label"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={wordCount}
        adjustsFontSizeToFit
        style={isNarrow ? styles.narrowLabel : styles.label}
      >
        {value === 1 ? singularLabel : label}
      </AppText>
    </Card>
  );
}

export function StatRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  narrowTile: { paddingLeft: 10 },
  label: { letterSpacing: 0.6 },
  narrowLabel: { letterSpacing: 0 },
});
