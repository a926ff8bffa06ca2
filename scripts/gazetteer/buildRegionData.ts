import { getCountryTimezones } from '@countrystatecity/countries';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Region, RegionData } from '@reefcall/functions/locations/regionData';
import { countBy, groupBy, maxBy, pick, round, uniq, uniqBy } from 'es-toolkit';

import type { RegionSample } from './regionSamples';
import { CREDITS, type DiveLocation } from './sources';

/** A region keeps one sample in each grid cell of this size. */
const SAMPLE_GRID_DEGREES = 0.25;

function getGridCell({ lat, lng }: RegionSample): string {
  return `${Math.floor(lat / SAMPLE_GRID_DEGREES)},${Math.floor(lng / SAMPLE_GRID_DEGREES)}`;
}

/** Returns the zone that contains the most `samples`, among `countryTimeZones` when the source lists any. */
function findMainTimeZone(samples: RegionSample[], countryTimeZones: string[]): string {
  const sampleCounts = countBy(samples, ({ lat, lng }) => lookUpTimeZone(lat, lng));
  const candidates = countryTimeZones.length > 0 ? countryTimeZones : Object.keys(sampleCounts);
  return maxBy(candidates, (zone) => sampleCounts[zone] ?? 0) as string;
}

/** Builds the data with which the server labels a position. */
export async function buildRegionData(
  samples: RegionSample[],
  diveLocations: DiveLocation[],
): Promise<RegionData> {
  const timeZonesByCountryCode: Record<string, string[]> = {};
  const regions: Region[] = [];

  for (const [countryCode, countrySamples] of Object.entries(
    groupBy(samples, (sample) => sample.countryCode),
  )) {
    const timeZones = uniq(await getCountryTimezones(countryCode));
    timeZonesByCountryCode[countryCode] = timeZones;
    for (const [label, regionSamples] of Object.entries(groupBy(countrySamples, (sample) => sample.label))) {
      const positions = uniqBy(regionSamples, getGridCell).map(
        ({ lat, lng }) => `${round(lat, 2)},${round(lng, 2)}`,
      );
      regions.push({
        label,
        countryCode,
        timeZone: findMainTimeZone(regionSamples, timeZones),
        samples: positions.join(' '),
      });
    }
  }

  const seas = diveLocations
    .filter(({ kind }) => kind === 'sea')
    .map((sea) => pick(sea, ['name', 'lat', 'lng', 'radiusKm']));
  return { credits: CREDITS, timeZonesByCountryCode, regions, seas };
}
