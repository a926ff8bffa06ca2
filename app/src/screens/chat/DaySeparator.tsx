import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/spacing';

interface DaySeparatorProps {
  time: number;
}

export function DaySeparator({ time }: DaySeparatorProps): ReactElement {
  const { formatDate, formatRelativeDay } = useFormatters();
  const currentTime = useCurrentTime();

  return (
    <AppText variant="label" role="heading" align="center" style={styles.label}>
      {isSameYear(time, currentTime) ? formatRelativeDay(time, currentTime) : formatDate(time, 'withYear')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: SPACING.xs },
});
