import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RatingLabelProps {
  rating: number;
  variant?: TextVariant;
  starColor?: ColorToken;
}

export function RatingLabel({
  rating,
  variant = 'button',
  starColor = 'warning',
}: RatingLabelProps): ReactElement {
  const text = rating.toFixed(1);

  return (
    <View accessible accessibilityLabel={`Rated ${text} out of 5`} style={styles.label}>
      <Icon name="star" size={TYPOGRAPHY[variant].fontSize + 1} color={starColor} />
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
