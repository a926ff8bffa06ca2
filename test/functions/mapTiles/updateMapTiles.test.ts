import { updateMapTiles } from '@reefcall/functions/mapTiles/updateMapTiles';

import { readRootDocuments } from '../../support/mapTiles';
import { readCollection, seedBeacon, seedEvent } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();

describe.each([
  ['beacons', seedBeacon],
  ['events', seedEvent],
])('updateMapTiles for %s', (collectionName, seedDocument) => {
  let document;

  async function changeDocument(changes) {
    await updateMapTiles(services, collectionName, {
      before: document,
      after: await seedDocument({ id: document.id, ...changes }),
    });
  }

  beforeEach(async () => {
    document = await seedDocument();
    await updateMapTiles(services, collectionName, { before: null, after: document });
  });

  it('lists a new document', async () => {
    expect(await readRootDocuments()).toMatchObject([{ id: document.id }]);
  });

  it('lists a moved document once, at its new position', async () => {
    await changeDocument({ lat: -17, lng: 179 });

    expect(await readRootDocuments()).toMatchObject([{ lat: -17, lng: 179 }]);
  });

  it.each([{ hidden: true }, { status: 'cancelled' }])('removes a document with %j', async (changes) => {
    await changeDocument(changes);

    expect(await readCollection('mapTiles')).toEqual([]);
  });

  it('ignores a change that is delivered after a later one', async () => {
    await changeDocument({ hidden: true });

    await updateMapTiles(services, collectionName, { before: null, after: document });

    expect(await readCollection('mapTiles')).toEqual([]);
  });
});

it('starts no transaction for a change that the map does not show', async () => {
  const event = await seedEvent();
  const runTransaction = jest.spyOn(services.firestore, 'runTransaction');

  await updateMapTiles(services, 'events', { before: event, after: { ...event, description: 'New' } });

  expect(runTransaction).not.toHaveBeenCalled();
});
