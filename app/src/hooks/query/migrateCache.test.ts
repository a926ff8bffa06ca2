import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { CACHE_FORMAT_VERSION, migrateCache } from './migrateCache';

const SITE = { id: 'site', name: 'Cirkewwa', lat: 35.99, lng: 14.33 };
const BEACON = { id: 'beacon', lat: 35.99, lng: 14.33, geohash: 'sq6jhz0000' };

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function restoreVersion1Cache(...entries) {
  const savedClient = createClient();
  entries.forEach(([queryKey, data]) => savedClient.setQueryData(queryKey, data));
  const savedCache = { buster: '1', timestamp: Date.now(), clientState: dehydrate(savedClient) };

  const queryClient = createClient();
  const persister = { restoreClient: () => migrateCache(savedCache) };
  await persistQueryClientRestore({ queryClient, persister, buster: CACHE_FORMAT_VERSION });
  return queryClient;
}

it('converts the sites and clusters of a tile', async () => {
  const tile = { cell: 's', sites: [SITE], clusters: [{ cell: 'sq', count: 40, topSite: SITE }] };

  const queryClient = await restoreVersion1Cache([['siteTiles', 's'], tile]);

  const expectedItem = { kind: 'site', cell: expect.stringMatching(/^sq6/), document: SITE };
  expect(queryClient.getQueryData(['mapTiles', 's'])).toMatchObject({
    items: [expectedItem],
    clusters: [{ cell: 'sq', count: 40, topItem: expectedItem, endTime: null }],
  });
});

it('puts a Beacon of overlapping ranges in its tile once', async () => {
  const queryClient = await restoreVersion1Cache(
    [['siteTiles', 's'], { cell: 's', sites: [], clusters: [] }],
    [['beacons', 'list', 'map', { start: '' }], [BEACON]],
    [['beacons', 'list', 'map', { start: 'sq' }], [BEACON]],
  );

  expect(queryClient.getQueryData(['mapTiles', 's']).items).toMatchObject([
    { kind: 'beacon', document: BEACON },
  ]);
});

it('keeps every other query', async () => {
  const queryClient = await restoreVersion1Cache([['sites', 'document', 'site'], SITE]);

  expect(queryClient.getQueryData(['sites', 'document', 'site'])).toEqual(SITE);
});
