import { randomBytes } from 'node:crypto';

import { ref, uploadBytesResumable } from 'firebase/storage';

import { createTestClient } from '../support/testClient';
import { createTestServices } from '../support/testServices';

const { bucket } = createTestServices();

function saveFile(name: string) {
  return bucket.file(name).save(name, { resumable: false, validation: false });
}

it.each([
  ['multipart', 1000],
  ['resumable', 900_000],
])('stores the exact bytes of a %s upload from the client SDK', async (_protocol, byteCount) => {
  const { storage } = await createTestClient();
  const content = randomBytes(byteCount);

  await uploadBytesResumable(ref(storage, 'photos/a.jpg'), new Blob([content]));

  const [storedContent] = await bucket.file('photos/a.jpg').download({ validation: false });
  expect(storedContent.equals(content)).toBe(true);
});

it('copies an object', async () => {
  await saveFile('photos/a.jpg');

  await bucket.file('photos/a.jpg').copy('copies/a.jpg');

  const [content] = await bucket.file('copies/a.jpg').download({ validation: false });
  expect(content.toString()).toBe('photos/a.jpg');
});

it('lists at most maxResults objects under a prefix', async () => {
  await Promise.all(['other/a', 'photos/a', 'photos/b', 'photos/c'].map(saveFile));

  const [files] = await bucket.getFiles({ prefix: 'photos/', maxResults: 2, autoPaginate: false });

  expect(files.map(({ name }) => name)).toEqual(['photos/a', 'photos/b']);
});
