import { EVENT_TYPES, type EventType } from '@reefcall/core/events/event';
import { intersection, xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { EventTypeCheckRow } from '../../../components/events/EventTypeCheckRow';
import { EVENT_TYPE_LABELS } from '../../../components/events/eventTypes';
import { Button } from '../../../components/ui/Button';
import { CheckRow } from '../../../components/ui/CheckRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Sheet } from '../../../components/ui/Sheet';

interface TypeFilterSheetProps {
  visible: boolean;
  /** Empty means every type. */
  value: EventType[];
  onChange: (value: EventType[]) => void;
  onDismiss: () => void;
}

export function formatTypeFilter(types: EventType[]): string {
  const [firstType] = types;
  if (firstType === undefined) return 'All types';
  return types.length === 1 ? EVENT_TYPE_LABELS[firstType] : `${types.length} types`;
}

export function TypeFilterSheet({ visible, value, onChange, onDismiss }: TypeFilterSheetProps): ReactElement {
  /** The types keep one order, so that equal selections share a cache entry. */
  function toggleType(type: EventType): void {
    onChange(intersection(EVENT_TYPES, xor(value, [type])));
  }

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title="Type of event">
      <RowGroup variant="plain">
        <CheckRow
          title="All types"
          icon="calendar-blank"
          iconColor="event"
          checked={value.length === 0}
          onPress={() => onChange([])}
        />
        {EVENT_TYPES.map((type) => (
          <EventTypeCheckRow key={type} type={type} checked={value.includes(type)} onToggle={toggleType} />
        ))}
      </RowGroup>
      <Button label="Done" onPress={onDismiss} />
    </Sheet>
  );
}
