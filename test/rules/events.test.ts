import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildEvent } from '../support/buildDocuments';
import { ALL_ROLES, createRulesContext, UNPRIVILEGED_ROLES, type Role } from '../support/rules';
import { seedEvent } from '../support/seedDocuments';

const ITINERARY = [{ dayIndex: 0, date: '2027-03-26', title: 'Check dive', notes: 'Meet at the marina' }];

async function seedEventFor(role: Role, hidden = false) {
  const { firestore, userId } = await createRulesContext(role);
  const event = await seedEvent({
    hidden,
    itinerary: ITINERARY,
    ...(role === 'owner' && { organiserId: userId }),
  });
  return { event, events: collection(firestore, 'events'), reference: doc(firestore, 'events', event.id) };
}

describe('reading events', () => {
  it.each(UNPRIVILEGED_ROLES)('allows %s to get a visible event', async (role) => {
    const { reference } = await seedEventFor(role);

    expect((await getDoc(reference)).get('itinerary')).toEqual(ITINERARY);
  });

  it.each(UNPRIVILEGED_ROLES)('denies %s a hidden event and its itinerary', async (role) => {
    const { reference } = await seedEventFor(role, true);

    await assertFails(getDoc(reference));
  });

  it.each(['owner', 'moderator'] as const)('allows %s to get a hidden event', async (role) => {
    const { reference } = await seedEventFor(role, true);

    await assertSucceeds(getDoc(reference));
  });

  it('allows a guest to list events with hidden=false', async () => {
    const { events } = await seedEventFor('guest');

    await assertSucceeds(getDocs(query(events, where('hidden', '==', false))));
  });

  it('denies a list that could contain the hidden events of another user', async () => {
    const { event, events } = await seedEventFor('other');

    await assertFails(getDocs(query(events, where('organiserId', '==', event.organiserId))));
  });

  it('allows an organiser to list their own events with the hidden ones', async () => {
    const { event, events } = await seedEventFor('owner', true);

    await assertSucceeds(getDocs(query(events, where('organiserId', '==', event.organiserId))));
  });
});

describe.each(ALL_ROLES)('writing events as %s', (role) => {
  it('denies a create', async () => {
    const { firestore, userId } = await createRulesContext(role);

    await assertFails(
      setDoc(doc(firestore, 'events/new'), encodeDocument(buildEvent({ organiserId: userId }))),
    );
  });

  it('denies an update', async () => {
    const { reference } = await seedEventFor(role);

    await assertFails(updateDoc(reference, { title: 'New title' }));
  });

  it('denies a delete', async () => {
    const { reference } = await seedEventFor(role);

    await assertFails(deleteDoc(reference));
  });
});

describe('server-only fields', () => {
  it.each([
    ['boostedUntil', new Date('2030-01-01')],
    ['attendeeCount', 50],
    ['hidden', true],
  ])('denies the organiser a write of %s', async (field, value) => {
    const { reference } = await seedEventFor('owner');

    await assertFails(updateDoc(reference, field, value));
  });
});
