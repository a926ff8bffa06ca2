import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge as CountBadge } from 'react-native-paper';

import type { ColorToken } from '../../theme/colors';
import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundIconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'surface' | 'primary';
  iconColor?: ColorToken;
  /** The badge is hidden at 0. */
  badgeCount?: number;
  loading?: boolean;
  disabled?: boolean;
}

const MAX_BADGE_COUNT = 9;

/** On a cover it takes the cover's dark theme, like every other component. */
export function RoundIconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  iconColor = variant === 'primary' ? 'onPrimary' : 'onSurface',
  badgeCount = 0,
  loading = false,
  disabled = false,
}: RoundIconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const borderColor = variant === 'primary' ? colors.primary : colors.outlineVariant;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[variant], borderColor }, disabled && styles.disabled]}
    >
      {loading ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={22} color={iconColor} />
      )}
      {badgeCount > 0 && (
        <CountBadge size={18} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </CountBadge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, right: -3, fontSize: 11, fontWeight: '700' },
});
