import { assertFails } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { createRsvp } from '@reefcall/core/events/rsvp';
import { collection, deleteDoc, doc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { ALL_ROLES, createRulesContext, UNPRIVILEGED_ROLES, type Role } from '../support/rules';
import { seedEvent, seedRsvp } from '../support/seedDocuments';

async function seedRsvpFor(role: Role, hidden = false) {
  const { firestore, userId } = await createRulesContext(role);
  const event = await seedEvent({ hidden });
  const rsvp = await seedRsvp(event, role === 'owner' ? userId : 'attendee');
  const rsvps = collection(firestore, 'rsvps');
  const listByField = (field: 'eventId' | 'userId' | 'status') =>
    getDocs(query(rsvps, where(field, '==', rsvp[field])));
  return { listByField, reference: doc(rsvps, rsvp.id) };
}

describe('reading rsvps', () => {
  it.each(UNPRIVILEGED_ROLES)('allows %s to list the attendees of one event', async (role) => {
    const { listByField } = await seedRsvpFor(role);

    expect((await listByField('eventId')).size).toBe(1);
  });

  it.each(['guest', 'other'] as const)('denies %s the attendees of a hidden event', async (role) => {
    const { listByField } = await seedRsvpFor(role, true);

    await assertFails(listByField('eventId'));
  });

  it.each(['guest', 'other', 'moderator'] as const)(
    'denies %s the list of where one user will be',
    async (role) => {
      const { listByField } = await seedRsvpFor(role);

      await assertFails(listByField('userId'));
    },
  );

  it('denies a list that names no event or user', async () => {
    const { listByField } = await seedRsvpFor('other');

    await assertFails(listByField('status'));
  });

  it('allows a user to list their own RSVPs, also to a hidden event', async () => {
    const { listByField } = await seedRsvpFor('owner', true);

    expect((await listByField('userId')).size).toBe(1);
  });
});

describe.each(ALL_ROLES)('writing rsvps as %s', (role) => {
  it('denies a create, which would skip the capacity check', async () => {
    const { firestore, userId } = await createRulesContext(role);
    const rsvp = createRsvp(await seedEvent(), userId, Date.now());

    await assertFails(setDoc(doc(firestore, 'rsvps', rsvp.id), encodeDocument(rsvp)));
  });

  it('denies an update', async () => {
    const { reference } = await seedRsvpFor(role);

    await assertFails(updateDoc(reference, { reminderSent: true }));
  });

  it('denies a delete', async () => {
    const { reference } = await seedRsvpFor(role);

    await assertFails(deleteDoc(reference));
  });
});
