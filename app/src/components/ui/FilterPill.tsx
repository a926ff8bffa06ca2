import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FilterPillProps {
  label: string;
  onPress: () => void;
  /** Fills the pill with the primary colour. */
  selected?: boolean;
  /** Makes the pill a switch, which is muted while `checked` is false. */
  checked?: boolean;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Takes a share of its row's spare width instead of a fixed padding. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function FilterPill({
  label,
  onPress,
  selected = false,
  checked,
  icon,
  iconColor,
  grow = false,
  accessibilityLabel = label,
}: FilterPillProps): ReactElement {
  const { colors } = useAppTheme();
  const isSwitchedOff = checked === false;
  const unselectedColor = isSwitchedOff ? 'onSurfaceVariant' : 'onSurface';
  const textColor = selected ? 'onPrimary' : unselectedColor;
  const pillColors = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Touchable
      accessibilityRole={checked === undefined ? 'button' : 'switch'}
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.growTarget]}
    >
      <View style={[styles.pill, grow && styles.growPill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={selected || isSwitchedOff ? textColor : iconColor} />}
        <AppText
          variant="control"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.label, isSwitchedOff && styles.switchedOff]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  growTarget: { flexGrow: 1, flexShrink: 1 },
  growPill: { justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
  switchedOff: { textDecorationLine: 'line-through' },
});
