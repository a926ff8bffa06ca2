import fc from 'fast-check';

import { getDistanceKm, getGeohash } from '../geo/position';
import { wrapLongitude } from './bounds';
import { getGeohashRanges, getGeohashRangesAround } from './geohashRanges';

function countContainingRanges(ranges, position) {
  const geohash = getGeohash(position);
  return ranges.filter(({ start, end }) => geohash >= start && geohash < end).length;
}

function createDegreesArbitrary(min, max) {
  return fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);
}

describe('getGeohashRanges', () => {
  it('merges consecutive cells', () => {
    expect(getGeohashRanges(['s8', 's9', 'sb', 'sd'])).toEqual([
      { start: 's8', end: 'sb~' },
      { start: 'sd', end: 'sd~' },
    ]);
  });

  it('merges consecutive cells of different parents', () => {
    expect(getGeohashRanges(['sz', 't0'])).toEqual([{ start: 'sz', end: 't0~' }]);
  });
});

describe('getGeohashRangesAround', () => {
  it.each([
    ['the equator and the prime meridian', { lat: 0, lng: 0 }, 0.3],
    ['the antimeridian', { lat: -16.8, lng: 179.95 }, 0.3],
    ['78°N', { lat: 78.2, lng: 15.6 }, 1.5],
    ['the North Pole', { lat: 89.9, lng: 0 }, 180],
  ])('contains each position within 30 km exactly once at %s', (_name, center, lngSpan) => {
    const ranges = getGeohashRangesAround(center, 30);
    const nearbyPosition = fc
      .record({
        lat: createDegreesArbitrary(-0.3, 0.3).map((offset) => Math.min(center.lat + offset, 90)),
        lng: createDegreesArbitrary(-lngSpan, lngSpan).map((offset) => wrapLongitude(center.lng + offset)),
      })
      .filter((position) => getDistanceKm(center, position) <= 30);

    const property = fc.property(nearbyPosition, (position) => {
      expect(countContainingRanges(ranges, position)).toBe(1);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('contains a position on the edge of any circle', () => {
    const anyPosition = fc.record({
      lat: createDegreesArbitrary(-85, 85),
      lng: createDegreesArbitrary(-180, 180),
    });
    const offset = createDegreesArbitrary(-5, 5);

    const property = fc.property(anyPosition, offset, offset, (center, latOffset, lngOffset) => {
      const position = { lat: center.lat + latOffset, lng: wrapLongitude(center.lng + lngOffset) };
      const ranges = getGeohashRangesAround(center, getDistanceKm(center, position));
      expect(countContainingRanges(ranges, position)).toBe(1);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('excludes the prime meridian from a circle on the antimeridian', () => {
    const ranges = getGeohashRangesAround({ lat: 0, lng: 180 }, 30);

    expect(countContainingRanges(ranges, { lat: 0, lng: 0 })).toBe(0);
  });
});
