import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  count?: number;
  /** Draws cards of this height. Without it the skeleton draws list rows. */
  cardHeight?: number;
}

export function SkeletonList({ count = 4, cardHeight }: SkeletonListProps): ReactElement {
  return (
    <View accessible accessibilityRole="progressbar" accessibilityLabel="Loading" style={styles.list}>
      {range(count).map((index) =>
        cardHeight ? (
          <Skeleton key={index} height={cardHeight} radius={RADIUS.card} />
        ) : (
          <View key={index} style={styles.row}>
            <Skeleton width={46} height={46} />
            <View style={styles.lines}>
              <Skeleton width="62%" height={14} />
              <Skeleton width="40%" height={11} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: 11 },
  lines: { flex: 1, gap: SPACING.sm },
});
