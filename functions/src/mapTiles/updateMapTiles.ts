import { compact } from 'es-toolkit';

import type { DocumentChange } from '../platform/defineTrigger';
import type { ProjectServices } from '../services';
import { rebuildMapTiles } from './rebuildMapTiles';

/** Rebuilds the tiles at the old and new position of a Beacon or an event. */
export function updateMapTiles(
  services: ProjectServices,
  { before, after }: DocumentChange<{ geohash: string }>,
): Promise<void> {
  return rebuildMapTiles(services, compact([before?.geohash, after?.geohash]));
}
