import { handleCaseWrite } from '@reefcall/functions/moderation/handleCaseWrite';
import { range, uniq } from 'es-toolkit';

import { buildSighting } from '../../support/buildDocuments';
import { fileReport } from '../../support/reportTargets';
import {
  readCollection,
  readDocument,
  seedBeacon,
  seedDocuments,
  seedEvent,
  seedReview,
  seedSighting,
  seedSite,
  seedUser,
} from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';
import { resolveCase, undoCase } from './caseFixtures';

const SITE = { id: 'site', name: 'Spam Reef', region: 'South Sinai, Egypt' };
const services = createTestServices();

let moderator;
let removal;

beforeEach(async () => {
  [moderator] = await Promise.all([
    seedUser({ isModerator: true }),
    seedSite({ ...SITE, createdBy: 'author' }),
    seedBeacon({ siteId: SITE.id, locationName: SITE.name }),
    seedEvent({ siteId: SITE.id, locationName: SITE.name }),
    seedReview({ siteId: SITE.id, siteName: SITE.name }),
    seedSighting({ siteId: SITE.id, siteName: SITE.name }),
  ]);
  await fileReport(moderator, { targetType: 'site', targetId: SITE.id });
  removal = await resolveCase(moderator, 'remove');
});

async function readDistinctNames() {
  const documents = await Promise.all(['beacons', 'events', 'reviews', 'sightings'].map(readCollection));
  return uniq(documents.flat().map((document) => document.locationName ?? document.siteName));
}

it('replaces every copy of the name of a removed site with its region', async () => {
  await handleCaseWrite(services, removal);

  expect(await readDistinctNames()).toEqual([SITE.region]);
});

it('replaces more than one page of copies', async () => {
  const sightings = range(301).map(() => buildSighting({ siteId: SITE.id, siteName: SITE.name }));
  await seedDocuments('sightings', sightings);

  await handleCaseWrite(services, removal);

  expect(await readDistinctNames()).toEqual([SITE.region]);
});

it('keeps the name on content at another site', async () => {
  const event = await seedEvent({ siteId: 'other-site', locationName: SITE.name });

  await handleCaseWrite(services, removal);

  expect(await readDocument('events', event.id)).toEqual(event);
});

it('restores the name after an undo', async () => {
  await handleCaseWrite(services, removal);

  await handleCaseWrite(services, await undoCase(moderator, removal.after.id));

  expect(await readDistinctNames()).toEqual([SITE.name]);
});

it('keeps the name when the trigger of the removal runs after that of the undo', async () => {
  await handleCaseWrite(services, await undoCase(moderator, removal.after.id));

  await handleCaseWrite(services, removal);

  expect(await readDistinctNames()).toEqual([SITE.name]);
});
