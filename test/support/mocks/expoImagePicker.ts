import { devicePhotos, type ImageFile } from '../device/photos';

function createResult(assets: ImageFile[]) {
  return assets.length === 0 ? { canceled: true, assets: null } : { canceled: false, assets };
}

function createPermissionResponse(granted: boolean) {
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
}

export async function requestCameraPermissionsAsync() {
  return createPermissionResponse(devicePhotos.isCameraAllowed);
}

export async function requestMediaLibraryPermissionsAsync() {
  return createPermissionResponse(devicePhotos.isLibraryAllowed);
}

export async function launchImageLibraryAsync({ selectionLimit }: { selectionLimit?: number } = {}) {
  return createResult(devicePhotos.selection.slice(0, selectionLimit || undefined));
}

export async function launchCameraAsync() {
  return createResult(devicePhotos.selection.slice(0, 1));
}

export async function getPendingResultAsync() {
  const { pendingSelection } = devicePhotos;
  devicePhotos.pendingSelection = null;
  return pendingSelection && createResult(pendingSelection);
}
