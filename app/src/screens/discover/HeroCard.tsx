import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { ContourCover } from '../../components/ui/ContourCover';
import { Touchable } from '../../components/ui/Touchable';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';

interface HeroCardProps {
  /** Selects the cover that shows without an image, and until the image has loaded. */
  coverId: string;
  title: string;
  subtitle: string;
  badge: ReactNode;
  imagePath?: string;
  onPress?: () => void;
}

export const HERO_CARD_HEIGHT = 210;

/** At least 60% opaque behind the text, which keeps its contrast over a white image. */
const SCRIM_COLORS = [
  `${COLORS.dark.background}00`,
  `${COLORS.dark.background}99`,
  `${COLORS.dark.background}CC`,
] as const;
const SCRIM_LOCATIONS = [0, 0.4, 1] as const;

export function HeroCard({
  coverId,
  title,
  subtitle,
  badge,
  imagePath,
  onPress,
}: HeroCardProps): ReactElement {
  const imageUri = usePhotoUri(imagePath);

  const cover = (
    <ContourCover id={coverId} palette="featured" style={styles.cover}>
      {imageUri !== null && <Image source={imageUri} transition={200} style={StyleSheet.absoluteFill} />}
      <View style={styles.badge}>{badge}</View>
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.text}>
        <AppText variant="hero" numberOfLines={3}>
          {title}
        </AppText>
        <AppText>{subtitle}</AppText>
      </LinearGradient>
    </ContourCover>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.button}>
      {cover}
    </Touchable>
  ) : (
    cover
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  cover: {
    flexGrow: 1,
    minHeight: HERO_CARD_HEIGHT,
    justifyContent: 'space-between',
    borderRadius: RADIUS.sheet,
  },
  badge: { flexDirection: 'row', padding: SPACING.lg },
  text: { padding: SPACING.lg, paddingTop: 44 },
});
