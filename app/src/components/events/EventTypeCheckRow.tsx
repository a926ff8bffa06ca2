import type { EventType } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';

import { CheckRow } from '../ui/CheckRow';
import { EVENT_TYPE_ICONS, EVENT_TYPE_LABELS } from './eventTypes';

interface EventTypeCheckRowProps {
  type: EventType;
  checked: boolean;
  onToggle: (type: EventType) => void;
}

export function EventTypeCheckRow({ type, checked, onToggle }: EventTypeCheckRowProps): ReactElement {
  return (
    <CheckRow
      title={EVENT_TYPE_LABELS[type]}
      icon={EVENT_TYPE_ICONS[type]}
      iconColor="event"
      checked={checked}
      onPress={() => onToggle(type)}
    />
  );
}
