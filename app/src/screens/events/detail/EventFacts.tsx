import type { DiveEvent } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';

import { RowGroup } from '../../../components/ui/RowGroup';
import { UserRow } from '../../../components/UserRow';
import { useDocument } from '../../../hooks/query/useDocuments';
import { GroupLinkRow } from './GroupLinkRow';
import { LocationRow } from './LocationRow';
import { ScheduleRow } from './ScheduleRow';

interface EventFactsProps {
  event: DiveEvent;
  now: number;
}

export function EventFacts({ event, now }: EventFactsProps): ReactElement {
  const { data: group } = useDocument({ collectionName: 'groups', id: event.groupId });
  return (
    <RowGroup variant="plain">
      <ScheduleRow event={event} now={now} />
      <LocationRow event={event} />
      <UserRow userId={event.organiserId} subtitle="Organiser" />
      {group && <GroupLinkRow group={group} />}
    </RowGroup>
  );
}
