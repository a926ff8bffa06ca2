import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { useRefreshControl } from './useRefreshControl';
import { useScrollEndPadding } from './useScrollEndPadding';

interface ScreenScrollProps {
  /** Enables pull to refresh. The indicator shows until the result settles. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The scrolling body of a `TabScreen` or a `StackScreen`, with the screen margin. */
export function ScreenScroll({ onRefresh, children }: ScreenScrollProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useScrollEndPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
