import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createEmptyTile } from '@reefcall/core/map/mapTile';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { createRulesContext, NON_OWNER_ROLES } from '../support/rules';
import { seedDocument } from '../support/seedDocuments';

describe.each(NON_OWNER_ROLES)('mapTiles, as %s', (role) => {
  let firestore;

  beforeEach(async () => {
    await seedDocument('mapTiles', createEmptyTile('s'));
    ({ firestore } = await createRulesContext(role));
  });

  it('allows reading a tile', () => assertSucceeds(getDoc(doc(firestore, 'mapTiles/s'))));

  it('allows reading a cell that has no tile', () => assertSucceeds(getDoc(doc(firestore, 'mapTiles/t'))));

  it('denies listing', () => assertFails(getDocs(collection(firestore, 'mapTiles'))));

  it('denies create', () => assertFails(setDoc(doc(firestore, 'mapTiles/t'), createEmptyTile('t'))));

  it('denies update', () => assertFails(updateDoc(doc(firestore, 'mapTiles/s'), { items: [] })));

  it('denies delete', () => assertFails(deleteDoc(doc(firestore, 'mapTiles/s'))));
});
