import type { Position } from '@reefcall/core/geo/position';
import { type Bounds, containsPosition } from '@reefcall/core/map/bounds';
import { countSites } from '@reefcall/core/map/buildSiteTiles';
import type { MapContents } from '@reefcall/core/map/mapItems';
import type { PinKind } from '@reefcall/core/map/pins';

export type PinCounts = Record<PinKind, number>;

/** Returns the sum of the pins of each kind inside `bounds`. */
export function countAreaPins(contents: MapContents, bounds: Bounds): PinCounts {
  const isInBounds = (position: Position): boolean => containsPosition(bounds, position);
  return {
    site: countSites({
      sites: contents.sites.filter(isInBounds),
      clusters: contents.clusters.filter(isInBounds),
    }),
    beacon: contents.beacons.filter(isInBounds).length,
    event: contents.events.filter(isInBounds).length,
  };
}
