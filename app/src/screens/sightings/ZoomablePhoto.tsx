import type { Sighting } from '@reefcall/core/sightings/sighting';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { usePhotoUri } from '../../hooks/usePhotoUri';

interface ZoomablePhotoProps {
  sighting: Sighting;
  onSwipeDown: () => void;
}

/** At this scale, one pixel of a 1,600 px photo covers about one point. */
const MAX_SCALE = 4;

/** Fits the screen, and zooms by pinch or double tap. The cached thumbnail shows while it loads, and offline. */
export function ZoomablePhoto({ sighting, onSwipeDown }: ZoomablePhotoProps): ReactElement {
  const frame = useSafeAreaFrame();
  const photoUri = usePhotoUri(sighting.photoUrl);
  const thumbnailUri = usePhotoUri(sighting.thumbnailUrl);
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);

  return (
    <ResumableZoom
      extendGestures
      maxScale={MAX_SCALE}
      onSwipe={(direction) => direction === 'down' && onSwipeDown()}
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
