import type { Sighting } from '@reefcall/core/sightings/sighting';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon } from '../ui/Icon';

interface SightingThumbnailProps {
  sighting: Sighting;
  style: StyleProp<ViewStyle>;
}

/** The small photo that lists load. An icon shows until it has loaded, and when it cannot. */
export function SightingThumbnail({ sighting, style }: SightingThumbnailProps): ReactElement {
  const { accents } = useAppTheme();
  const uri = usePhotoUri(sighting.thumbnailUrl);

  return (
    <View style={[styles.frame, { backgroundColor: accents.primary.tint }, style]}>
      <Icon name="fish" size={28} color="primary" />
      <Image
        testID="sighting-thumbnail"
        source={uri}
        recyclingKey={uri}
        transition={150}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
