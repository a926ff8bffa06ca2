import { getCountryTimezones } from '@countrystatecity/countries';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Position } from '@reefcall/core/geo/position';
import { createPositionIndex } from '@reefcall/functions/locations/positionIndex';
import type { Region, RegionData } from '@reefcall/functions/locations/regionData';
import { groupBy, pick, round, uniq, uniqBy } from 'es-toolkit';

import type { RegionSample } from './regionSamples';
import { CREDITS, type DiveLocation } from './sources';

const SAMPLE_GRID_DEGREES = 0.3;

function getGridCell({ lat, lng }: Position): string {
  return `${Math.floor(lat / SAMPLE_GRID_DEGREES)},${Math.floor(lng / SAMPLE_GRID_DEGREES)}`;
}

/** Keeps one sample for each region and grid cell, and every sample that those would mislabel. */
function downsampleRegions(samples: RegionSample[]): RegionSample[] {
  const gridSamples = uniqBy(samples, (sample) => `${sample.label}@${getGridCell(sample)}`);
  const index = createPositionIndex(gridSamples);
  const borderSamples = samples.filter(
    (sample) => index.findNearest(sample, Infinity)?.label !== sample.label,
  );
  return [...gridSamples, ...borderSamples];
}

/** Builds the regions of one country. A region takes the time zone of the nearest sample in `timeZones`. */
function buildCountryRegions(samples: RegionSample[], timeZones: string[]): Region[] {
  const zonedSamples = samples.map((sample) => ({
    ...sample,
    timeZone: lookUpTimeZone(sample.lat, sample.lng),
  }));
  const zoneIndex = createPositionIndex(zonedSamples);

  return Object.values(groupBy(downsampleRegions(samples), ({ label }) => label)).map((regionSamples) => {
    const { label, countryCode, lat, lng } = regionSamples[0] as RegionSample;
    const zonedSample = zoneIndex.findNearest({ lat, lng }, Infinity, ({ timeZone }) =>
      timeZones.includes(timeZone),
    );
    const positions = regionSamples.map((sample) => `${round(sample.lat, 2)},${round(sample.lng, 2)}`);
    return {
      label,
      countryCode,
      timeZone: zonedSample?.timeZone ?? timeZones[0] ?? lookUpTimeZone(lat, lng),
      samples: uniq(positions).join(' '),
    };
  });
}

/** Builds the data with which the server labels a position. */
export async function buildRegionData(
  samples: RegionSample[],
  diveLocations: DiveLocation[],
): Promise<RegionData> {
  const timeZonesByCountryCode: Record<string, string[]> = {};
  const regions: Region[] = [];
  const samplesByCountryCode = groupBy(samples, (sample) => sample.countryCode);

  for (const [countryCode, countrySamples] of Object.entries(samplesByCountryCode)) {
    const timeZones = uniq(await getCountryTimezones(countryCode));
    timeZonesByCountryCode[countryCode] = timeZones;
    regions.push(...buildCountryRegions(countrySamples, timeZones));
  }

  const seas = diveLocations
    .filter(({ kind }) => kind === 'sea')
    .map((sea) => pick(sea, ['name', 'lat', 'lng', 'radiusKm']));
  return { credits: CREDITS, timeZonesByCountryCode, regions, seas };
}
