import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** As on `Button`. */
  requiresConnection?: boolean;
}

/** A secondary action in a `BottomActionBar`: an icon over a small label. */
export function IconAction({
  icon,
  label,
  onPress,
  disabled = false,
  requiresConnection = false,
}: IconActionProps): ReactElement {
  const isUnavailable = !useIsOnline() && requiresConnection;
  const color = disabled || isUnavailable ? 'onSurfaceVariant' : 'primary';

  return (
    <Touchable accessibilityLabel={label} disabled={disabled} onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
