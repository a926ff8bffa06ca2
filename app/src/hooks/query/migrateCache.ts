import type { Cluster } from '@reefcall/core/map/cluster';
import { getGeohash } from '@reefcall/core/geo/position';
import { getLeafCell } from '@reefcall/core/map/cells';
import { createMapItems, getItemKey, type MapItem } from '@reefcall/core/map/mapItem';
import { createEmptyTile, type MapTile } from '@reefcall/core/map/mapTile';
import type { SiteSummary } from '@reefcall/core/sites/site';
import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { partition, uniqBy } from 'es-toolkit';

import type { PersistedQuery } from './cacheSerialization';

/** Increment when a cached type changes incompatibly, and convert the previous version in `migrateCache`. */
export const CACHE_FORMAT_VERSION = '2';

interface Version1Tile {
  cell: string;
  sites: SiteSummary[];
  clusters: (Cluster & { cell: string; topSite: SiteSummary })[];
}

function createSiteItem(site: SiteSummary): MapItem {
  return { kind: 'site', cell: getLeafCell(getGeohash(site)), document: site };
}

/** Version 1 keeps the map's Beacons and events in lists with the key `[collectionName, 'list', 'map', range]`. */
function collectActivityItems(queries: PersistedQuery[]): MapItem[] {
  const items = queries
    .filter(({ queryKey }) => queryKey[1] === 'list' && queryKey[2] === 'map')
    .flatMap(({ queryKey, state }) => createMapItems({ [queryKey[0] as string]: state.data }));
  return uniqBy(items, getItemKey);
}

function convertTileQuery(query: PersistedQuery, activityItems: MapItem[]): PersistedQuery {
  const { cell, sites, clusters } = query.state.data as Version1Tile;
  const data: MapTile = {
    ...createEmptyTile(cell),
    items: [...sites.map(createSiteItem), ...activityItems.filter((item) => item.cell.startsWith(cell))],
    clusters: clusters.map(({ topSite, ...cluster }) => ({
      ...cluster,
      topItem: createSiteItem(topSite),
      endTime: null,
    })),
  };
  const queryKey = ['mapTiles', cell];
  return { ...query, queryKey, queryHash: hashKey(queryKey), state: { ...query.state, data } };
}

/** Converts a saved cache of version 1, so that the map still opens offline after the app is updated. */
export function migrateCache(client: PersistedClient): PersistedClient {
  if (client.buster !== '1') return client;

  const [tileQueries, otherQueries] = partition(
    client.clientState.queries,
    ({ queryKey }) => queryKey[0] === 'siteTiles',
  );
  const activityItems = collectActivityItems(otherQueries);
  const queries = [...otherQueries, ...tileQueries.map((query) => convertTileQuery(query, activityItems))];
  return { ...client, buster: CACHE_FORMAT_VERSION, clientState: { ...client.clientState, queries } };
}
