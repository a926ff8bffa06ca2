import { normalizeSpeciesSearch, type SearchSpeciesInput } from '@reefcall/core/sightings/contracts';
import type { Taxon } from '@reefcall/core/sightings/taxon';
import { DAY_MS } from '@reefcall/core/time/durations';
import type { UserAccount } from '@reefcall/core/users/user';

import { getTypedCollection } from '../platform/collections';
import { createDocumentId } from '../platform/documents';
import { consumeRateLimit } from '../platform/rateLimit';
import type { ServerServices } from '../services';
import { consumeDailyQuota } from './dailyQuota';

export const SPECIES_CACHE_TTL_MS = 30 * DAY_MS;

/** `speciesCache/{hash of the search text}`. It names no user. A TTL policy deletes it. */
interface CachedSearch {
  taxa: Taxon[];
  expiresAt: number;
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

  // In this order, a request that one limit refuses uses none of the wider limits.
  await consumeRateLimit(services, { limitName: 'speciesSearches', userId: user.id });
  await consumeRateLimit(services, { limitName: 'speciesSource', userId: null });
  await consumeDailyQuota(services);

  const taxa = await services.speciesSource.searchTaxa(searchText);
  await reference.set({ taxa, expiresAt: services.getCurrentTime() + SPECIES_CACHE_TTL_MS });
  return taxa;
}
