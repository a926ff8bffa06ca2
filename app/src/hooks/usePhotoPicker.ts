import * as ImagePicker from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../services/appServices';
import { encodePhoto } from '../services/photos/encodePhoto';
import { useFeedback } from './useFeedback';

export type PhotoSource = 'camera' | 'library';

interface PhotoPickerOptions {
  /** Receives the URI of the re-encoded JPEG, which is in the cache directory. */
  onPick: (uri: string) => void | Promise<void>;
  /** Defaults to `PHOTO_MAX_EDGE_PX`. */
  maxEdgePx?: number;
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
}

export interface PhotoPicker {
  /** Never rejects: it shows a failure or a denied permission itself. */
  pickPhoto: (source: PhotoSource) => Promise<void>;
  isProcessing: boolean;
}

const DENIED_TEXTS: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message: 'To take a photo, allow Reefcall to use the camera in Settings.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose a photo, allow Reefcall to use your photos in Settings.',
  },
};

async function requestPermission(source: PhotoSource): Promise<boolean> {
  const permission = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  return permission.granted;
}

function launchPicker(source: PhotoSource, isSquare: boolean): Promise<ImagePicker.ImagePickerResult> {
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  };
  return source === 'camera'
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync(options);
}

export function usePhotoPicker({ onPick, maxEdgePx, isSquare = false }: PhotoPickerOptions): PhotoPicker {
  const { openSettings } = useServices();
  const { requestConfirmation, showError } = useFeedback();
  const [isProcessing, setIsProcessing] = useState(false);

  async function processResult({ assets }: ImagePicker.ImagePickerResult): Promise<void> {
    const asset = assets?.[0];
    if (!asset) return;
    setIsProcessing(true);
    try {
      await onPick(await encodePhoto(asset.uri, maxEdgePx));
    } finally {
      setIsProcessing(false);
    }
  }

  async function offerSettings(source: PhotoSource): Promise<void> {
    const request = { ...DENIED_TEXTS[source], confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
    if (await requestConfirmation(request)) await openSettings();
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      if (await requestPermission(source)) await processResult(await launchPicker(source, isSquare));
      else await offerSettings(source);
    } catch (error) {
      showError(error);
    }
  }

  // Android can destroy the activity while the picker is open. It keeps the result for the next launch.
  const restorePendingResult = useEffectEvent(() => {
    ImagePicker.getPendingResultAsync()
      .then((result) => (result && 'assets' in result ? processResult(result) : undefined))
      .catch(showError);
  });
  useEffect(() => restorePendingResult(), []);

  return { pickPhoto, isProcessing };
}
