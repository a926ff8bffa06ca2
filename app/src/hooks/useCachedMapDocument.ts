import { isItemBlocked, type MapItem } from '@reefcall/core/map/mapItem';
import { getKnownItems, type MapTile } from '@reefcall/core/map/mapTile';
import type { PinKind } from '@reefcall/core/map/pins';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useSession } from './useSession';

type MapDocuments = { [Item in MapItem as Item['kind']]: Item['document'] };

function findNewestItem(queryClient: QueryClient, kind: PinKind, id: string): MapItem | undefined {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ['mapTiles'] });
  return orderBy(queries, [({ state }) => state.dataUpdatedAt], ['desc'])
    .flatMap(({ state }) => (state.data ? getKnownItems(state.data as MapTile) : []))
    .find((item) => item.kind === kind && item.document.id === id);
}

/** Returns what the map's cached tiles hold of a document, so that its screen renders before it loads. */
export function useCachedMapDocument<Kind extends PinKind>(
  kind: Kind,
  id: string,
): MapDocuments[Kind] | undefined {
  const queryClient = useQueryClient();
  const { blocks, blockedUserIds } = useSession();
  const item = useMemo(() => findNewestItem(queryClient, kind, id), [queryClient, kind, id]);
  const isVisible = item !== undefined && !isItemBlocked(item, blocks.data && blockedUserIds);
  return isVisible ? (item.document as MapDocuments[Kind]) : undefined;
}
