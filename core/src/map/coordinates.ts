import type { Position } from '../geo/position';
import { wrapLongitude } from './bounds';

/** Returns `position` in GeoJSON order. */
export function toCoordinates({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

/** Converts GeoJSON coordinates from a map view, whose longitude can be on a repeated copy of the world. */
export function toPosition(coordinates: number[]): Position {
  const [lng, lat] = coordinates as [number, number];
  return { lat, lng: wrapLongitude(lng) };
}
