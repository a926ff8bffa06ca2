import { UPLOAD_TIMEOUT_MS } from '@reefcall/core/limits';
import { MAX_PHOTO_BYTES } from '@reefcall/core/photos/photo';
import { uploadBytesResumable } from 'firebase/storage';

import { uploadPhoto } from './photos';

jest.mock('firebase/storage', () => ({ ref: jest.fn(), uploadBytesResumable: jest.fn() }));

const UPLOAD = { uri: 'file:///cache/photo.jpg', path: 'users/sofia/avatars/photo.jpg' };

/** Starts an upload of `size` bytes whose task never settles. */
function startStalledUpload(size: number) {
  const task = { on: jest.fn(), cancel: jest.fn(), then: () => new Promise(() => undefined) };
  const onProgress = jest.fn();
  jest.mocked(uploadBytesResumable).mockReset().mockReturnValue(task);
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ blob: async () => ({ size }) });
  const rejection = uploadPhoto({}, { ...UPLOAD, onProgress }).catch((error) => error);
  return { task, onProgress, rejection };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects a file above MAX_PHOTO_BYTES without uploading it', async () => {
  const { rejection } = startStalledUpload(MAX_PHOTO_BYTES + 1);

  expect(await rejection).toMatchObject({ code: 'photo_too_large' });
  expect(uploadBytesResumable).not.toHaveBeenCalled();
});

it('reports progress as a fraction', async () => {
  const { task, onProgress } = startStalledUpload(1000);
  await jest.advanceTimersByTimeAsync(0);
  const [, emitSnapshot] = task.on.mock.calls[0];

  emitSnapshot({ bytesTransferred: 250, totalBytes: 1000 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('cancels an upload at UPLOAD_TIMEOUT_MS', async () => {
  const { task, rejection } = startStalledUpload(MAX_PHOTO_BYTES);

  await jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS - 1);
  expect(task.cancel).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await rejection).toMatchObject({ code: 'timeout' });
  expect(task.cancel).toHaveBeenCalled();
});
