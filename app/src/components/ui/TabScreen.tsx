import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { OfflineBar } from './OfflineBar';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Usually a `ScreenScroll` or a `ResourceList`. */
  children: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      <OfflineBar />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MIN_TARGET_SIZE + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
});
