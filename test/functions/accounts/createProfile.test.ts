import { invokeCallable } from '../../support/invokeCallable';
import { readDocument, seedUser } from '../../support/seedDocuments';
import { getTestAuth } from '../../support/testFirebase';
import { createTestServices } from '../../support/testServices';

function callCreateProfile(userId: string | null, input: object = { displayName: 'Sofia' }) {
  return invokeCallable(
    createTestServices(),
    'createProfile',
    userId === null ? null : { id: userId },
    input,
  );
}

it('creates a profile with the trimmed displayName', async () => {
  const { uid } = await getTestAuth().createUser({});

  await callCreateProfile(uid, { displayName: '  Sofia ' });

  expect(await readDocument('profiles', uid)).toMatchObject({
    displayName: 'Sofia',
    avatarUrl: null,
    hidden: false,
  });
});

it('creates an account with no role and with Beacon alerts off', async () => {
  const { uid } = await getTestAuth().createUser({});

  await callCreateProfile(uid);

  expect(await readDocument('users', uid)).toMatchObject({
    isModerator: false,
    suspended: false,
    beaconAlerts: false,
    safetyAcknowledgedAt: null,
  });
});

it('keeps an existing profile', async () => {
  const user = await seedUser({ displayName: 'Amira' });

  await callCreateProfile(user.id);

  expect(await readDocument('profiles', user.id)).toMatchObject({ displayName: 'Amira' });
});

it('does not reset a suspension', async () => {
  const user = await seedUser({ suspended: true });

  await callCreateProfile(user.id);

  expect(await readDocument('users', user.id)).toMatchObject({ suspended: true });
});

it('rejects a guest', async () => {
  await expect(callCreateProfile(null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('rejects the ID token of a deleted Auth user', async () => {
  await expect(callCreateProfile('deleted')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(await readDocument('users', 'deleted')).toBeUndefined();
});

it('rejects the ID token of a disabled Auth user', async () => {
  const { uid } = await getTestAuth().createUser({ disabled: true });

  await expect(callCreateProfile(uid)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it.each([
  ['a 1-character displayName', { displayName: ' S ' }],
  ['a 41-character displayName', { displayName: 'S'.repeat(41) }],
  ['an isModerator field', { displayName: 'Sofia', isModerator: true }],
])('rejects %s', async (_description, input) => {
  const { uid } = await getTestAuth().createUser({});

  await expect(callCreateProfile(uid, input)).rejects.toMatchObject({ code: 'invalid_input' });
});
