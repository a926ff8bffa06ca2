import { AppError } from '@reefcall/core/errors';
import type { Taxon } from '@reefcall/core/sightings/taxon';
import { SECOND_MS } from '@reefcall/core/time/durations';
import { z } from 'zod';

import type { SpeciesSource } from './speciesSource';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const RESULTS_PER_PAGE = 10;
const USER_AGENT = 'Reefcall/1.0 (species search for divers)';

const taxaResponseSchema = z.object({
  results: z.array(z.object({ id: z.int(), name: z.string(), preferred_common_name: z.string().nullish() })),
});

export function createINaturalistSpeciesSource(
  origin: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SpeciesSource {
  async function fetchTaxa(searchText: string): Promise<Taxon[]> {
    const parameters = new URLSearchParams({ q: searchText, per_page: String(RESULTS_PER_PAGE) });
    const response = await fetch(`${origin}/v1/taxa?${parameters.toString()}`, {
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`status=${response.status}`);

    return taxaResponseSchema.parse(await response.json()).results.map((result) => ({
      taxonId: result.id,
      taxonName: result.name,
      commonName: result.preferred_common_name || null,
    }));
  }

  return {
    searchTaxa: (searchText) =>
      fetchTaxa(searchText).catch((error: unknown) => {
        throw new AppError('species_unavailable', `GET /v1/taxa failed with ${String(error)}`);
      }),
  };
}
