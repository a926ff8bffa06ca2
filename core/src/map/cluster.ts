import { clamp, sumBy } from 'es-toolkit';

import type { Position } from '../geo/position';
import { type Bounds, getPointBounds, mergeBounds } from './bounds';

/** One or more points. The position is their centroid. */
export interface Cluster extends Position {
  count: number;
  bounds: Bounds;
}

export function createPointCluster({ lat, lng }: Position): Cluster {
  return { lat, lng, count: 1, bounds: getPointBounds({ lat, lng }) };
}

/** Merges `clusters`, which must be on one side of the antimeridian. */
export function mergeClusters(clusters: Cluster[]): Cluster {
  const count = sumBy(clusters, (cluster) => cluster.count);
  const bounds = mergeBounds(clusters.map((cluster) => cluster.bounds));
  const lat = sumBy(clusters, (cluster) => cluster.lat * cluster.count) / count;
  const lng = sumBy(clusters, (cluster) => cluster.lng * cluster.count) / count;
  // Rounding error must not move the centroid of points on a cell's edge into the next cell.
  return {
    lat: clamp(lat, bounds.south, bounds.north),
    lng: clamp(lng, bounds.west, bounds.east),
    count,
    bounds,
  };
}
