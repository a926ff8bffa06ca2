import type { EventType } from '@reefcall/core/events/event';

import type { IconName } from '../ui/Icon';

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  trip: 'Trip',
  club_night: 'Club night',
  course: 'Course',
  wreck_dive: 'Wreck dive',
  social: 'Social',
};

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  trip: 'sail-boat',
  club_night: 'pool',
  course: 'school-outline',
  wreck_dive: 'anchor',
  social: 'glass-mug-variant',
};
