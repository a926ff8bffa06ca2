import { clamp } from 'es-toolkit';

import type { Position } from '../geo/position';
import { RADIANS_PER_DEGREE, wrapLongitude } from './bounds';

/** Web Mercator coordinates at one zoom: screen points east and south of the world's north-west corner. */
export interface MapPoint {
  x: number;
  y: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_MERCATOR_LATITUDE = 85.051129;

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectPosition({ lat, lng }: Position, zoom: number): MapPoint {
  const worldSize = getWorldSize(zoom);
  const latRadians = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: MapPoint, zoom: number): Position {
  const worldSize = getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

export function getPointDistance(from: MapPoint, to: MapPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the position that is `offset` screen points from `position`. */
export function offsetPosition(position: Position, offset: MapPoint, zoom: number): Position {
  const { x, y } = projectPosition(position, zoom);
  return unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom);
}
