import type { ReportCase } from '@reefcall/core/moderation/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { ResourceList } from '../../components/ui/ResourceList';
import { ResourceView } from '../../components/ui/ResourceView';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackScreen } from '../../components/ui/StackScreen';
import { UserRow } from '../../components/UserRow';
import { useCaseReports, useReportCase } from '../../hooks/useModeration';
import { useOpenContent } from '../../hooks/useOpenContent';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { SPACING } from '../../theme/spacing';
import { CaseBadges } from './CaseBadges';
import { CaseButtons } from './CaseButtons';
import { CaseStatusLine } from './CaseStatusLine';
import { ReportCard } from './ReportCard';
import { SnapshotView } from './SnapshotView';

function CaseOverview({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const openContent = useOpenContent();
  return (
    <>
      <CaseBadges reportCase={reportCase} />
      <CaseStatusLine reportCase={reportCase} />
      <Card style={styles.snapshot}>
        <AppText variant="label">When first reported</AppText>
        <SnapshotView snapshot={reportCase.snapshot} />
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="open-in-app" />}
          title="Open the live content"
          onPress={() => openContent(reportCase.link)}
        />
        {reportCase.authorId !== null && <UserRow userId={reportCase.authorId} subtitle="Author" />}
      </RowGroup>
      <SectionHeader title="Reports" />
    </>
  );
}

export function ReportCaseScreen({ route }: StackScreenProps<'ReportCase'>): ReactElement {
  const reportCase = useReportCase(route.params.caseId);
  const reports = useCaseReports(route.params.caseId);
  const footer = reportCase.data && (
    <BottomActionBar>
      <CaseButtons reportCase={reportCase.data} />
    </BottomActionBar>
  );

  return (
    <StackScreen title="Reported content" footer={footer}>
      <ResourceList
        resource={reports}
        separator="gap"
        header={
          <ResourceView resource={reportCase}>{(data) => <CaseOverview reportCase={data} />}</ResourceView>
        }
        empty={<EmptyState compact icon="flag-outline" title="No reports remain" />}
        renderItem={(report) => <ReportCard report={report} caseSnapshot={reportCase.data?.snapshot} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  snapshot: { gap: SPACING.sm },
});
