import type { Position } from '../geo/position';

/** A rectangle in degrees. `west` is greater than `east` when it crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The radius that `getDistanceKm` uses. */
const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent of `lng` in [-180, 180]. A map that repeats the world reports values beyond it. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns the longitudes `halfSpan` degrees to either side of `lng`. */
export function getLongitudeRange(lng: number, halfSpan: number): Pick<Bounds, 'west' | 'east'> {
  if (halfSpan >= 180) return { west: -180, east: 180 };
  return { west: wrapLongitude(lng - halfSpan), east: wrapLongitude(lng + halfSpan) };
}

/** Returns one rectangle, or two when `bounds` crosses the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function containsPosition(bounds: Bounds, { lat, lng }: Position): boolean {
  return splitAtAntimeridian(bounds).some(
    ({ west, south, east, north }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

export function getPointBounds({ lat, lng }: Position): Bounds {
  return { west: lng, south: lat, east: lng, north: lat };
}

/** Returns the smallest rectangle around `rectangles`, none of which may cross the antimeridian. */
export function mergeBounds(rectangles: Bounds[]): Bounds {
  return {
    west: Math.min(...rectangles.map(({ west }) => west)),
    south: Math.min(...rectangles.map(({ south }) => south)),
    east: Math.max(...rectangles.map(({ east }) => east)),
    north: Math.max(...rectangles.map(({ north }) => north)),
  };
}

/** Returns the smallest rectangle around a circle on the sphere. */
export function getBoundsAround({ lat, lng }: Position, radiusKm: number): Bounds {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const radiusDegrees = radiusRadians / RADIANS_PER_DEGREE;
  const containsPole = Math.abs(lat) + radiusDegrees >= 90;
  const halfSpan = containsPole
    ? 180
    : Math.asin(Math.sin(radiusRadians) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    ...getLongitudeRange(lng, halfSpan),
    south: Math.max(lat - radiusDegrees, -90),
    north: Math.min(lat + radiusDegrees, 90),
  };
}
