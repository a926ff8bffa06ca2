import type { EventSummary } from '@reefcall/core/events/event';
import { hasEnded, isFull } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';

import { useIsGoing } from '../../hooks/useMyEvents';
import { Badge } from '../ui/Badge';

interface EventStatusBadgeProps {
  event: EventSummary;
  now: number;
  /** Rendered when no status applies. */
  fallback?: ReactElement | null;
}

/** The one status that matters most to the viewer. */
export function EventStatusBadge({
  event,
  now,
  fallback = null,
}: EventStatusBadgeProps): ReactElement | null {
  const isGoing = useIsGoing(event.id);
  if (event.hidden) return <Badge label="Removed" accent="error" />;
  if (event.status === 'cancelled') return <Badge label="Cancelled" accent="error" />;
  if (hasEnded(event, now)) return fallback;
  if (isGoing) return <Badge label="Going" accent="success" icon="check" />;
  return isFull(event) ? <Badge label="Full" accent="neutral" /> : fallback;
}
