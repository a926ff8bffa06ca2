import type { Sighting } from '@reefcall/core/sightings/sighting';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SightingThumbnail } from '../../components/sightings/SightingThumbnail';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

interface SightingPhotoProps {
  sighting: Sighting;
  onPress: () => void;
}

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 2;

/** The full photo in its own shape. The cached thumbnail shows while it loads, and offline. */
export function SightingPhoto({ sighting, onPress }: SightingPhotoProps): ReactElement {
  const { colors } = useAppTheme();
  const uri = usePhotoUri(sighting.photoUrl);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  return (
    <Touchable
      accessibilityLabel={`Enlarge the photo of ${getSpeciesName(sighting)}`}
      onPress={() => onPress()}
      style={[styles.frame, { aspectRatio }]}
    >
      <SightingThumbnail sighting={sighting} style={StyleSheet.absoluteFill} />
      <Image
        source={uri}
        transition={150}
        onLoad={({ source }) =>
          setAspectRatio(clamp(source.width / source.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO))
        }
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
        <Icon name="arrow-expand" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: RADIUS.sheet, overflow: 'hidden' },
  expandIcon: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    padding: 7,
    borderRadius: RADIUS.pill,
  },
});
