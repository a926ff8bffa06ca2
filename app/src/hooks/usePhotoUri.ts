import { getPhotoUri } from '../api/photoUri';
import { useServices } from '../services/appServices';

/** Returns the image URI for a document's `photoUrl`, `thumbnailUrl`, `avatarUrl` or `imageUrl`. */
export function usePhotoUri(photoPath: string | null | undefined): string | null {
  const { firebase } = useServices();
  return photoPath ? getPhotoUri(firebase, photoPath) : null;
}
