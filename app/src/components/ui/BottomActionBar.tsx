import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

interface BottomActionBarProps {
  /** Content above the row of actions, such as a `Notice`. */
  header?: ReactNode;
  /** A row of actions. Give the main `Button` the `grow` prop. */
  children: ReactNode;
}

export function BottomActionBar({ header, children }: BottomActionBarProps): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.background, borderColor: colors.outlineVariant },
      ]}
    >
      {header}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, borderTopWidth: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
