import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackScreen } from '../../components/ui/StackScreen';
import { useModerationHistory, useOpenCaseCount } from '../../hooks/useModeration';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { CaseList } from './CaseList';
import { ModerationQueue } from './ModerationQueue';

type ModerationTab = 'queue' | 'history';

function ModerationHistory(): ReactElement {
  const cases = useModerationHistory();
  const empty = (
    <EmptyState
      icon="history"
      title="Nothing resolved yet"
      message="Decisions appear here, and each can be undone."
    />
  );
  return <CaseList cases={cases} empty={empty} />;
}

export function ModerationScreen(): ReactElement {
  const [tab, setTab] = useState<ModerationTab>('queue');
  const { data: openCaseCount } = useOpenCaseCount();

  return (
    <StackScreen title="Moderation">
      <View style={styles.tabs}>
        <SegmentedControl<ModerationTab>
          type="tab"
          value={tab}
          onChange={setTab}
          options={[
            { value: 'queue', label: openCaseCount ? `Queue (${openCaseCount})` : 'Queue' },
            { value: 'history', label: 'History' },
          ]}
        />
      </View>
      {tab === 'queue' ? <ModerationQueue /> : <ModerationHistory />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
