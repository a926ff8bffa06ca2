import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isModalOpen: boolean;
  children: ReactNode;
}

/** Hides the content behind a sheet or a dialog from TalkBack. The modal's own `aria-modal` works on iOS only. */
export function ModalBackground({ isModalOpen, children }: ModalBackgroundProps): ReactElement {
  const isHidden = isModalOpen && Platform.OS === 'android';

  return (
    <View
      // A collapsable view would be created and removed with each modal, which reparents the screens.
      collapsable={false}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
