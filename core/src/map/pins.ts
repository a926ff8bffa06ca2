import { groupBy } from 'es-toolkit';

import { getGeohash, type Position } from '../geo/position';
import { type Cluster, createPointCluster, mergeClusters } from './cluster';

/** In drawing order, from the bottom up. */
export const PIN_KINDS = ['site', 'event', 'beacon'] as const;
export type PinKind = (typeof PIN_KINDS)[number];

/** One site, Beacon or event, or a cluster of one kind. */
export interface Pin extends Cluster {
  kind: PinKind;
  /** The document id. Null on a cluster. */
  id: string | null;
  label: string;
}

export const MAX_PIN_COUNT = 500;
export const LABEL_MIN_ZOOM = 12;
/** Cells of this precision are about 38 m by 19 m. */
const FINEST_MERGE_PRECISION = 8;

export function createPin(kind: PinKind, document: Position & { id: string }, label: string): Pin {
  return { ...createPointCluster(document), kind, id: document.id, label };
}

export function createClusterPin(kind: PinKind, { lat, lng, count, bounds }: Cluster): Pin {
  return { lat, lng, count, bounds, kind, id: null, label: '' };
}

function mergePinsByCell(pins: Pin[], precision: number): Pin[] {
  return PIN_KINDS.flatMap((kind) => {
    const pinsByCell = groupBy(
      pins.filter((pin) => pin.kind === kind),
      (pin) => getGeohash(pin).slice(0, precision),
    );
    return Object.values(pinsByCell).flatMap((cellPins) =>
      cellPins.length === 1 ? cellPins : createClusterPin(kind, mergeClusters(cellPins)),
    );
  });
}

/** Merges neighbours of one kind into clusters until at most `MAX_PIN_COUNT` pins remain. Drops none. */
export function capPins(pins: Pin[]): Pin[] {
  let cappedPins = pins;
  for (let precision = FINEST_MERGE_PRECISION; cappedPins.length > MAX_PIN_COUNT; precision -= 1) {
    cappedPins = mergePinsByCell(cappedPins, precision);
  }
  return cappedPins;
}
