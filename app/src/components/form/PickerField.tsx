import { use, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IsInSheetContext } from '../ui/sheetContext';
import { Touchable } from '../ui/Touchable';
import { FieldMessage } from './FieldMessage';

interface PickerFieldProps {
  label: string;
  /** The chosen value as text, or null to show `placeholder`. */
  text: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that looks like a text field and opens a picker. */
export function PickerField({
  label,
  text,
  onPress,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  hint,
  style,
}: PickerFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = use(IsInSheetContext) ? colors.surface : colors.background;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={style}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={text ?? placeholder}
        onPress={openPicker}
        style={[
          styles.field,
          error ? { borderColor: colors.error, borderWidth: 2 } : { borderColor: colors.outline },
        ]}
      >
        <AppText
          variant="secondary"
          color={error ? 'error' : undefined}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.label, { backgroundColor }]}
        >
          {label}
        </AppText>
        <AppText
          color={text === null ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={2}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} color="onSurfaceVariant" />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 6,
    paddingLeft: 15,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  label: { position: 'absolute', top: -10, left: 9, paddingHorizontal: 6, fontSize: 12 },
  text: { flex: 1, fontSize: 16 },
});
