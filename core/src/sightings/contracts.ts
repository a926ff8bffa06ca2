import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { TEXT_LIMITS, type Range } from '../limits';
import { createTextSchema } from '../schemas';
import type { Taxon } from './taxon';

export const SPECIES_SEARCH_LENGTH: Range = { min: 2, max: TEXT_LIMITS.speciesName.max };

const searchSpeciesInputSchema = z.strictObject({ searchText: createTextSchema(SPECIES_SEARCH_LENGTH) });

export type SearchSpeciesInput = z.infer<typeof searchSpeciesInputSchema>;

export const searchSpeciesContract: CallableContract<SearchSpeciesInput, Taxon[]> = {
  name: 'searchSpecies',
  inputSchema: searchSpeciesInputSchema,
};

/** Returns the form of `searchText` that is cached and sent. It keeps accents and punctuation. */
export function normalizeSpeciesSearch(searchText: string): string {
  return searchText.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}
