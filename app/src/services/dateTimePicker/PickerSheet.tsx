import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PickerSheetProps {
  title: string;
  children: ReactNode;
  onDone: () => void;
  onDismiss: () => void;
}

/** A native `Modal`, because a Paper portal appears behind a modal screen on iOS. */
export function PickerSheet({ title, children, onDone, onDismiss }: PickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable role="button" aria-label="Close" style={styles.backdrop} onPress={onDismiss} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + 12 }]}>
          <View style={styles.header}>
            <Button contentStyle={styles.button} onPress={onDismiss}>
              Cancel
            </Button>
            <Text role="heading" variant="titleMedium" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Button mode="contained" contentStyle={styles.button} onPress={onDone}>
              Done
            </Button>
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: { borderTopLeftRadius: 22, borderTopRightRadius: 22, alignItems: 'center' },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12 },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: 44 },
});
