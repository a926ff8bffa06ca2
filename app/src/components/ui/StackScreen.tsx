import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { OfflineBar } from './OfflineBar';

interface StackScreenProps extends HeaderBarProps {
  /** Usually a `BottomActionBar`. */
  footer?: ReactNode;
  /** Usually a `ScreenScroll` or a `ResourceList`. */
  children: ReactNode;
}

export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactElement {
  return (
    <View style={styles.fill}>
      <HeaderBar {...headerProps} />
      <OfflineBar />
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
