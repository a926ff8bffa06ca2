import type { Beacon } from '@reefcall/core/beacons/beacon';

import type { DateFormatters } from './dateFormatters';
import { formatCount } from './text';

const DAY_PHRASES: Partial<Record<string, string>> = {
  Yesterday: 'yesterday',
  Today: 'today',
  Tomorrow: 'tomorrow',
};

/** "today at 14:00" or "on Fri 12 Mar at 14:00", in the Beacon's time zone. */
export function formatPlannedTime(
  { formatRelativeDay, formatTime }: DateFormatters,
  { plannedAt, timeZone }: Pick<Beacon, 'plannedAt' | 'timeZone'>,
  currentTime: number,
): string {
  const day = formatRelativeDay(plannedAt, currentTime, timeZone);
  return `${DAY_PHRASES[day] ?? `on ${day}`} at ${formatTime(plannedAt, timeZone)}`;
}

/** "Jonas is in", "You and Sofia are in" or "Jonas, Sofia and 3 others are in". */
export function formatJoiners(includesViewer: boolean, joinerNames: string[], joinerCount: number): string {
  const names = [...(includesViewer ? ['You'] : []), ...joinerNames].slice(0, 2);
  const otherCount = joinerCount - names.length;
  const subject =
    otherCount > 0 ? `${names.join(', ')} and ${formatCount(otherCount, 'other')}` : names.join(' and ');
  return `${subject} ${joinerCount === 1 && !includesViewer ? 'is' : 'are'} in`;
}
