import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createTile } from '@reefcall/core/map/buildSiteTiles';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { createRulesContext, NON_OWNER_ROLES } from '../support/rules';
import { seedDocument } from '../support/seedDocuments';

describe.each(NON_OWNER_ROLES)('siteTiles, as %s', (role) => {
  let firestore;

  beforeEach(async () => {
    await seedDocument('siteTiles', createTile('s'));
    ({ firestore } = await createRulesContext(role));
  });

  it('allows reading a tile', () => assertSucceeds(getDoc(doc(firestore, 'siteTiles/s'))));

  it('allows reading a cell that has no tile', () => assertSucceeds(getDoc(doc(firestore, 'siteTiles/t'))));

  it('denies listing', () => assertFails(getDocs(collection(firestore, 'siteTiles'))));

  it('denies create', () => assertFails(setDoc(doc(firestore, 'siteTiles/t'), createTile('t'))));

  it('denies update', () => assertFails(updateDoc(doc(firestore, 'siteTiles/s'), { sites: [] })));

  it('denies delete', () => assertFails(deleteDoc(doc(firestore, 'siteTiles/s'))));
});
