import {
  encodeRow,
  type GazetteerData,
  type GazetteerRow,
  MAX_PREFIX_LENGTH,
} from '@reefcall/app/src/services/geocoding/gazetteerData';
import { getDistanceKm } from '@reefcall/core/geo/position';
import { createSearchKey } from '@reefcall/core/text/searchKey';
import { clamp, mapValues, orderBy, range, round, uniq } from 'es-toolkit';

import type { SearchableLocation } from './searchableLocations';
import { CREDITS } from './sources';

/** The width of a phone screen at zoom 0 on the equator. */
const SCREEN_WIDTH_AT_ZOOM_0_KM = 30_000;
const ZOOM_RANGE = { min: 1, max: 13 };

/** Locations with one name within this distance are one location in several sources. */
const DUPLICATE_DISTANCE_KM = 60;

/** A prefix shorter than `MAX_PREFIX_LENGTH` lists this many rows, and those in which it is a whole word. */
const SHORT_PREFIX_ROW_COUNT = 40;

function removeDuplicates(locations: SearchableLocation[]): SearchableLocation[] {
  const locationsByKey = new Map<string, SearchableLocation[]>();
  return locations.filter((location) => {
    const isDuplicate = locationsByKey
      .get(createSearchKey(location.name))
      ?.some((other) => getDistanceKm(other, location) <= DUPLICATE_DISTANCE_KM);
    if (isDuplicate) return false;
    for (const key of getSearchKeys(location))
      locationsByKey.set(key, [...(locationsByKey.get(key) ?? []), location]);
    return true;
  });
}

function getSearchKeys({ name, aliases }: SearchableLocation): string[] {
  const keys = [name, ...aliases].map(createSearchKey);
  return uniq(keys.flatMap((key) => [key, key.replace(/^saint /, 'st '), key.replace(/^st /, 'saint ')]));
}

function getZoom({ lat, radiusKm }: SearchableLocation): number {
  const screenWidthKm = SCREEN_WIDTH_AT_ZOOM_0_KM * Math.cos((lat * Math.PI) / 180);
  return clamp(Math.floor(Math.log2(screenWidthKm / (2 * radiusKm))), ZOOM_RANGE.min, ZOOM_RANGE.max);
}

function buildPrefixIndex(rows: GazetteerRow[]): Record<string, string> {
  const rowIndexesByPrefix: Record<string, Set<number>> = {};
  rows.forEach(({ searchKey }, rowIndex) => {
    for (const word of searchKey.split(' ')) {
      for (const prefix of range(1, MAX_PREFIX_LENGTH + 1).map((length) => word.slice(0, length))) {
        const rowIndexes = (rowIndexesByPrefix[prefix] ??= new Set());
        const isComplete = prefix.length === MAX_PREFIX_LENGTH || prefix === word;
        if (isComplete || rowIndexes.size < SHORT_PREFIX_ROW_COUNT) rowIndexes.add(rowIndex);
      }
    }
  });
  return mapValues(rowIndexesByPrefix, (rowIndexes) => [...rowIndexes].join(' '));
}

/** Builds the data that the app searches. */
export function buildGazetteerData(locations: SearchableLocation[]): GazetteerData {
  const rankedLocations = removeDuplicates(orderBy(locations, ['prominence'], ['desc']));
  const regions = uniq(rankedLocations.map(({ region }) => region));
  const rows = rankedLocations.flatMap((location) =>
    getSearchKeys(location).map((searchKey) => ({
      name: location.name,
      regionIndex: regions.indexOf(location.region),
      kind: location.kind,
      lat: round(location.lat, 2),
      lng: round(location.lng, 2),
      zoom: getZoom(location),
      searchKey,
    })),
  );
  return { credits: CREDITS, regions, rows: rows.map(encodeRow), rowIndexesByPrefix: buildPrefixIndex(rows) };
}
