export interface ImageSize {
  width: number;
  height: number;
}

export type PhotoKind = 'avatars' | 'sightings';

export const PHOTO_MAX_EDGE_PX = 1600;
export const THUMBNAIL_MAX_EDGE_PX = 512;
export const PHOTO_JPEG_QUALITY = 0.8;
export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** Returns `size` scaled down so that its long edge is at most `maxEdgePx`. It never scales up. */
export function fitImageSize({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function getPhotoDirectory(userId: string, kind: PhotoKind): string {
  return `users/${userId}/${kind}/`;
}

/** Returns the bucket path that a document stores. `photoId` has only letters, digits, `-` and `_`. */
export function getPhotoPath(userId: string, kind: PhotoKind, photoId: string): string {
  return `${getPhotoDirectory(userId, kind)}${photoId}.jpg`;
}
