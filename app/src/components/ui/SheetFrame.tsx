import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

/** The `backgroundComponent` of every bottom sheet. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

/** The `handleComponent` of every bottom sheet. */
export function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.sm },
  indicator: { width: 40, height: 4, borderRadius: RADIUS.pill, opacity: 0.6 },
});
