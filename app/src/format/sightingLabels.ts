import {
  FREE_TEXT_TAXON_ID,
  getSightingDate,
  type Sighting,
  type SightingLocation,
} from '@reefcall/core/sightings/sighting';
import type { Taxon } from '@reefcall/core/sightings/taxon';

import type { DateFormatters } from './dateFormatters';

export function formatSightingDate(
  { formatDate, deviceTimeZone }: DateFormatters,
  sighting: Sighting,
): string {
  return formatDate(getSightingDate(sighting, deviceTimeZone), 'withYear', 'UTC');
}

export function formatSightingLocation({ siteName }: SightingLocation): string {
  return siteName ?? 'Approximate area';
}

/** Returns the line under a species' name: its scientific name, or what kind of name the heading is. */
export function formatSpeciesSubtitle({ taxonId, taxonName, commonName }: Taxon): string {
  if (commonName !== null) return taxonName;
  return taxonId === FREE_TEXT_TAXON_ID ? 'Name as typed' : 'Scientific name';
}
