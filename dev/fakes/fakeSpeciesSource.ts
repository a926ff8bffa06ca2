import { matchesSearchText } from '@reefcall/core/text/searchTerms';
import type { SpeciesSource } from '@reefcall/functions/sightings/speciesSource';

import { getSampleTaxon, SAMPLE_SPECIES_NAMES } from './sampleTaxa';

export function createFakeSpeciesSource(): SpeciesSource {
  const taxa = SAMPLE_SPECIES_NAMES.map(getSampleTaxon);
  return {
    searchTaxa: async (searchText) =>
      taxa.filter((taxon) => matchesSearchText(`${taxon.taxonName} ${taxon.commonName ?? ''}`, searchText)),
  };
}
