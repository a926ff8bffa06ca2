import { THUMBNAIL_MAX_EDGE_PX } from '@reefcall/core/photos/photo';
import { ImageManipulator } from 'expo-image-manipulator';

import { devicePhotos, resetDevicePhotos } from '../../../../test/support/device/photos';
import { encodePhoto } from './encodePhoto';

const SOURCE_URI = 'file:///photos/source.heic';

async function encodeImageOfSize(width: number, height: number, maxEdgePx?: number) {
  devicePhotos.selection = [{ uri: SOURCE_URI, width, height }];
  const uri = await encodePhoto(SOURCE_URI, maxEdgePx);
  return devicePhotos.savedImages.find((image) => image.uri === uri);
}

beforeEach(resetDevicePhotos);

it('resizes a 4000 × 3000 photo to 1600 × 1200', async () => {
  expect(await encodeImageOfSize(4000, 3000)).toMatchObject({ width: 1600, height: 1200 });
});

it('resizes a 3000 × 4000 photo to 1200 × 1600', async () => {
  expect(await encodeImageOfSize(3000, 4000)).toMatchObject({ width: 1200, height: 1600 });
});

it('re-encodes a small photo as JPEG at 0.8 without enlarging it', async () => {
  expect(await encodeImageOfSize(640, 480)).toMatchObject({
    width: 640,
    height: 480,
    format: 'jpeg',
    compress: 0.8,
  });
});

it('resizes to maxEdgePx for a thumbnail', async () => {
  expect(await encodeImageOfSize(1600, 1200, THUMBNAIL_MAX_EDGE_PX)).toMatchObject({
    width: 512,
    height: 384,
  });
});

it('rejects with photo_unreadable when the image cannot be decoded', async () => {
  const context = {
    ...ImageManipulator.manipulate(SOURCE_URI),
    renderAsync: () => Promise.reject(new Error('Decoding failed')),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce(context);

  await expect(encodePhoto(SOURCE_URI)).rejects.toMatchObject({ code: 'photo_unreadable' });
});
