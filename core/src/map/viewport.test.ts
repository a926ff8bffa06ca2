import fc from 'fast-check';

import { containsPosition, getBoundsAround, getPointBounds, wrapLongitude } from './bounds';
import { projectPosition } from './projection';
import { getCameraForBounds, getViewportBounds } from './viewport';

const SIZE = { width: 390, height: 844 };
const PADDING = { top: 150, bottom: 300, horizontal: 40 };

describe('getViewportBounds', () => {
  it('spans the whole Mercator world with 512 points at zoom 0', () => {
    const bounds = getViewportBounds({ center: { lat: 0, lng: 40 }, zoom: 0 }, { width: 512, height: 512 });

    expect(bounds).toEqual({
      west: -180,
      east: 180,
      south: expect.closeTo(-85.0511),
      north: expect.closeTo(85.0511),
    });
  });

  it('wraps across the antimeridian', () => {
    const bounds = getViewportBounds({ center: { lat: 0, lng: 180 }, zoom: 2 }, { width: 512, height: 512 });

    expect(bounds).toMatchObject({ west: 135, east: -135 });
  });
});

describe('getCameraForBounds', () => {
  it('shows every corner of the bounds', () => {
    const position = fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    const property = fc.property(position, fc.integer({ min: 1, max: 1000 }), (center, radiusKm) => {
      const bounds = getBoundsAround(center, radiusKm);

      const viewport = getViewportBounds(getCameraForBounds(bounds, SIZE, PADDING), SIZE);

      expect(containsPosition(viewport, { lat: bounds.north, lng: bounds.west })).toBe(true);
      expect(containsPosition(viewport, { lat: bounds.south, lng: bounds.east })).toBe(true);
    });

    fc.assert(property, { seed: 1 });
  });

  it('uses maxZoom for a single point', () => {
    const camera = getCameraForBounds(getPointBounds({ lat: 36, lng: 14 }), SIZE, PADDING, { maxZoom: 13 });

    expect(camera.zoom).toBe(13);
  });

  it('centres a point between the top and bottom padding', () => {
    const position = { lat: 36, lng: 14 };

    const { center, zoom } = getCameraForBounds(getPointBounds(position), SIZE, PADDING);

    expect(projectPosition(center, zoom).y - projectPosition(position, zoom).y).toBeCloseTo(75);
  });
});

it.each([
  [181, -179],
  [-541, 179],
  [180, 180],
])('wraps longitude %d to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});
