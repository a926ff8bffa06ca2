import type { Bounds } from '@reefcall/core/map/bounds';
import { getCoveringCells } from '@reefcall/core/map/cells';
import { type MapContents, selectMapContents } from '@reefcall/core/map/mapContents';
import { getItemEndTime, type MapCategory } from '@reefcall/core/map/mapItem';
import { useMemo } from 'react';

import { combineResources, type Resource } from '../../hooks/query/resource';
import { useBlockedMapItems } from '../../hooks/useBlockedMapItems';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMapTiles } from '../../hooks/useMapTiles';
import { useSession } from '../../hooks/useSession';
import { useMapStore } from '../../stores/mapStore';

interface LiveMapContents {
  /** Keeps its identity during a pan that stays inside the same cells. */
  contents: MapContents;
  /** The combined state of all listeners. `contents` holds whatever is known in the meantime. */
  resource: Resource<unknown>;
}

const NO_CELLS: string[] = [];

/** Listens to the cells that cover `bounds`, and returns what the filters and the user's blocks allow. */
export function useMapContents(bounds: Bounds): LiveMapContents {
  const kinds = useMapStore((state) => state.kinds);
  const eventTypes = useMapStore((state) => state.eventTypes);
  const session = useSession();
  const blockedUserIds = session.blocks.data && session.blockedUserIds;
  const cellsKey = getCoveringCells(bounds).join(',');
  const cells = useMemo(() => cellsKey.split(','), [cellsKey]);

  const tiles = useMapTiles(kinds.length > 0 ? cells : NO_CELLS);
  const currentTime = useCurrentTime(tiles.items.map(getItemEndTime));
  const hasBlockableCluster = tiles.clusters.some(({ topItem }) => topItem.kind !== 'site');
  const blockedItemsResource = useBlockedMapItems(currentTime, hasBlockableCluster);
  const blockedItems = blockedItemsResource.data;

  const contents = useMemo(() => {
    const categories = kinds.flatMap<MapCategory>((kind) => (kind === 'event' ? eventTypes : kind));
    return selectMapContents(tiles, { categories, currentTime, blockedUserIds, blockedItems });
  }, [tiles, kinds, eventTypes, currentTime, blockedUserIds, blockedItems]);

  const resources = hasBlockableCluster ? [...tiles.resources, blockedItemsResource] : tiles.resources;
  return { contents, resource: combineResources<unknown>(resources) };
}
