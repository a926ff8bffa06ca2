import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedbackAction } from '../../hooks/useFeedback';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the row, such as "Updated 12 min ago". */
  detail?: string;
  action?: FeedbackAction & { accessibilityLabel?: string };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" align="right" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  title: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '60%' },
});
