import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { FieldMessage } from './FieldMessage';

interface FieldGroupProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label in small capitals over any control, with its error or hint underneath. */
export function FieldGroup({ label, error, hint, children }: FieldGroupProps): ReactElement {
  return (
    <View>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.xs, paddingBottom: 10 },
});
