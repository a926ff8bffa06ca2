import type { DiveEvent } from '@reefcall/core/events/event';
import type { SeriesScope } from '@reefcall/core/events/eventSchemas';
import { sortSoonestFirst } from '@reefcall/core/events/eventFilters';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';

/** Returns `event` and, for the scope `following`, the later visible occurrences of its series, in order. */
export async function readScope(
  services: ProjectServices,
  transaction: Transaction,
  event: DiveEvent,
  scope: SeriesScope,
): Promise<DiveEvent[]> {
  if (scope === 'occurrence' || event.seriesId === null) return [event];
  const series = await transaction.get(services.collections.events.where('seriesId', '==', event.seriesId));
  const laterOccurrences = getDocuments(series).filter(
    ({ startAt, hidden }) => startAt > event.startAt && !hidden,
  );
  return [event, ...sortSoonestFirst(laterOccurrences)];
}
