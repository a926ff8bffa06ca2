import { AppError } from '@reefcall/core/errors';
import { fitImageSize, PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '@reefcall/core/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Re-encodes the image at `uri` as a JPEG whose long edge is at most `maxEdgePx`, and returns the URI of
 * the new file in the cache directory. Re-encoding drops the EXIF data, including the GPS position.
 */
export async function encodePhoto(uri: string, maxEdgePx = PHOTO_MAX_EDGE_PX): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size includes the EXIF rotation, which the size that the picker reports can omit.
    const original = await context.renderAsync();
    const size = fitImageSize(original, maxEdgePx);
    const resized = await context.resize(size).renderAsync();
    const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    original.release();
    resized.release();
    return file.uri;
  } catch (error) {
    throw new AppError('photo_unreadable', `Failed to re-encode the image: ${String(error)}`);
  } finally {
    context.release();
  }
}
