import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import type { ConfirmationRequest } from '../../hooks/useFeedback';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ request, onResolve }: ConfirmationDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;

  return (
    <Portal>
      <Dialog visible onDismiss={() => onResolve(false)} style={styles.dialog} testID="confirmation-dialog">
        <Dialog.Content style={styles.content}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResolve(true)}
            />
            <Button label={cancelLabel} variant="outline" onPress={() => onResolve(false)} />
          </View>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm },
  actions: { gap: SPACING.sm, paddingTop: SPACING.md },
});
