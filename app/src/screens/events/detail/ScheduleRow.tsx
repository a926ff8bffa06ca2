import type { DiveEvent } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';

import { isMultiDay } from '../../../components/events/eventText';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import type { DateFormatters } from '../../../format/dateFormatters';
import { formatViewerTime } from '../../../format/viewerTime';
import { useFormatters } from '../../../hooks/useFormatters';

interface ScheduleRowProps {
  event: DiveEvent;
  now: number;
}

/** "Fri 12 March" or "Fri 12 Mar – Sun 14 Mar", with the year when it is not the current one. */
function formatDates(event: DiveEvent, now: number, { formatDate }: DateFormatters): string {
  const { startAt, endAt, timeZone } = event;
  const dates = isMultiDay(event)
    ? `${formatDate(startAt, 'short', timeZone)} – ${formatDate(endAt, 'short', timeZone)}`
    : formatDate(startAt, 'long', timeZone);
  const year = formatDate(isMultiDay(event) ? endAt : startAt, 'year', timeZone);
  return year === formatDate(now, 'year', timeZone) ? dates : `${dates} ${year}`;
}

/** "19:00–21:00", or "Starts 07:00 local time · 05:00 your time" when the phone's clock differs. */
function formatTimes(event: DiveEvent, formatters: DateFormatters): string {
  const { startAt, endAt, timeZone } = event;
  const localStart = formatters.formatTime(startAt, timeZone);
  const localEnd = formatters.formatTime(endAt, timeZone);
  const viewerStart = formatViewerTime(formatters, startAt, timeZone);

  if (viewerStart === null) {
    return isMultiDay(event) ? `Starts ${localStart} · ends ${localEnd}` : `${localStart}–${localEnd}`;
  }
  return isMultiDay(event)
    ? `Starts ${localStart} local time · ${viewerStart}\nEnds ${localEnd} local time`
    : `${localStart}–${localEnd} local time · ${viewerStart}`;
}

export function ScheduleRow({ event, now }: ScheduleRowProps): ReactElement {
  const formatters = useFormatters();
  return (
    <ListRow
      leading={<IconTile icon="calendar-blank" accent="event" />}
      title={formatDates(event, now, formatters)}
      subtitle={formatTimes(event, formatters)}
      numberOfLines={0}
    />
  );
}
