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
  const isCurrentYear = formatDate(time, 'year') === formatDate(currentTime, 'year');

  return (
    <AppText variant="label" role="heading" align="center" style={styles.label}>
      {isCurrentYear ? formatRelativeDay(time, currentTime) : formatDate(time, 'withYear')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: SPACING.xs },
});
