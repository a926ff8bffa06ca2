import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { COMPACT_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for the `secondary` and `label` variants, and to `onSurface` otherwise. */
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'onSurfaceVariant' : 'onSurface';
  const isLarge = TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.heading.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...textProps}
    />
  );
}
