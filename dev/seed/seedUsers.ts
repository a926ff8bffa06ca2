import { DAY_MS } from '@reefcall/core/time/durations';
import { createDefaultAccount, createDefaultProfile } from '@reefcall/core/users/user';
import type { ProjectServices } from '@reefcall/functions/services';

import { TEST_LOGINS } from '../testLogins';

type SeedDiver = [displayName: string, certification: string, bio: string];

/** Invented people, by user id. */
const DIVERS = {
  amira: ['Amira', 'Rescue Diver', 'Sharm local. On a boat to Tiran whenever the wind allows.'],
  jonas: ['Jonas', 'Divemaster', 'I run wreck weekends and the Friday shore dives. Bring a torch.'],
  sofia: ['Sofia', 'Advanced Open Water', 'Slow diver with a macro lens. Happiest at 8 m over seagrass.'],
  kenji: ['Kenji', 'Master Scuba Diver', 'Owns too much kit and is glad to lend it.'],
  lena: ['Lena', 'Open Water', 'Twenty dives in and still counting every one.'],
  omar: ['Omar', 'Open Water Instructor', 'Teaching in Dahab since 2014, in Arabic, English and German.'],
  maya: ['Maya', 'BSAC Dive Leader', 'Cold water by upbringing, warm water by choice.'],
  priya: [
    'Priya',
    'Advanced Open Water, Nitrox',
    'Marine biologist. Ask me about nudibranchs at your own risk.',
  ],
  tom: ['Tom Whitfield', 'BSAC Sports Diver', 'If it sank before 1950, I want to see it.'],
  ines: ['Inês', 'CMAS Two Star', 'From the Azores. Blue water and big animals.'],
  marco: ['Marco', 'Advanced Trimix', 'Sidemount, caves and very long safety stops.'],
  yasmin: ['Yasmin', 'Divemaster', 'Guide on the day boats. I know where the frogfish lives.'],
  noah: ['Noah', 'Open Water', ''],
  freya: ['Freya', 'Dry Suit Diver', 'Two degrees and 100 m of visibility is a fair trade.'],
  mateo: ['Mateo', 'Rescue Diver', 'Working remotely, one coast at a time.'],
  chloe: ['Chloé', 'FFESSM Niveau 3', 'Wide-angle photographer. Always last back on the boat.'],
  wayan: ['Wayan', 'Staff Instructor', 'Born in Tulamben, with 4,000 dives on one wreck.'],
  hannah: ['Hannah', 'Advanced Open Water', 'Reef survey volunteer. I count fish for fun.'],
  tariq: ['Tariq', 'Deep Diver', 'Has a pickup with room for six tanks.'],
  mei: ['Mei Lin', 'Advanced Open Water', 'Night dives, muck dives and noodles afterwards.'],
  lukas: ['Lukas', 'CMAS Three Star', 'Lakes in summer, the Red Sea in winter.'],
  zanele: ['Zanele', 'Divemaster', 'Learnt to dive at Sodwana. Shark person.'],
  callum: ['Callum', '', 'Halfway through my first course.'],
  alexandra: [
    'Alexandra Papadopoulou-Richardson',
    'Rescue Diver, Enriched Air and Wreck specialities',
    'Archaeologist, above and below the surface.',
  ],
} satisfies Record<string, SeedDiver>;

export type SeedUserId = keyof typeof DIVERS;

export const SEED_USER_IDS = Object.keys(DIVERS) as SeedUserId[];

const OLDEST_ACCOUNT_AGE_DAYS = 540;
const DAYS_BETWEEN_SIGN_UPS = 15;

/** Creates every diver's two documents, and an Auth user for each of `TEST_LOGINS`. */
export async function seedUsers({
  auth,
  firestore,
  collections,
  getCurrentTime,
}: ProjectServices): Promise<void> {
  const batch = firestore.batch();
  SEED_USER_IDS.forEach((id, index) => {
    const [displayName, certification, bio] = DIVERS[id];
    const createdAt = getCurrentTime() - (OLDEST_ACCOUNT_AGE_DAYS - index * DAYS_BETWEEN_SIGN_UPS) * DAY_MS;
    batch.set(collections.users.doc(id), {
      ...createDefaultAccount(id, createdAt),
      isModerator: id === TEST_LOGINS.moderator.userId,
      safetyAcknowledgedAt: createdAt,
    });
    batch.set(collections.profiles.doc(id), {
      ...createDefaultProfile(id, displayName, createdAt),
      certification,
      bio,
    });
  });
  await batch.commit();

  const logins = Object.values(TEST_LOGINS);
  await auth.deleteUsers(logins.map(({ userId }) => userId));
  await Promise.all(
    logins.map(({ userId, email, password }) => auth.createUser({ uid: userId, email, password })),
  );
}
