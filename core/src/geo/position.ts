import { round } from 'es-toolkit';
import { distanceBetween, geohashForLocation } from 'geofire-common';

export interface Position {
  lat: number;
  lng: number;
}

export interface SearchArea {
  center: Position;
  radiusKm: number;
}

/** About 2 km of latitude. */
const PRIVACY_GRID_DEGREES = 0.02;

/** Returns the haversine distance. */
export function getDistanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Returns the 10-character geohash that documents store. */
export function getGeohash({ lat, lng }: Position): string {
  return geohashForLocation([lat, lng]);
}

function roundToGrid(degrees: number): number {
  return round(Math.round(degrees / PRIVACY_GRID_DEGREES) * PRIVACY_GRID_DEGREES, 2);
}

/** Rounds a device position to the privacy grid. Only this form is stored or published. */
export function getApproximatePosition({ lat, lng }: Position): Position {
  return { lat: roundToGrid(lat), lng: roundToGrid(lng) };
}
