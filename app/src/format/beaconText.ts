import type { DateFormatters } from './dateFormatters';
import { formatCount } from './text';
import { formatViewerTime } from './viewerTime';

interface PlannedTime {
  plannedAt: number;
  /** Undefined is the phone's time zone. */
  timeZone: string | undefined;
}

const DAY_PHRASES: Partial<Record<string, string>> = {
  Yesterday: 'yesterday',
  Today: 'today',
  Tomorrow: 'tomorrow',
};

/** "today at 14:00" or "on Fri 12 Mar at 14:00", in the Beacon's time zone. */
export function formatPlannedTime(
  { formatRelativeDay, formatTime }: DateFormatters,
  { plannedAt, timeZone }: PlannedTime,
  currentTime: number,
): string {
  const day = formatRelativeDay(plannedAt, currentTime, timeZone);
  return `${DAY_PHRASES[day] ?? `on ${day}`} at ${formatTime(plannedAt, timeZone)}`;
}

/** "Amira is diving at 14:00" or "You planned a dive yesterday at 18:00". A null `authorName` is the viewer. */
export function formatBeaconTitle(
  formatters: DateFormatters,
  beacon: PlannedTime,
  authorName: string | null,
  currentTime: number,
): string {
  const time = formatPlannedTime(formatters, beacon, currentTime).replace(/^today /, '');
  if (beacon.plannedAt < currentTime) return `${authorName ?? 'You'} planned a dive ${time}`;
  return authorName === null ? `You’re diving ${time}` : `${authorName} is diving ${time}`;
}

/** "Local time · 12:00 your time", or undefined when the phone's clock shows the same time. */
export function formatTimeZoneNote(
  formatters: DateFormatters,
  { plannedAt, timeZone }: PlannedTime,
): string | undefined {
  const viewerTime = formatViewerTime(formatters, plannedAt, timeZone);
  return viewerTime === null ? undefined : `Local time · ${viewerTime}`;
}

/** "Jonas is in", "You and Sofia are in" or "Jonas, Sofia and 3 others are in". */
export function formatJoiners(includesViewer: boolean, joinerNames: string[], joinerCount: number): string {
  const names = [...(includesViewer ? ['You'] : []), ...joinerNames].slice(0, 2);
  const otherCount = joinerCount - names.length;
  const subject =
    otherCount > 0 ? `${names.join(', ')} and ${formatCount(otherCount, 'other')}` : names.join(' and ');
  return `${subject} ${joinerCount === 1 && !includesViewer ? 'is' : 'are'} in`;
}
