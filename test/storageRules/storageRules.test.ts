// `npm run test:storage-rules` runs this file on the Firebase CLI's Storage and Firestore emulators.
import { randomUUID } from 'node:crypto';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { getPhotoPath, MAX_PHOTO_BYTES } from '@reefcall/core/photos/photo';
import { doc, setDoc } from 'firebase/firestore';
import { deleteObject, getBytes, listAll, ref, uploadBytes } from 'firebase/storage';

const EVIDENCE_PATH = 'evidence/owner/copy.jpg';
const FEATURED_PATH = 'featured/raja-ampat.jpg';
const OWNER_PHOTO_PATH = getExistingPhotoPath('owner');

let environment: RulesTestEnvironment;

function getExistingPhotoPath(userId: string) {
  return getPhotoPath(userId, 'sightings', 'existing');
}

/** Each user's id is the name of their role. */
function getContext(role: string) {
  return role === 'guest' ? environment.unauthenticatedContext() : environment.authenticatedContext(role);
}

function getFileAs(role: string, path: string) {
  return ref(getContext(role).storage(), path);
}

function uploadFile(context: RulesTestContext, path: string, { size = 4, contentType = 'image/jpeg' } = {}) {
  return uploadBytes(ref(context.storage(), path), new Uint8Array(size), { contentType });
}

function createPhotoPath(userId: string) {
  return getPhotoPath(userId, 'avatars', randomUUID());
}

beforeAll(async () => {
  // The project id, the hosts and the rules come from `firebase emulators:exec`.
  environment = await initializeTestEnvironment({});
});

beforeEach(() =>
  environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const role of ['owner', 'other', 'suspended', 'moderator']) {
      await setDoc(doc(firestore, 'users', role), {
        suspended: role === 'suspended',
        isModerator: role === 'moderator',
      });
    }
    for (const path of [
      EVIDENCE_PATH,
      FEATURED_PATH,
      ...['owner', 'suspended', 'removed'].map(getExistingPhotoPath),
    ]) {
      await uploadFile(context, path);
    }
  }),
);

afterAll(() => environment.cleanup());

describe('reading', () => {
  it.each([OWNER_PHOTO_PATH, FEATURED_PATH, EVIDENCE_PATH])('allows a guest to read %s', async (path) => {
    await assertSucceeds(getBytes(getFileAs('guest', path)));
  });

  it.each(['users', 'users/owner/sightings', 'featured', 'evidence/owner'])(
    'denies listing %s',
    async (path) => {
      await assertFails(listAll(getFileAs('owner', path)));
    },
  );
});

describe('uploading', () => {
  it('allows the owner a JPEG of MAX_PHOTO_BYTES', async () => {
    await assertSucceeds(
      uploadFile(getContext('owner'), createPhotoPath('owner'), { size: MAX_PHOTO_BYTES }),
    );
  });

  it('allows the owner to repeat an upload', async () => {
    await assertSucceeds(uploadFile(getContext('owner'), OWNER_PHOTO_PATH));
  });

  it('denies one byte more than MAX_PHOTO_BYTES', async () => {
    await assertFails(
      uploadFile(getContext('owner'), createPhotoPath('owner'), { size: MAX_PHOTO_BYTES + 1 }),
    );
  });

  it.each(['image/png', 'text/html'])('denies contentType %s', async (contentType) => {
    await assertFails(uploadFile(getContext('owner'), createPhotoPath('owner'), { contentType }));
  });

  it.each([
    'users/owner/avatars/photo.html',
    'users/owner/backups/photo.jpg',
    'photo.jpg',
    FEATURED_PATH,
    EVIDENCE_PATH,
  ])('denies the path %s', async (path) => {
    await assertFails(uploadFile(getContext('owner'), path));
  });

  it.each(['guest', 'other', 'moderator'])("denies role %s the owner's directory", async (role) => {
    await assertFails(uploadFile(getContext(role), createPhotoPath('owner')));
  });

  it.each(['suspended', 'removed'])('denies role %s its own directory', async (role) => {
    await assertFails(uploadFile(getContext(role), createPhotoPath(role)));
  });
});

describe('deleting', () => {
  it('allows the owner', async () => {
    await assertSucceeds(deleteObject(getFileAs('owner', OWNER_PHOTO_PATH)));
  });

  it.each(['guest', 'other', 'moderator'])("denies role %s the owner's photo", async (role) => {
    await assertFails(deleteObject(getFileAs(role, OWNER_PHOTO_PATH)));
  });

  it('denies the author the evidence copy', async () => {
    await assertFails(deleteObject(getFileAs('owner', EVIDENCE_PATH)));
  });

  it.each(['suspended', 'removed'])('denies role %s its own photo', async (role) => {
    await assertFails(deleteObject(getFileAs(role, getExistingPhotoPath(role))));
  });
});
