import type { Taxon } from '@reefcall/core/sightings/taxon';
import { matchesSearchText } from '@reefcall/core/text/searchTerms';
import type { SpeciesSource } from '@reefcall/functions/sightings/speciesSource';

const TAXA: Taxon[] = [{ taxonId: 47459, taxonName: 'Octopus', commonName: 'octopuses' }];

export function createFakeSpeciesSource(): SpeciesSource {
  return {
    searchTaxa: async (searchText) =>
      TAXA.filter((taxon) => matchesSearchText(`${taxon.taxonName} ${taxon.commonName ?? ''}`, searchText)),
  };
}
