import type { ContentSnapshot, Report } from '@reefcall/core/moderation/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { UserRow } from '../../components/UserRow';
import { formatAge } from '../../format/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { SPACING } from '../../theme/spacing';
import { ReasonBadge } from './CaseBadges';
import { SnapshotView } from './SnapshotView';

interface ReportCardProps {
  report: Report;
  /** The case's snapshot. The report shows its own only when the content was edited in between. */
  caseSnapshot: ContentSnapshot | undefined;
}

export function ReportCard({ report, caseSnapshot }: ReportCardProps): ReactElement {
  const { userId } = useSession();
  const currentTime = useCurrentTime();
  const { authorId, createdAt, details, reason, reporterId, snapshot } = report;
  const isEdited =
    caseSnapshot && (snapshot.title !== caseSnapshot.title || snapshot.text !== caseSnapshot.text);
  const rowProps = { subtitle: formatAge(createdAt, currentTime), trailing: <ReasonBadge reason={reason} /> };

  return (
    <Card style={styles.card}>
      {reporterId === null || authorId === userId ? (
        <ListRow {...rowProps} icon="incognito" title="A diver" />
      ) : (
        <UserRow {...rowProps} userId={reporterId} />
      )}
      {details !== '' && <AppText style={styles.section}>{details}</AppText>}
      {isEdited && (
        <Card background="surfaceVariant" style={styles.section}>
          <AppText variant="label">Edited before this report</AppText>
          <SnapshotView snapshot={snapshot} />
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  section: { gap: SPACING.sm, marginBottom: SPACING.md },
});
