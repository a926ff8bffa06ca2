import { upperFirst } from 'es-toolkit';

/** A taxon of the iNaturalist taxonomy. */
export interface Taxon {
  taxonId: number;
  taxonName: string;
  commonName: string | null;
}

/** Returns the name that a heading shows. iNaturalist writes some common names in lower case. */
export function getSpeciesName({ commonName, taxonName }: Taxon): string {
  return upperFirst(commonName ?? taxonName);
}
