import type { GroupFields } from '@reefcall/core/groups/groupSchemas';
import { type MemberRole } from '@reefcall/core/groups/membership';

import { SEED_USER_IDS, type SeedUserId } from './seedUsers';

export const GROUP_IDS = {
  sinaiShoreDivers: 'sinai-shore-divers',
  northernWrecks: 'northern-wrecks',
  redSeaPhotographers: 'red-sea-photographers',
  rajaAmpatExpedition: 'raja-ampat-expedition',
  maltaWreckClub: 'malta-wreck-club',
  tiranWeekend: 'tiran-weekend',
  scapaFlowExpedition: 'scapa-flow-expedition',
} as const;

type SampleMessage = [ageMinutes: number, userId: SeedUserId, text: string];

interface SampleGroup extends GroupFields {
  id: string;
  /** In the order of joining. The first is the organiser. */
  memberIds: [SeedUserId, ...SeedUserId[]];
  roles: Partial<Record<SeedUserId, MemberRole[]>>;
  messages: SampleMessage[];
}

/** Invented groups. */
export const SAMPLE_GROUPS: SampleGroup[] = [
  {
    id: GROUP_IDS.sinaiShoreDivers,
    name: 'Sinai Shore Divers',
    kind: 'club',
    description:
      'Shore dives every Friday, a night dive once a month and a lift from town for anyone who needs one.',
    homeArea: { name: 'Dahab, Egypt', lat: 28.5, lng: 34.51 },
    memberIds: ['jonas', ...SEED_USER_IDS.filter((userId) => userId !== 'jonas')],
    roles: {
      jonas: ['guide'],
      amira: ['driver'],
      sofia: ['photographer'],
      kenji: ['equipment_lender'],
      yasmin: ['guide', 'photographer'],
      tariq: ['driver', 'equipment_lender'],
    },
    messages: [
      [2900, 'lena', 'Thank you all for Friday. My first octopus!'],
      [2880, 'sofia', 'I got a good one of you hovering next to it. Prints at club night.'],
      [1500, 'noah', 'Is 3 mm still enough, or has it got colder?'],
      [1490, 'omar', '22 °C at the Lighthouse today. You will want 5 mm for the second dive.'],
      [1440, 'kenji', 'I have a spare 5 mm suit, size M, if anyone wants it.'],
      [48, 'jonas', 'Wind drops on Friday morning. Canyon at 08:00?'],
      [40, 'amira', 'I can take three people and six tanks.'],
      [29, 'lena', 'Count me in!'],
      [28, 'lena', 'Could you pick me up at the bridge?'],
    ],
  },
  {
    id: GROUP_IDS.northernWrecks,
    name: 'Northern Wrecks Crew',
    kind: 'weekend_trip',
    description:
      'Two nights aboard for the Dunraven and the Thistlegorm. We sort out cabins, gas and lifts here.',
    homeArea: { name: 'Sharm el-Sheikh, Egypt', lat: 27.92, lng: 34.33 },
    memberIds: ['jonas', 'tom', 'amira', 'marco', 'chloe', 'lukas', 'alexandra', 'tariq'],
    roles: { jonas: ['guide'], chloe: ['photographer'], marco: ['equipment_lender'], tariq: ['driver'] },
    messages: [
      [400, 'jonas', 'The boat is confirmed. Who wants nitrox?'],
      [380, 'marco', '32% for me, please. I am bringing two spare torches.'],
      [350, 'amira', 'Same for me. See you at the marina.'],
    ],
  },
  {
    id: GROUP_IDS.redSeaPhotographers,
    name: 'Red Sea Photographers',
    kind: 'club',
    description:
      'Slow dives for people with cameras, from phones in housings to twin strobes. Nobody will hurry you.',
    homeArea: { name: 'Sharm el-Sheikh, Egypt', lat: 27.92, lng: 34.33 },
    memberIds: [
      'sofia',
      'chloe',
      'priya',
      'yasmin',
      'mei',
      'kenji',
      'hannah',
      'ines',
      'mateo',
      'zanele',
      'wayan',
    ],
    roles: {
      sofia: ['photographer'],
      chloe: ['photographer'],
      yasmin: ['guide'],
      kenji: ['equipment_lender'],
    },
    messages: [
      [700, 'yasmin', 'The frogfish is back under the jetty, at 6 m.'],
      [660, 'sofia', 'One at a time and five frames each, please. It has had a long week.'],
    ],
  },
  {
    id: GROUP_IDS.rajaAmpatExpedition,
    name: 'Raja Ampat Manta Expedition',
    kind: 'expedition',
    description:
      'Ten nights from Sorong to Misool in manta season. Expect strong currents and four dives a day.',
    homeArea: { name: 'Raja Ampat, Indonesia', lat: -0.56, lng: 130.68 },
    memberIds: ['kenji', 'wayan', 'priya', 'ines', 'zanele', 'chloe', 'mei', 'hannah', 'mateo'],
    roles: { wayan: ['guide'], kenji: ['equipment_lender'], chloe: ['photographer'] },
    messages: [
      [3000, 'wayan', 'Everyone needs a reef hook and their own SMB. Practise with both before we go.'],
    ],
  },
  {
    id: GROUP_IDS.maltaWreckClub,
    name: 'Malta Wreck Club',
    kind: 'club',
    description: 'Shore-entry wrecks every Sunday, on whichever coast is sheltered. Visitors are welcome.',
    homeArea: { name: 'Mellieħa, Malta', lat: 35.96, lng: 14.36 },
    memberIds: ['marco', 'tom', 'alexandra', 'lukas', 'maya', 'ines'],
    roles: { marco: ['guide'], tom: ['driver'] },
    messages: [[900, 'marco', 'North-westerly on Sunday, so it is the Um El Faroud. Car park at 08:30.']],
  },
  {
    id: GROUP_IDS.tiranWeekend,
    name: 'Four Reefs of Tiran',
    kind: 'weekend_trip',
    description: 'Jackson, Woodhouse, Thomas and Gordon in one weekend. We share the cost of a day boat.',
    homeArea: { name: 'Straits of Tiran, Egypt', lat: 28, lng: 34.46 },
    memberIds: ['amira', 'yasmin', 'mateo', 'hannah', 'noah'],
    roles: { yasmin: ['guide'], amira: ['driver'] },
    messages: [],
  },
  {
    id: GROUP_IDS.scapaFlowExpedition,
    name: 'Scapa Flow Week',
    kind: 'expedition',
    description: 'Six days on the German fleet, out of Stromness. Dry suits and twinsets.',
    homeArea: { name: 'Orkney, United Kingdom', lat: 58.96, lng: -3.3 },
    memberIds: ['tom', 'maya', 'freya', 'lukas'],
    roles: { tom: ['driver'], freya: ['equipment_lender'] },
    messages: [],
  },
];
