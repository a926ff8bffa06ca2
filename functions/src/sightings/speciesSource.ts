import type { Taxon } from '@reefcall/core/sightings/taxon';

export interface SpeciesSource {
  searchTaxa(searchText: string): Promise<Taxon[]>;
}
