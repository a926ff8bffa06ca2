import type { DiveEvent } from '@reefcall/core/events/event';
import { isFull } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';

import { BottomActionBar } from '../../../components/ui/BottomActionBar';
import { Button } from '../../../components/ui/Button';
import { IconAction } from '../../../components/ui/IconAction';
import { useRsvp } from '../../../hooks/useRsvp';
import { useAddToCalendar } from './useAddToCalendar';

interface EventActionBarProps {
  event: DiveEvent;
}

function RsvpButton({ event }: EventActionBarProps): ReactElement {
  const { isGoing, isPending, joinEvent, leaveEvent } = useRsvp(event);
  const labelSuffix = event.seriesId === null ? '' : ' this date';
  if (isGoing)
    return (
      <Button
        requiresConnection
        grow
        variant="outline"
        label={`Leave${labelSuffix}`}
        loading={isPending}
        onPress={leaveEvent}
      />
    );
  // The user's own join can fill the event before its reply arrives.
  if (isFull(event) && !isPending) return <Button grow disabled label="Full" />;
  return (
    <Button requiresConnection grow label={`Join${labelSuffix}`} loading={isPending} onPress={joinEvent} />
  );
}

export function EventActionBar({ event }: EventActionBarProps): ReactElement {
  const addToCalendar = useAddToCalendar();
  return (
    <BottomActionBar>
      <RsvpButton event={event} />
      <IconAction icon="calendar-plus" label="Add to calendar" onPress={() => addToCalendar(event)} />
    </BottomActionBar>
  );
}
