import { useNavigation } from '@react-navigation/native';
import type { ReportCase } from '@reefcall/core/moderation/report';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { ResourceList } from '../../components/ui/ResourceList';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { Touchable } from '../../components/ui/Touchable';
import type { PagedResource } from '../../hooks/query/resource';
import { SPACING } from '../../theme/spacing';
import { CaseAuthor } from './CaseAuthor';
import { CaseBadges } from './CaseBadges';
import { CaseButtons } from './CaseButtons';
import { CaseStatusLine } from './CaseStatusLine';
import { SnapshotView } from './SnapshotView';

interface CaseListProps {
  cases: PagedResource<ReportCase>;
  header?: ReactNode;
  empty: ReactElement;
}

function CaseCard({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the reports"
        onPress={() => navigation.navigate('ReportCase', { caseId: reportCase.id })}
        style={styles.summary}
      >
        <CaseBadges reportCase={reportCase} />
        <SnapshotView snapshot={reportCase.snapshot} isCompact />
        {reportCase.authorId !== null && reportCase.targetType !== 'profile' && (
          <CaseAuthor authorId={reportCase.authorId} />
        )}
        <CaseStatusLine reportCase={reportCase} />
      </Touchable>
      <CaseButtons reportCase={reportCase} />
    </Card>
  );
}

export function CaseList({ cases, header, empty }: CaseListProps): ReactElement {
  return (
    <ResourceList
      resource={cases}
      header={header}
      empty={empty}
      separator="gap"
      skeleton={<SkeletonList cardHeight={180} />}
      renderItem={(reportCase) => <CaseCard reportCase={reportCase} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { gap: SPACING.sm },
});
