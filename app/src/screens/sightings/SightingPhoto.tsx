import type { Sighting } from '@reefcall/core/sightings/sighting';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SightingThumbnail } from '../../components/sightings/SightingThumbnail';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { RADIUS } from '../../theme/radius';

interface SightingPhotoProps {
  sighting: Sighting;
}

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 2;

/** The full photo in its own shape. The cached thumbnail shows while it loads, and offline. */
export function SightingPhoto({ sighting }: SightingPhotoProps): ReactElement {
  const uri = usePhotoUri(sighting.photoUrl);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <SightingThumbnail sighting={sighting} style={StyleSheet.absoluteFill} />
      <Image
        accessible
        accessibilityLabel={`Photo of ${getSpeciesName(sighting)}`}
        source={uri}
        transition={150}
        onLoad={({ source }) =>
          setAspectRatio(clamp(source.width / source.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO))
        }
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
