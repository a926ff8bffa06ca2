import type { EventType } from '@reefcall/core/events/event';

import { GROUP_IDS } from './sampleGroups';
import type { SeedUserId } from './seedUsers';

export interface SampleEvent {
  organiserId: SeedUserId;
  type: EventType;
  title: string;
  description: string;
  /** The name of a seeded site, or a venue. */
  location: string | [name: string, lat: number, lng: number];
  /** The first day counts from today, and the times are local. */
  schedule: [dayOffset: number, startTime: string, endTime: string, dayCount?: number];
  occurrenceCount?: number;
  itinerary?: [title: string, notes: string][];
  capacity?: number;
  groupId?: string;
  attendeeCount: number;
  /** The test logins among the attendees of the first date. */
  loginIds?: SeedUserId[];
  state?: 'boosted' | 'cancelled';
}

/** Invented events. */
export const SAMPLE_EVENTS = {
  poolNight: {
    organiserId: 'jonas',
    type: 'club_night',
    title: 'Pool skills and pizza',
    description:
      'An hour of buoyancy and mask drills in the hotel pool, then pizza. Tanks and weights are provided.',
    location: ['Naama Bay', 27.915, 34.327],
    schedule: [2, '19:00', '21:30'],
    occurrenceCount: 6,
    groupId: GROUP_IDS.sinaiShoreDivers,
    attendeeCount: 14,
    loginIds: ['sofia', 'jonas'],
  },
  wreckWeekend: {
    organiserId: 'jonas',
    type: 'wreck_dive',
    title: 'Northern wrecks weekend',
    description: 'Two nights aboard and eight dives. You need 30 logged dives and a deep certification.',
    location: 'SS Thistlegorm',
    schedule: [3, '07:00', '16:00', 3],
    capacity: 12,
    itinerary: [
      ['Check dive and the Dunraven', 'Meet at the marina at 06:30'],
      ['Thistlegorm, day and night', 'Bring a torch and a backup'],
      ['Ras Mohammed', 'Back in port by 16:00'],
    ],
    groupId: GROUP_IDS.northernWrecks,
    attendeeCount: 8,
    loginIds: ['jonas'],
    state: 'boosted',
  },
  nitroxCourse: {
    organiserId: 'omar',
    type: 'course',
    title: 'Nitrox in a day',
    description: 'Theory over breakfast, then analyse your own tanks and make two dives on 32%.',
    location: 'Lighthouse',
    schedule: [4, '09:00', '16:00'],
    capacity: 6,
    attendeeCount: 6,
  },
  photoNight: {
    organiserId: 'sofia',
    type: 'social',
    title: 'Underwater photo night',
    description: 'Bring your five best pictures and your one worst. We have a projector and mint tea.',
    location: ['Old Market', 27.866, 34.295],
    schedule: [5, '20:00', '22:30'],
    groupId: GROUP_IDS.redSeaPhotographers,
    attendeeCount: 21,
    loginIds: ['sofia', 'maya'],
  },
  rescueCourse: {
    organiserId: 'yasmin',
    type: 'course',
    title: 'Rescue Diver course',
    description:
      'Four days of tows, lifts and search patterns. Volunteer casualties are welcome on the last day.',
    location: 'Sharks Bay',
    schedule: [-1, '08:30', '16:00', 4],
    capacity: 6,
    attendeeCount: 4,
  },
  tiranBoat: {
    organiserId: 'amira',
    type: 'trip',
    title: 'Tiran day boat',
    description:
      'Jackson, Woodhouse and Gordon, with lunch on board. It runs only if the wind stays under 20 knots.',
    location: 'Jackson Reef',
    schedule: [6, '08:00', '16:30'],
    capacity: 16,
    groupId: GROUP_IDS.tiranWeekend,
    attendeeCount: 9,
    loginIds: ['sofia'],
    state: 'cancelled',
  },
  canyonDawn: {
    organiserId: 'jonas',
    type: 'trip',
    title: 'Dawn dive at the Canyon',
    description: 'In the water before the day trucks arrive, and breakfast on the beach afterwards.',
    location: 'The Canyon',
    schedule: [9, '06:00', '10:00'],
    capacity: 8,
    groupId: GROUP_IDS.sinaiShoreDivers,
    attendeeCount: 7,
  },
  reefCleanUp: {
    organiserId: 'jonas',
    type: 'social',
    title: 'Reef clean-up and barbecue',
    description: 'Mesh bags and cutters are provided. Snorkellers and shore helpers are just as useful.',
    location: 'Eel Garden',
    schedule: [-9, '09:00', '15:00'],
    attendeeCount: 18,
    loginIds: ['sofia', 'jonas', 'maya'],
  },
  londonPool: {
    organiserId: 'maya',
    type: 'club_night',
    title: 'South London pool session',
    description: 'Try new kit or refresh your skills before a holiday. The pub is across the road.',
    location: ['Camberwell baths', 51.473, -0.09],
    schedule: [6, '19:30', '21:00'],
    occurrenceCount: 12,
    capacity: 20,
    attendeeCount: 11,
    loginIds: ['maya'],
  },
  libertyNight: {
    organiserId: 'wayan',
    type: 'wreck_dive',
    title: 'Liberty by night',
    description: 'A slow shore dive to watch the bumphead parrotfish settle in the hold.',
    location: 'USAT Liberty',
    schedule: [8, '18:30', '20:30'],
    capacity: 6,
    attendeeCount: 3,
  },
  fijiSharks: {
    organiserId: 'zanele',
    type: 'trip',
    title: 'Beqa Lagoon shark morning',
    description: 'Two dives from the early boat. Wear a full wetsuit and dark gloves.',
    location: ['Pacific Harbour marina', -18.257, 178.066],
    schedule: [12, '08:00', '13:00'],
    capacity: 10,
    attendeeCount: 5,
  },
  maltaWrecks: {
    organiserId: 'marco',
    type: 'wreck_dive',
    title: 'Um El Faroud, bow to stern',
    description: 'Two long dives from Wied iż-Żurrieq, one on each half. Twinsets or sidemount preferred.',
    location: 'Um El Faroud',
    schedule: [16, '08:30', '15:00'],
    capacity: 8,
    groupId: GROUP_IDS.maltaWreckClub,
    attendeeCount: 6,
  },
  drysuitCourse: {
    organiserId: 'freya',
    type: 'course',
    title: 'Drysuit course for warm-water divers, with a final dive between two continents',
    description: 'A pool day in Reykjavík, then two dives in the fissure. Suits and undersuits are included.',
    location: 'Silfra',
    schedule: [27, '09:00', '15:00', 2],
    capacity: 4,
    attendeeCount: 0,
  },
  rajaAmpat: {
    organiserId: 'kenji',
    type: 'trip',
    title: 'Raja Ampat liveaboard',
    description: 'We have chartered the whole boat out of Sorong. Expect current, and bring a reef hook.',
    location: 'Cape Kri',
    schedule: [45, '10:00', '12:00', 5],
    capacity: 14,
    itinerary: [
      ['Board in Sorong', 'Check dive on the way north'],
      ['Dampier Strait', 'Cape Kri on the rising tide'],
      ['Manta Sandy and Arborek', 'Night dive under the jetty'],
      ['Piaynemo', 'Last dive before noon, then the viewpoint'],
      ['Back to Sorong', 'Book flights for after 15:00'],
    ],
    groupId: GROUP_IDS.rajaAmpatExpedition,
    attendeeCount: 9,
    state: 'boosted',
  },
} satisfies Record<string, SampleEvent>;
