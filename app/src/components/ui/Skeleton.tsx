import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { useAppTheme } from '../../theme/useAppTheme';

interface SkeletonProps {
  height?: DimensionValue;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A block with the shape of content that is loading. */
export function Skeleton({ height = 16, width, radius = RADIUS.field, style }: SkeletonProps): ReactElement {
  const { accents } = useAppTheme();
  return (
    <View style={[{ height, width, borderRadius: radius, backgroundColor: accents.neutral.tint }, style]} />
  );
}
