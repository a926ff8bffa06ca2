import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from './SectionHeader';

interface SectionProps extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

/** A heading with its content. */
export function Section({ children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
