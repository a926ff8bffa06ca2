import type { Feature, FeatureCollection, Point } from 'geojson';

import type { Bounds } from './bounds';
import { toCoordinates } from './coordinates';
import { type Pin, PIN_KINDS, type PinKind } from './pins';
import { getScreenDistance } from './viewport';

/** Flat and numeric, so that the map can aggregate them when it clusters features. */
export interface PinProperties extends Bounds {
  count: number;
  /** 1 when the pin is drawn beside its position, to uncover a pin of another kind. */
  shifted: 0 | 1;
  /** Absent on a cluster. */
  id?: string;
  label?: string;
}

/** Pins that are closer than this, in points, overlap. */
export const PIN_OVERLAP_DISTANCE = 44;

function overlapsPin(pin: Pin, otherPins: Pin[], zoom: number): boolean {
  return otherPins.some((otherPin) => getScreenDistance(pin, otherPin, zoom) < PIN_OVERLAP_DISTANCE);
}

/** Returns the GeoJSON of those `pins` that are of `kind`. */
export function getPinFeatures(
  pins: Pin[],
  kind: PinKind,
  zoom: number,
): FeatureCollection<Point, PinProperties> {
  const lowerPins = pins.filter((pin) => PIN_KINDS.indexOf(pin.kind) < PIN_KINDS.indexOf(kind));
  const toFeature = (pin: Pin): Feature<Point, PinProperties> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(pin) },
    properties: {
      ...pin.bounds,
      count: pin.count,
      shifted: overlapsPin(pin, lowerPins, zoom) ? 1 : 0,
      ...(pin.id !== null && { id: pin.id, label: pin.label }),
    },
  });
  return { type: 'FeatureCollection', features: pins.filter((pin) => pin.kind === kind).map(toFeature) };
}
