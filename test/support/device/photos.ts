export type ImageFile = { uri: string; width: number; height: number };

export type SaveOptions = { format?: string; compress?: number };

function createDefaults() {
  return {
    isCameraAllowed: true,
    isLibraryAllowed: true,
    /** What the picker and the camera return. An empty list means that the user cancels. */
    selection: [{ uri: 'file:///photos/IMG_0001.HEIC', width: 4032, height: 3024 }] as ImageFile[],
    /** The selection of a pick during which Android killed the activity. */
    pendingSelection: null as ImageFile[] | null,
    /** The images that the image manipulator has saved. */
    savedImages: [] as (ImageFile & SaveOptions)[],
  };
}

/** The state of the image picker and manipulator mocks. Each test starts with the defaults. */
export const devicePhotos = createDefaults();

export function resetDevicePhotos() {
  Object.assign(devicePhotos, createDefaults());
}
