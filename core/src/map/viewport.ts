import { clamp } from 'es-toolkit';

import type { Position } from '../geo/position';
import { type Bounds, getLongitudeRange } from './bounds';
import { getWorldSize, offsetPosition, projectPosition, unprojectPoint } from './projection';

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

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 17;

export function getViewportBounds({ center, zoom }: MapCamera, size: ViewSize): Bounds {
  return {
    ...getLongitudeRange(center.lng, (size.width / 2 / getWorldSize(zoom)) * 360),
    south: offsetPosition(center, { x: 0, y: size.height / 2 }, zoom).lat,
    north: offsetPosition(center, { x: 0, y: -size.height / 2 }, zoom).lat,
  };
}

/** Returns the position in the middle of the area inside `padding`. */
export function getPaddedCenter({ center, zoom }: MapCamera, padding: ViewPadding): Position {
  return offsetPosition(center, { x: 0, y: (padding.top - padding.bottom) / 2 }, zoom);
}

/** Returns the closest camera, within `minZoom` and `maxZoom`, that centres `bounds` inside `padding`. */
export function getCameraForBounds(
  bounds: Bounds,
  size: ViewSize,
  padding: ViewPadding,
  { minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM }: { minZoom?: number; maxZoom?: number } = {},
): MapCamera {
  const east = bounds.east < bounds.west ? bounds.east + 360 : bounds.east;
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west }, 0);
  const southEast = projectPosition({ lat: bounds.south, lng: east }, 0);
  const middle = unprojectPoint(
    { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 },
    0,
  );
  const scale = Math.min(
    Math.max(size.width - 2 * padding.horizontal, 1) / (southEast.x - northWest.x),
    Math.max(size.height - padding.top - padding.bottom, 1) / (southEast.y - northWest.y),
  );
  const zoom = clamp(Math.log2(scale), minZoom, maxZoom);
  return { center: offsetPosition(middle, { x: 0, y: (padding.bottom - padding.top) / 2 }, zoom), zoom };
}
