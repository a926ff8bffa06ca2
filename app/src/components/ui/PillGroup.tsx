import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';

interface PillGroupProps {
  children: ReactNode;
}

/** Wraps `FilterPill`s onto as many lines as they need. Their touch targets space the lines. */
export function PillGroup({ children }: PillGroupProps): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
