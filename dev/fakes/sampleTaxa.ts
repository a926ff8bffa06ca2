import type { Taxon } from '@reefcall/core/sightings/taxon';

/** A model-compiled list of common and scientific names. */
const TAXON_NAMES = {
  'Day Octopus': 'Octopus cyanea',
  'Common Octopus': 'Octopus vulgaris',
  'Coconut Octopus': 'Amphioctopus marginatus',
  'Green Sea Turtle': 'Chelonia mydas',
  'Hawksbill Sea Turtle': 'Eretmochelys imbricata',
  'Grey Reef Shark': 'Carcharhinus amblyrhynchos',
  'Oceanic Whitetip Shark': 'Carcharhinus longimanus',
  'Whale Shark': 'Rhincodon typus',
  'Reef Manta Ray': 'Mobula alfredi',
  'Spinner Dolphin': 'Stenella longirostris',
  'Minke Whale': 'Balaenoptera acutorostrata',
  Dugong: 'Dugong dugon',
  'Giant Moray': 'Gymnothorax javanicus',
  'Emperor Angelfish': 'Pomacanthus imperator',
  'Masked Butterflyfish': 'Chaetodon semilarvatus',
  'Sea Goldie': 'Pseudanthias squamipinnis',
  'Humphead Wrasse': 'Cheilinus undulatus',
  'Red Sea Clownfish': 'Amphiprion bicinctus',
  'Common Lionfish': 'Pterois miles',
  Porcupinefish: 'Diodon hystrix',
  'Bigfin Reef Squid': 'Sepioteuthis lessoniana',
  'Spanish Dancer': 'Hexabranchus sanguineus',
  'Giant Triton': 'Charonia tritonis',
  'Crown Jellyfish': 'Cephea cephea',
  'Cleaner Shrimp': 'Lysmata amboinensis',
  'Red Reef Lobster': 'Enoplometopus occidentalis',
  'Seven-eleven Crab': 'Carpilius maculatus',
  'Net Fire Coral': 'Millepora dichotoma',
};

export type SampleSpeciesName = keyof typeof TAXON_NAMES;

/** These ids are not iNaturalist's. They start far above its range, so none names a real taxon. */
const FIRST_FAKE_TAXON_ID = 900_000_001;

export const SAMPLE_SPECIES_NAMES = Object.keys(TAXON_NAMES) as SampleSpeciesName[];

export function getSampleTaxon(commonName: SampleSpeciesName): Taxon {
  const taxonId = FIRST_FAKE_TAXON_ID + SAMPLE_SPECIES_NAMES.indexOf(commonName);
  return { taxonId, taxonName: TAXON_NAMES[commonName], commonName };
}
