import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';

interface HorizontalScrollProps {
  gap?: number;
  /** Makes scrolling stop at multiples of this width. */
  snapToInterval?: number;
  children: ReactNode;
}

/** A row of pills or cards. It sits inside the screen margin and scrolls to the screen's edges. */
export function HorizontalScroll({
  gap = SPACING.sm,
  snapToInterval,
  children,
}: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      horizontal
      snapToInterval={snapToInterval}
      decelerationRate={snapToInterval ? 'fast' : 'normal'}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN },
});
