import type { SiteTile } from '@reefcall/core/map/siteTile';
import {
  getTileContents,
  type LoadedTiles,
  selectTileCells,
  type TileContents,
} from '@reefcall/core/map/tileSelection';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { identity } from 'es-toolkit';
import { useMemo } from 'react';

import { subscribeToSiteTile } from '../api/map';
import { useServices } from '../services/appServices';
import type { Resource } from './query/resource';
import { useLiveSources } from './query/useLiveSources';

export interface SiteTiles extends TileContents {
  /** One for each tile that has a listener. */
  resources: Resource<SiteTile>[];
}

function getCachedTiles(queryClient: QueryClient): LoadedTiles {
  const entries = queryClient.getQueriesData<SiteTile>({ queryKey: ['siteTiles'] });
  return new Map(entries.flatMap(([, tile]) => (tile ? [[tile.cell, tile]] : [])));
}

/** Listens to the sites in `cells`. Cached tiles of other precisions fill in while a tile is unavailable. */
export function useSiteTiles(cells: string[]): SiteTiles {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const resources = useLiveSources<SiteTile, Resource<SiteTile>[]>(
    selectTileCells(cells, getCachedTiles(queryClient)).map((cell) => ({
      queryKey: ['siteTiles', cell],
      subscribe: (observer) => subscribeToSiteTile(firebase, cell, observer),
    })),
    {},
    identity,
  );
  return useMemo(
    () => ({ ...getTileContents(cells, getCachedTiles(queryClient)), resources }),
    [cells, queryClient, resources],
  );
}
