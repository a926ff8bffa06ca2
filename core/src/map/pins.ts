import type { Position } from '../geo/position';
import { type Cluster, createPointCluster } from './cluster';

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
/** In points. */
export const PIN_DIAMETER = 32;

export function createPin(kind: PinKind, document: Position & { id: string }, label: string): Pin {
  return { ...createPointCluster(document), kind, id: document.id, label };
}

export function createClusterPin(kind: PinKind, { lat, lng, count, bounds }: Cluster): Pin {
  return { lat, lng, count, bounds, kind, id: null, label: '' };
}
