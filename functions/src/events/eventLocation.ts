import type { DiveEvent } from '@reefcall/core/events/event';
import type { EventLocationInput } from '@reefcall/core/events/eventSchemas';
import { isEqual, pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { describeLocation } from '../locations/describeLocation';
import { requireVisibleDocument } from '../platform/documents';
import type { ProjectServices } from '../services';

const POSITION_FIELDS = ['lat', 'lng', 'geohash', 'timeZone', 'region'] as const;
const LOCATION_FIELDS = ['siteId', 'locationName', ...POSITION_FIELDS] as const;

export type EventLocation = Pick<DiveEvent, (typeof LOCATION_FIELDS)[number]>;

export function getEventLocation(event: DiveEvent): EventLocation {
  return pick(event, LOCATION_FIELDS);
}

export function matchesLocation(event: DiveEvent, input: EventLocationInput): boolean {
  if (input.kind === 'site') return input.siteId === event.siteId;
  return (
    event.siteId === null &&
    input.name === event.locationName &&
    isEqual(input.position, pick(event, ['lat', 'lng']))
  );
}

/** Reads a site inside `transaction`, so that its name is not copied after a concurrent removal. */
export async function resolveLocation(
  services: ProjectServices,
  transaction: Transaction,
  input: EventLocationInput,
): Promise<EventLocation> {
  if (input.kind === 'venue') {
    return {
      siteId: null,
      locationName: input.name,
      ...input.position,
      ...(await describeLocation(input.position)),
    };
  }
  const site = requireVisibleDocument(await transaction.get(services.collections.sites.doc(input.siteId)));
  return { siteId: site.id, locationName: site.name, ...pick(site, POSITION_FIELDS) };
}
