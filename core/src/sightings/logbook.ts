import { compact, groupBy, orderBy } from 'es-toolkit';

import { createSearchKey } from '../text/searchKey';
import { matchesSearchText } from '../text/searchTerms';
import { FREE_TEXT_TAXON_ID, type Sighting } from './sighting';
import type { Taxon } from './taxon';

export interface LogbookSpecies {
  key: string;
  /** Supplies the species' name and photo. */
  latestSighting: Sighting;
  /** Latest first. */
  sightings: Sighting[];
}

export interface Logbook {
  /** The most recently seen species first. */
  species: LogbookSpecies[];
  sightingCount: number;
  siteCount: number;
}

/** Free-text names are one species when they differ only in case, accents or punctuation. */
function getSpeciesKey({ taxonId, taxonName }: Taxon): string {
  if (taxonId !== FREE_TEXT_TAXON_ID) return `taxon:${taxonId}`;
  // The search key of a name without letters, such as an emoji, is empty.
  return `name:${createSearchKey(taxonName) || taxonName}`;
}

/** An approximate area is not a site. */
export function countDistinctSites(sightings: Sighting[]): number {
  return new Set(compact(sightings.map((sighting) => sighting.siteId))).size;
}

export function buildLogbook(sightings: Sighting[]): Logbook {
  const sightingsByKey = groupBy(orderBy(sightings, ['seenAt'], ['desc']), getSpeciesKey);
  return {
    species: Object.entries(sightingsByKey).map(([key, group]) => ({
      key,
      latestSighting: group[0] as Sighting,
      sightings: group,
    })),
    sightingCount: sightings.length,
    siteCount: countDistinctSites(sightings),
  };
}

/** Returns the species whose common or scientific name matches `searchText`. */
export function searchLogbook({ species }: Logbook, searchText: string): LogbookSpecies[] {
  return species.filter(({ latestSighting: { commonName, taxonName } }) =>
    matchesSearchText(`${commonName ?? ''} ${taxonName}`, searchText),
  );
}
