import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

/** Plain views only: Mapbox snapshots an annotation once, before a font or an image would have loaded. */
export function PositionPin(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.pin}>
      <View style={[styles.head, { borderColor: colors.primary, backgroundColor: colors.onPrimary }]} />
      <View style={[styles.stem, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center' },
  head: { width: 30, height: 30, borderRadius: RADIUS.pill, borderWidth: 10 },
  stem: { flex: 1, width: 3, marginTop: -1, borderRadius: RADIUS.pill },
});
