import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/ui/SectionHeader';
import { SPACING } from '../../theme/spacing';

interface SiteSectionProps extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

export const CARD_GAP = 10;

export function SiteSection({ children, ...headerProps }: SiteSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP, paddingBottom: SPACING.sm },
});
