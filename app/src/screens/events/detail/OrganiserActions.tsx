import { useNavigation } from '@react-navigation/native';
import { cancelEventContract } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import type { SeriesScope } from '@reefcall/core/events/eventSchemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SERIES_SCOPE_OPTIONS } from '../../../components/events/seriesScopes';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Card } from '../../../components/ui/Card';
import { IconAction } from '../../../components/ui/IconAction';
import { useCallable } from '../../../hooks/query/useCallable';
import { useFeedback } from '../../../hooks/useFeedback';
import { useWriteGate } from '../../../hooks/useWriteGate';
import { SPACING } from '../../../theme/spacing';
import { BoostSheet } from './BoostSheet';

interface OrganiserActionsProps {
  event: DiveEvent;
  now: number;
}

export function OrganiserActions({ event, now }: OrganiserActionsProps): ReactElement {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();
  const { requestConfirmation, showSuccess, showError } = useFeedback();
  const cancellation = useCallable(cancelEventContract, ['events']);
  const [openSheet, setOpenSheet] = useState<'boost' | 'cancelScope' | null>(null);

  async function confirmAndCancel(scope: SeriesScope): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: scope === 'following' ? 'Cancel this and following dates?' : 'Cancel this event?',
      message: 'Everyone who is going will be told. This can’t be undone.',
      confirmLabel: scope === 'following' ? 'Cancel dates' : 'Cancel event',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancellation
      .mutateAsync({ eventId: event.id, scope })
      .then(() => showSuccess('Event cancelled'), showError);
  }

  function startCancellation(): void {
    if (event.seriesId === null) void confirmAndCancel('occurrence');
    else setOpenSheet('cancelScope');
  }

  function runOrganiserAction(onAllowed: () => void): void {
    runGatedAction({ reason: 'manage this event', onAllowed });
  }

  return (
    <>
      <Card style={styles.actions}>
        <IconAction
          icon="pencil-outline"
          label="Edit"
          onPress={() => runOrganiserAction(() => navigation.navigate('EventForm', { eventId: event.id }))}
        />
        <IconAction icon="lightning-bolt-outline" label="Boost" onPress={() => setOpenSheet('boost')} />
        <IconAction
          icon="calendar-remove-outline"
          label="Cancel event"
          disabled={cancellation.isPending}
          onPress={() => runOrganiserAction(startCancellation)}
        />
      </Card>
      <BoostSheet
        event={event}
        now={now}
        visible={openSheet === 'boost'}
        onDismiss={() => setOpenSheet(null)}
      />
      <ActionSheet
        title="Cancel which dates?"
        visible={openSheet === 'cancelScope'}
        onDismiss={() => setOpenSheet(null)}
        actions={SERIES_SCOPE_OPTIONS.map(({ scope, label, icon }) => ({
          label,
          icon,
          isDestructive: true,
          onPress: () => void confirmAndCancel(scope),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: SPACING.sm },
});
