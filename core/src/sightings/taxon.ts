/** A taxon of the iNaturalist taxonomy. */
export interface Taxon {
  taxonId: number;
  taxonName: string;
  commonName: string | null;
}
