import { normalizeSpeciesSearch, type SearchSpeciesInput } from '@reefcall/core/sightings/contracts';
import type { Taxon } from '@reefcall/core/sightings/taxon';
import { DAY_MS } from '@reefcall/core/time/durations';
import type { UserAccount } from '@reefcall/core/users/user';

import { getTypedCollection } from '../platform/collections';
import { createDocumentId } from '../platform/documents';
import { prepareWindow, writeWindow } from '../platform/rateLimit';
import type { ServerServices } from '../services';
import { consumeDailyQuota } from './dailyQuota';

export const SPECIES_CACHE_TTL_MS = 30 * DAY_MS;

/** `speciesCache/{hash of the search text}`. It names no user. A TTL policy deletes it. */
interface CachedSearch {
  taxa: Taxon[];
  expiresAt: number;
}

/** Counts one request against three limits. A request that one of them refuses counts against none. */
function consumeSourceLimits(services: ServerServices, userId: string): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const windows = [
      await prepareWindow(services, transaction, { limitName: 'speciesSearches', userId }),
      await prepareWindow(services, transaction, { limitName: 'speciesSource', userId: null }),
    ];
    await consumeDailyQuota(services, transaction);
    windows.forEach((window) => writeWindow(services, transaction, window));
  });
}

/** Returns the taxa that match `input.searchText`. Only a cache miss counts against the rate limits. */
export async function searchSpecies(
  services: ServerServices,
  user: Pick<UserAccount, 'id'>,
  input: SearchSpeciesInput,
): Promise<Taxon[]> {
  const searchText = normalizeSpeciesSearch(input.searchText);
  const cache = getTypedCollection<CachedSearch>(services.firestore, 'speciesCache');
  const reference = cache.doc(createDocumentId(searchText));
  const cachedSearch = (await reference.get()).data();
  if (cachedSearch && cachedSearch.expiresAt > services.getCurrentTime()) return cachedSearch.taxa;

  await consumeSourceLimits(services, user.id);
  const taxa = await services.speciesSource.searchTaxa(searchText);
  await reference.set({ taxa, expiresAt: services.getCurrentTime() + SPECIES_CACHE_TTL_MS });
  return taxa;
}
