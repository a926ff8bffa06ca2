import type { SampleSpeciesName } from '../fakes/sampleTaxa';
import type { SceneSubject, WaterName } from './images/drawUnderwaterScene';
import type { SeedUserId } from './seedUsers';

export const SPECIES_SUBJECTS = {
  'Day Octopus': { icon: 'octopus' },
  'Common Octopus': { icon: 'octopus', hueRotation: 320 },
  'Green Sea Turtle': { icon: 'turtle' },
  'Hawksbill Sea Turtle': { icon: 'turtle', hueRotation: 300 },
  'Grey Reef Shark': { icon: 'shark' },
  'Oceanic Whitetip Shark': { icon: 'shark' },
  'Spinner Dolphin': { icon: 'dolphin' },
  'Minke Whale': { icon: 'whale' },
  'Emperor Angelfish': { icon: 'tropical-fish' },
  'Sea Goldie': { icon: 'fish', hueRotation: 180 },
  'Humphead Wrasse': { icon: 'fish', hueRotation: 315 },
  Porcupinefish: { icon: 'blowfish' },
  'Bigfin Reef Squid': { icon: 'squid' },
  'Giant Triton': { icon: 'spiral-shell' },
  'Crown Jellyfish': { icon: 'jellyfish', hueRotation: 60 },
  'Cleaner Shrimp': { icon: 'shrimp' },
  'Red Reef Lobster': { icon: 'lobster' },
  'Seven-eleven Crab': { icon: 'crab' },
  'Net Fire Coral': { icon: 'coral', hueRotation: 15 },
} satisfies Partial<Record<SampleSpeciesName, SceneSubject>>;

export type SampleSighting = [
  species: keyof typeof SPECIES_SUBJECTS,
  siteName: string | null,
  ageDays: number,
  depthM: number | null,
  water: WaterName,
  note?: string,
];

export const SAMPLE_SIGHTINGS: Partial<Record<SeedUserId, SampleSighting[]>> = {
  sofia: [
    ['Day Octopus', 'Jackson Reef', 0.1, 12, 'lagoon', 'Changed colour three times while we watched.'],
    ['Green Sea Turtle', 'Jackson Reef', 1.2, 8, 'ocean', 'Grazing, and not at all bothered by us.'],
    ['Porcupinefish', 'Temple', 2.1, 14, 'emerald'],
    ['Bigfin Reef Squid', 'Lighthouse', 4, 5, 'night', 'Five in a line at the edge of the torch beam.'],
    ['Grey Reef Shark', 'Shark and Yolanda Reef', 6, 27, 'deep'],
    ['Sea Goldie', 'Ras Umm Sid', 8, 9, 'dusk', 'Clouds of them around the sea fans.'],
    ['Day Octopus', 'Lighthouse', 11, 7, 'dusk'],
    ['Cleaner Shrimp', 'Near Garden', 13, 11, 'lagoon', 'Cleaned my fingernails.'],
    ['Emperor Angelfish', 'Thomas Reef', 17, 18, 'night'],
    ['Green Sea Turtle', null, 21, 6, 'dusk'],
    ['Seven-eleven Crab', 'Sharks Bay', 26, 4, 'night'],
    ['Day Octopus', 'Eel Garden', 33, 10, 'emerald'],
    ['Crown Jellyfish', 'Dahab Blue Hole', 40, 5, 'lagoon', 'Drifted past on the safety stop.'],
    ['Spinner Dolphin', null, 48, null, 'deep'],
    ['Net Fire Coral', 'Gordon Reef', 55, 3, 'ocean'],
    ['Porcupinefish', 'Ras Katy', 63, 12, 'ocean'],
    ['Green Sea Turtle', 'Far Garden', 80, 13, 'deep'],
    ['Giant Triton', 'The Canyon', 96, 16, 'emerald'],
    ['Day Octopus', 'Temple', 120, 15, 'deep'],
    ['Common Octopus', 'Cirkewwa', 190, 17, 'ocean'],
  ],
  jonas: [
    ['Grey Reef Shark', 'Jackson Reef', 0.3, 29, 'ocean', 'Two off the north wall, early.'],
    ['Humphead Wrasse', 'SS Thistlegorm', 3, 22, 'deep'],
    ['Red Reef Lobster', 'SS Dunraven', 9, 24, 'night'],
  ],
  amira: [
    ['Spinner Dolphin', 'Woodhouse Reef', 0.2, 6, 'dusk', 'A pod of twenty. We heard them first.'],
    ['Hawksbill Sea Turtle', 'Jackson Reef', 5, 15, 'deep'],
  ],
  kenji: [
    ['Crown Jellyfish', 'Ras Nasrani', 1, 4, 'emerald'],
    ['Cleaner Shrimp', 'USAT Liberty', 15, 19, 'ocean'],
  ],
  omar: [['Oceanic Whitetip Shark', 'Elphinstone Reef', 2.5, 8, 'deep', 'With its escort of pilot fish.']],
  lena: [['Sea Goldie', 'Gordon Reef', 1.6, 10, 'lagoon']],
  maya: [['Emperor Angelfish', 'Blue Corner', 7, 20, 'dusk']],
  tom: [['Minke Whale', 'Cod Hole', 180, 5, 'deep']],
};
