import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<BaseTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ loading = false, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
    >
      {loading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="magnify" color="onSurfaceVariant" />
      )}
      <BaseTextInput
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="onSurfaceVariant" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
