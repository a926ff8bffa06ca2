import type { Position } from '@reefcall/core/geo/position';
import { type Bounds, containsPosition } from '@reefcall/core/map/bounds';
import { countSites } from '@reefcall/core/map/buildSiteTiles';
import type { MapContents } from '@reefcall/core/map/mapItems';

import { formatCount, joinDetails } from '../../format/text';

/** "101 sites · 1 Beacon · 1 event": the sum of the pins inside `bounds`. */
export function formatAreaSummary(contents: MapContents, bounds: Bounds): string {
  const isInBounds = (position: Position): boolean => containsPosition(bounds, position);
  const counts = {
    site: countSites({
      sites: contents.sites.filter(isInBounds),
      clusters: contents.clusters.filter(isInBounds),
    }),
    Beacon: contents.beacons.filter(isInBounds).length,
    event: contents.events.filter(isInBounds).length,
  };
  return joinDetails(Object.entries(counts).map(([noun, count]) => count > 0 && formatCount(count, noun)));
}
