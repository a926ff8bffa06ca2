import {
  isUrgentReason,
  TARGET_TYPE_NOUNS,
  type ReportCase,
  type ReportReason,
} from '@reefcall/core/moderation/report';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/Badge';
import { REASON_LABELS } from '../../format/moderationLabels';
import { SPACING } from '../../theme/spacing';

export function ReasonBadge({ reason }: { reason: ReportReason }): ReactElement {
  const isUrgent = isUrgentReason(reason);
  return (
    <Badge
      label={REASON_LABELS[reason]}
      accent={isUrgent ? 'error' : 'neutral'}
      icon={isUrgent ? 'alert' : undefined}
    />
  );
}

export function CaseBadges({ reportCase }: { reportCase: ReportCase }): ReactElement {
  return (
    <View style={styles.badges}>
      <Badge label={upperFirst(TARGET_TYPE_NOUNS[reportCase.targetType])} accent="primary" />
      {reportCase.reasons.map((reason) => (
        <ReasonBadge key={reason} reason={reason} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
