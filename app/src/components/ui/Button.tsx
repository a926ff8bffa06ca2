import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { ColorToken } from '../../theme/colors';
import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'primary' | 'beacon' | 'outline' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** While offline it looks disabled but still takes a press, so the write gate can give the reason. */
  requiresConnection?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface VariantStyle {
  mode: 'contained' | 'outlined' | 'text';
  background?: ColorToken;
  foreground: ColorToken;
}

const VARIANT_STYLES: Record<ButtonVariant, VariantStyle> = {
  primary: { mode: 'contained', background: 'primary', foreground: 'onPrimary' },
  beacon: { mode: 'contained', background: 'beacon', foreground: 'onPrimary' },
  danger: { mode: 'contained', background: 'error', foreground: 'onPrimary' },
  outline: { mode: 'outlined', foreground: 'onSurface' },
  text: { mode: 'text', foreground: 'primary' },
};

const OFFLINE_STYLE: VariantStyle = {
  mode: 'contained',
  background: 'surfaceVariant',
  foreground: 'onSurfaceVariant',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  requiresConnection = false,
  grow = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isUnavailable = !useIsOnline() && requiresConnection;
  const { mode, background, foreground } = isUnavailable ? OFFLINE_STYLE : VARIANT_STYLES[variant];

  return (
    <PaperButton
      compact
      mode={mode}
      buttonColor={background && colors[background]}
      textColor={colors[foreground]}
      icon={icon && (() => <Icon name={icon} color={disabled ? 'onSurfaceVariant' : foreground} />)}
      loading={loading}
      disabled={disabled}
      onPress={loading ? undefined : () => onPress?.()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.button, { borderColor: colors.outlineVariant }, grow && styles.grow, style]}
      contentStyle={[styles[size], grow && styles.growContent]}
      labelStyle={[size === 'small' ? TYPOGRAPHY.control : TYPOGRAPHY.button, styles.label]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  grow: { flex: 1 },
  regular: { minHeight: 50, paddingHorizontal: SPACING.md },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  growContent: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
