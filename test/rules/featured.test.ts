import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { createRulesContext, NON_OWNER_ROLES } from '../support/rules';
import { seedFeatured } from '../support/seedFeatured';

describe.each(NON_OWNER_ROLES)('role %s', (role) => {
  it('can list Featured destinations', async () => {
    const { firestore } = await createRulesContext(role);

    await assertSucceeds(getDocs(collection(firestore, 'featured')));
  });

  it('cannot create, update or delete one', async () => {
    const destination = await seedFeatured();
    const { firestore } = await createRulesContext(role);

    await assertFails(setDoc(doc(firestore, 'featured', 'new'), encodeDocument(destination)));
    await assertFails(updateDoc(doc(firestore, 'featured', destination.id), { title: 'Palau' }));
    await assertFails(deleteDoc(doc(firestore, 'featured', destination.id)));
  });
});
