import { clamp } from 'es-toolkit';

import type { Position } from '../geo/position';
import { type Bounds, getLongitudeRange, RADIANS_PER_DEGREE, wrapLongitude } from './bounds';

/** A Web Mercator camera with no rotation or pitch. `center` is the middle of the whole view. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

/** The margins of a view, in points, that a fitted rectangle stays out of. */
export interface ViewPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** Web Mercator coordinates: (0, 0) is the north-west corner of the world and (1, 1) the south-east. */
interface WorldPoint {
  x: number;
  y: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 17;
const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_MERCATOR_LATITUDE = 85.051129;

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

function projectPosition({ lat, lng }: Position): WorldPoint {
  const latRadians = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

function getLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export function getViewportBounds({ center, zoom }: MapCamera, size: ViewSize): Bounds {
  const worldSize = getWorldSize(zoom);
  const { y } = projectPosition(center);
  const halfHeight = size.height / 2 / worldSize;
  return {
    ...getLongitudeRange(center.lng, (size.width / 2 / worldSize) * 360),
    south: getLatitude(y + halfHeight),
    north: getLatitude(y - halfHeight),
  };
}

/** Returns how far, in world coordinates, the middle of the padded area is above the middle of the view. */
function getPaddingOffset(padding: ViewPadding, zoom: number): number {
  return (padding.bottom - padding.top) / 2 / getWorldSize(zoom);
}

/** Returns the position in the middle of the area inside `padding`. */
export function getPaddedCenter({ center, zoom }: MapCamera, padding: ViewPadding): Position {
  return { lat: getLatitude(projectPosition(center).y - getPaddingOffset(padding, zoom)), lng: center.lng };
}

/** Returns the distance on the screen, in points, between two positions on one side of the antimeridian. */
export function getScreenDistance(from: Position, to: Position, zoom: number): number {
  const start = projectPosition(from);
  const end = projectPosition(to);
  return Math.hypot(end.x - start.x, end.y - start.y) * getWorldSize(zoom);
}

/** Returns the closest camera, within `minZoom` and `maxZoom`, that centres `bounds` inside `padding`. */
export function getCameraForBounds(
  bounds: Bounds,
  size: ViewSize,
  padding: ViewPadding,
  { minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM }: { minZoom?: number; maxZoom?: number } = {},
): MapCamera {
  const east = bounds.east < bounds.west ? bounds.east + 360 : bounds.east;
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southEast = projectPosition({ lat: bounds.south, lng: east });
  const fittedWorldSize = Math.min(
    Math.max(size.width - 2 * padding.horizontal, 1) / (southEast.x - northWest.x),
    Math.max(size.height - padding.top - padding.bottom, 1) / (southEast.y - northWest.y),
  );
  const zoom = clamp(Math.log2(fittedWorldSize / WORLD_SIZE_AT_ZOOM_0), minZoom, maxZoom);
  return {
    center: {
      lat: getLatitude((northWest.y + southEast.y) / 2 + getPaddingOffset(padding, zoom)),
      lng: wrapLongitude((bounds.west + east) / 2),
    },
    zoom,
  };
}
