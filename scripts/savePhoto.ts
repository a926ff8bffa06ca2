import { PHOTO_CONTENT_TYPE, PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '@reefcall/core/photos/photo';
import type { ProjectServices } from '@reefcall/functions/services';
import sharp from 'sharp';

/** Returns `image`, a file path or bytes, as an upright JPEG without metadata such as GPS data. */
async function encodeJpeg(image: string | Buffer, maxEdgePx: number): Promise<Buffer> {
  try {
    return await sharp(image)
      .rotate()
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
      .toBuffer();
  } catch (error) {
    throw new Error(`Cannot read the image: ${(error as Error).message}`, { cause: error });
  }
}

/** Re-encodes `image` as the app does, and stores it at `path` in the bucket. */
export async function savePhoto(
  { bucket }: ProjectServices,
  path: string,
  image: string | Buffer,
  maxEdgePx = PHOTO_MAX_EDGE_PX,
): Promise<void> {
  const jpeg = await encodeJpeg(image, maxEdgePx);
  await bucket
    .file(path)
    .save(jpeg, { resumable: false, validation: false, contentType: PHOTO_CONTENT_TYPE });
}
