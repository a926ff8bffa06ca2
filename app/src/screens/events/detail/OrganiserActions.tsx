import { useNavigation } from '@react-navigation/native';
import { cancelEventContract } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import type { SeriesScope } from '@reefcall/core/events/eventSchemas';
import { isBoosted } from '@reefcall/core/events/eventState';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SERIES_SCOPE_OPTIONS } from '../../../components/events/seriesScopes';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Card } from '../../../components/ui/Card';
import { IconAction } from '../../../components/ui/IconAction';
import { useCallable } from '../../../hooks/query/useCallable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGatedWrite } from '../../../hooks/useGatedWrite';
import { useWriteGate } from '../../../hooks/useWriteGate';
import { SPACING } from '../../../theme/spacing';
import { BoostSheet } from './BoostSheet';

interface OrganiserActionsProps {
  event: DiveEvent;
  now: number;
}

interface CancellationText {
  title: string;
  confirmLabel: string;
  successMessage: string;
}

const GATE_REASON = 'manage this event';

export function OrganiserActions({ event, now }: OrganiserActionsProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { runGatedAction } = useWriteGate();
  const runGatedWrite = useGatedWrite();
  const cancellation = useCallable(cancelEventContract, ['events']);
  const [openSheet, setOpenSheet] = useState<'boost' | 'cancelScope' | null>(null);

  function getCancellationText(scope: SeriesScope): CancellationText {
    if (event.seriesId === null) {
      return { title: 'Cancel this event?', confirmLabel: 'Cancel event', successMessage: 'Event cancelled' };
    }
    const date = formatDate(event.startAt, 'long', event.timeZone);
    return scope === 'occurrence'
      ? { title: `Cancel ${date}?`, confirmLabel: 'Cancel this date', successMessage: 'Date cancelled' }
      : {
          title: `Cancel every date from ${date}?`,
          confirmLabel: 'Cancel dates',
          successMessage: 'Dates cancelled',
        };
  }

  function cancelEvent(scope: SeriesScope): void {
    const { title, confirmLabel, successMessage } = getCancellationText(scope);
    const boostWarning = isBoosted(event, now) ? ', and the Boost ends' : '';
    runGatedWrite({
      reason: GATE_REASON,
      confirmation: {
        title,
        message: `Everyone who is going will be told${boostWarning}. This can’t be undone.`,
        confirmLabel,
        cancelLabel: 'Keep',
        isDestructive: true,
      },
      sendRequest: () => cancellation.mutateAsync({ eventId: event.id, scope }),
      successMessage,
    });
  }

  function startCancellation(): void {
    if (event.seriesId === null) cancelEvent('occurrence');
    else setOpenSheet('cancelScope');
  }

  function runOrganiserAction(onAllowed: () => void): void {
    runGatedAction({ reason: GATE_REASON, onAllowed });
  }

  return (
    <>
      <Card style={styles.actions}>
        <IconAction
          requiresConnection
          icon="pencil-outline"
          label="Edit"
          onPress={() => runOrganiserAction(() => navigation.navigate('EventForm', { eventId: event.id }))}
        />
        <IconAction
          requiresConnection
          icon="lightning-bolt-outline"
          label="Boost"
          onPress={() => setOpenSheet('boost')}
        />
        <IconAction
          requiresConnection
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
          onPress: () => cancelEvent(scope),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: SPACING.sm },
});
