import fc from 'fast-check';

import { getDistanceKm, getGeohash } from '../geo/position';
import { wrapLongitude } from './bounds';
import {
  containsGeohash,
  getCellRange,
  getGeohashRanges,
  getGeohashRangesAround,
  mergeRangeResults,
  selectGeohashRanges,
} from './geohashRanges';

function countContainingRanges(ranges, position) {
  return ranges.filter((range) => containsGeohash(range, getGeohash(position))).length;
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

describe('selectGeohashRanges', () => {
  it('reuses a range that contains every cell', () => {
    expect(selectGeohashRanges(['sq4', 'sq7'], [getCellRange('s')])).toEqual([getCellRange('s')]);
  });

  it('replaces only the range that a pan has left', () => {
    const ranges = selectGeohashRanges(['s3', 's4'], [getCellRange('s1'), getCellRange('s3')]);

    expect(ranges).toEqual([getCellRange('s3'), getCellRange('s4')]);
  });

  it('does not reuse a range that covers part of a cell', () => {
    expect(selectGeohashRanges(['t'], getGeohashRanges(['sz', 't0']))).toEqual([getCellRange('t')]);
  });
});

describe('mergeRangeResults', () => {
  it('drops a document that an earlier overlapping result lacks', () => {
    const documents = mergeRangeResults([
      { range: getCellRange('sq'), documents: [] },
      { range: getCellRange('s'), documents: [{ geohash: 'sq4' }, { geohash: 'st1' }] },
    ]);

    expect(documents).toEqual([{ geohash: 'st1' }]);
  });
});
