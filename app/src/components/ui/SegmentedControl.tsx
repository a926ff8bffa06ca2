import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Use `tab` where the control switches between views. */
  type?: 'radio' | 'tab';
  hasError?: boolean;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  type = 'radio',
  hasError = false,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, accents } = useAppTheme();
  const borderColor = hasError ? colors.error : colors.outlineVariant;

  return (
    <View
      accessibilityRole={type === 'tab' ? 'tablist' : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      style={[styles.control, { backgroundColor: colors.surface, borderColor }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'onSurface';
        return (
          <Touchable
            key={option.label}
            accessibilityRole={type}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            {...(type === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.outlineVariant },
              isSelected && { backgroundColor: accents.primary.tint },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText
              variant="control"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.pill, borderWidth: 1, overflow: 'hidden' },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
