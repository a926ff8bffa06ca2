import type { MapTile, TileContents } from '@reefcall/core/map/mapTile';
import { getTileContents, type LoadedTiles, selectTileCells } from '@reefcall/core/map/tileSelection';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { identity } from 'es-toolkit';
import { useMemo } from 'react';

import { subscribeToMapTile } from '../api/map';
import { useServices } from '../services/appServices';
import type { Resource } from './query/resource';
import { useLiveSources } from './query/useLiveSources';

export interface LiveTiles extends TileContents {
  /** One for each tile that has a listener. */
  resources: Resource<MapTile>[];
}

function getCachedTiles(queryClient: QueryClient): LoadedTiles {
  const entries = queryClient.getQueriesData<MapTile>({ queryKey: ['mapTiles'] });
  return new Map(entries.flatMap(([, tile]) => (tile ? [[tile.cell, tile]] : [])));
}

/** Listens to the contents of `cells`. Cached tiles of other precisions fill in while a tile is unavailable. */
export function useMapTiles(cells: string[]): LiveTiles {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const resources = useLiveSources<MapTile, Resource<MapTile>[]>(
    selectTileCells(cells, getCachedTiles(queryClient)).map((cell) => ({
      queryKey: ['mapTiles', cell],
      subscribe: (observer) => subscribeToMapTile(firebase, cell, observer),
    })),
    {},
    identity,
  );
  return useMemo(
    () => ({ ...getTileContents(cells, getCachedTiles(queryClient)), resources }),
    [cells, queryClient, resources],
  );
}
