import type { Feature, FeatureCollection, Point } from 'geojson';

import type { Bounds } from './bounds';
import { toCoordinates } from './coordinates';
import type { Pin } from './pins';

/** The bounds are those of the true positions. They are flat, so that the map can aggregate them. */
export interface PinProperties extends Bounds {
  count: number;
  /** Absent on a cluster. */
  id?: string;
  label?: string;
}

function toFeature(pin: Pin): Feature<Point, PinProperties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(pin) },
    properties: { ...pin.bounds, count: pin.count, ...(pin.id !== null && { id: pin.id, label: pin.label }) },
  };
}

export function getPinFeatures(pins: Pin[]): FeatureCollection<Point, PinProperties> {
  return { type: 'FeatureCollection', features: pins.map(toFeature) };
}
