import { getSightingPhotoPaths } from '@reefcall/core/sightings/sighting';
import { deleteReplacedAvatar } from '@reefcall/functions/accounts/deleteReplacedAvatar';
import { handleCaseWrite } from '@reefcall/functions/moderation/handleCaseWrite';
import { deleteUnusedSightingPhotos } from '@reefcall/functions/sightings/deleteUnusedSightingPhotos';
import { intersection } from 'es-toolkit';

import { listFilePaths, seedFiles } from '../../support/bucket';
import { fileReport } from '../../support/reportTargets';
import { readDocument, seedSighting, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';
import { resolveCase, undoCase } from './caseFixtures';

const SIGHTING_KEY = { id: 'sofia_1', userId: 'sofia' };
const services = createTestServices();

describe.each([
  {
    targetType: 'sighting',
    seedTarget: () => seedSighting({ ...SIGHTING_KEY, ...getSightingPhotoPaths(SIGHTING_KEY, 1) }),
    readTarget: () => readDocument('sightings', SIGHTING_KEY.id),
    getPaths: (sighting) => [sighting.photoUrl, sighting.thumbnailUrl],
    handleTargetWrite: deleteUnusedSightingPhotos,
  },
  {
    targetType: 'profile',
    seedTarget: () => seedUser({ id: 'sofia', profile: { avatarUrl: 'users/sofia/avatars/portrait.jpg' } }),
    readTarget: () => readDocument('profiles', 'sofia'),
    getPaths: (profile) => [profile.avatarUrl],
    handleTargetWrite: deleteReplacedAvatar,
  },
])(
  'the photo of a removed $targetType',
  ({ targetType, seedTarget, readTarget, getPaths, handleTargetWrite }) => {
    let moderator;
    let publishedPaths;
    let removal;

    beforeEach(async () => {
      moderator = await seedUser({ isModerator: true });
      const { id: targetId } = await seedTarget();
      publishedPaths = getPaths(await readTarget());
      await seedFiles(...publishedPaths);
      await fileReport(moderator, { targetType, targetId });
      removal = await resolveCase(moderator, 'remove');
    });

    /** Runs the trigger of the case, then the trigger of the target. */
    async function runTriggers(caseChange) {
      const before = await readTarget();
      await handleCaseWrite(services, caseChange);
      await handleTargetWrite(services, { before, after: await readTarget() });
    }

    async function expectStoredPathsToExist() {
      expect(await listFilePaths()).toEqual(expect.arrayContaining(getPaths(await readTarget())));
    }

    it('is deleted from its published path', async () => {
      await runTriggers(removal);

      expect(intersection(await listFilePaths(), publishedPaths)).toEqual([]);
    });

    it('exists at the stored path after a repeated trigger', async () => {
      await runTriggers(removal);
      await runTriggers(removal);

      await expectStoredPathsToExist();
    });

    it('exists at the stored path after an undo', async () => {
      await runTriggers(removal);

      await runTriggers(await undoCase(moderator, removal.after.id));

      await expectStoredPathsToExist();
    });

    it('keeps its path when the undo precedes the trigger of the removal', async () => {
      await undoCase(moderator, removal.after.id);

      await runTriggers(removal);

      expect(getPaths(await readTarget())).toEqual(publishedPaths);
    });
  },
);
