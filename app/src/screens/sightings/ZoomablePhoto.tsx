import type { Sighting } from '@reefcall/core/sightings/sighting';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  fitContainer,
  ResumableZoom,
  type PanGestureEvent,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import { usePhotoUri } from '../../hooks/usePhotoUri';

interface ZoomablePhotoProps {
  sighting: Sighting;
  /** Called when the user drags the unzoomed photo down. */
  onDismiss: () => void;
}

/** At this scale, one pixel of a 1,600 px photo covers about one point. */
const MAX_SCALE = 4;
const MIN_DISMISS_DISTANCE = 100;

/** Fits the screen, and zooms by pinch or double tap. The cached thumbnail shows while it loads, and offline. */
export function ZoomablePhoto({ sighting, onDismiss }: ZoomablePhotoProps): ReactElement {
  const frame = useSafeAreaFrame();
  const photoUri = usePhotoUri(sighting.photoUrl);
  const thumbnailUri = usePhotoUri(sighting.thumbnailUrl);
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function handlePanEnd({ translationY }: PanGestureEvent): void {
    const isZoomed = zoomRef.current?.getState().scale !== 1;
    if (!isZoomed && translationY >= MIN_DISMISS_DISTANCE) onDismiss();
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panMode="friction"
      onPanEnd={handlePanEnd}
      style={StyleSheet.absoluteFill}
    >
      <Image
        accessible
        accessibilityLabel={`Photo of ${getSpeciesName(sighting)}`}
        source={photoUri}
        placeholder={thumbnailUri}
        contentFit="contain"
        placeholderContentFit="contain"
        // By default the photo is decoded at its unzoomed size.
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={fitContainer(aspectRatio, frame)}
      />
    </ResumableZoom>
  );
}
