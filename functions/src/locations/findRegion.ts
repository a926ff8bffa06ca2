import lookUpTimeZone from '@photostructure/tz-lookup';
import { iso1A2Codes } from '@rapideditor/country-coder';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import { minBy } from 'es-toolkit';

import { createPositionIndex } from './positionIndex';
import type { Region, RegionData } from './regionData';
import regionJson from './regions.generated.json';

interface RegionSample extends Position {
  region: Region;
}

/**
 * Searches for the nearest sample, in order of preference. The border data is coarse at sea, so a close
 * sample in any country outranks a distant sample in the country that the borders give.
 */
const SAMPLE_SEARCHES = [
  { maxDistanceKm: 80, isWithinBorders: true },
  { maxDistanceKm: 25, isWithinBorders: false },
  { maxDistanceKm: 400, isWithinBorders: true },
  { maxDistanceKm: 100, isWithinBorders: false },
];

const OPEN_OCEAN_LABEL = 'Open ocean';

function parseSamples(region: Region): RegionSample[] {
  return region.samples.split(' ').map((sample) => {
    const [lat, lng] = sample.split(',');
    return { lat: Number(lat), lng: Number(lng), region };
  });
}

const { regions, seas, timeZonesByCountryCode }: RegionData = regionJson;
const sampleIndex = createPositionIndex(regions.flatMap(parseSamples));

function findLandRegion(position: Position): Region | null {
  const countryCodes = iso1A2Codes([position.lng, position.lat]);
  for (const { maxDistanceKm, isWithinBorders } of SAMPLE_SEARCHES) {
    const sample = sampleIndex.findNearest(
      position,
      maxDistanceKm,
      ({ region }) => !isWithinBorders || countryCodes.includes(region.countryCode),
    );
    if (sample) return sample.region;
  }
  return null;
}

function findSeaName(position: Position): string {
  const enclosingSeas = seas.filter((sea) => getDistanceKm(position, sea) <= sea.radiusKm);
  return minBy(enclosingSeas, (sea) => sea.radiusKm)?.name ?? OPEN_OCEAN_LABEL;
}

/** Returns the region label and time zone at `position`. Coastal waters keep the time of their coast. */
export function findRegion(position: Position): { region: string; timeZone: string } {
  const timeZone = lookUpTimeZone(position.lat, position.lng);
  const region = findLandRegion(position);
  if (!region) return { region: findSeaName(position), timeZone };

  const isZoneOfCountry = timeZonesByCountryCode[region.countryCode]?.includes(timeZone);
  return { region: region.label, timeZone: isZoneOfCountry ? timeZone : region.timeZone };
}
