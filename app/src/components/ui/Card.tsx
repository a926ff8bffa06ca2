import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { useAppTheme } from '../../theme/useAppTheme';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  /** Use `surfaceVariant` for a card on a sheet. */
  background?: 'surface' | 'surfaceVariant';
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, background = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[background], borderColor: colors.outlineVariant },
    style,
  ];

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
