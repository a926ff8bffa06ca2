import type { DiveEvent } from '@reefcall/core/events/event';
import { hasEnded } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';

import { RemovedBanner } from '../../../components/RemovedBanner';
import { Notice } from '../../../components/ui/Notice';

interface EventBannerProps {
  event: DiveEvent;
  now: number;
}

/** Shows why `event` cannot be joined, if it is hidden, cancelled or ended. */
export function EventBanner({ event, now }: EventBannerProps): ReactElement | null {
  if (event.hidden) return <RemovedBanner />;
  if (event.status === 'cancelled') {
    const message = `This ${event.seriesId === null ? 'event' : 'date'} will not take place.`;
    return <Notice variant="error" icon="calendar-remove-outline" title="Cancelled" message={message} />;
  }
  return hasEnded(event, now) ? <Notice icon="history" message="This event has ended." /> : null;
}
