import type { CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { createActiveItems, getChangedCells, type MapItem } from '@reefcall/core/map/mapItem';
import { compact } from 'es-toolkit';

import type { DocumentChange } from '../platform/defineTrigger';
import type { ProjectServices } from '../services';
import { rebuildMapTiles } from './rebuildMapTiles';

/** Rebuilds the tiles at the old and new position of a Beacon or an event, if the change shows on the map. */
export function updateMapTiles<Name extends 'beacons' | 'events'>(
  services: ProjectServices,
  collectionName: Name,
  { before, after }: DocumentChange<CollectionTypes[Name]>,
): Promise<void> {
  const createItems = (document: CollectionTypes[Name] | null): MapItem[] =>
    createActiveItems({ [collectionName]: compact([document]) }, services.getCurrentTime());
  return rebuildMapTiles(services, getChangedCells(createItems(before), createItems(after)));
}
