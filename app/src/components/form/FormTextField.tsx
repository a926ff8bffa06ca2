import { use, useState, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADIUS } from '../../theme/radius';
import { useAppTheme } from '../../theme/useAppTheme';
import { BaseTextInput } from '../ui/BaseTextInput';
import { IsInSheetContext } from '../ui/sheetContext';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';

const INPUT_PROPS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { autoCapitalize: 'sentences', multiline: true },
  decimal: { keyboardType: 'decimal-pad' },
  integer: { keyboardType: 'number-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  password: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
} as const satisfies Record<string, TextInputProps>;

type InputOverrides = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'editable'
  | 'keyboardType'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'submitBehavior'
  | 'accessibilityLabel'
>;

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputOverrides {
  type?: keyof typeof INPUT_PROPS;
  /** Shows a counter near this length. Longer text is kept, so that a paste loses nothing. */
  maxLength?: number;
  /** A suffix such as "m". */
  unit?: string;
  /** Another field that is validated again when this one changes. */
  deps?: FieldPath<Values>;
  style?: StyleProp<ViewStyle>;
}

/** A text field whose form value is a string. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  type = 'text',
  maxLength,
  unit,
  deps,
  style,
  ...inputOverrides
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { colors } = useAppTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps } });
  const [isMasked, setIsMasked] = useState(type === 'password');
  // The floating label covers the outline with the colour behind the field.
  const backgroundColor = use(IsInSheetContext) ? colors.surface : colors.background;
  const text: string = value;

  const revealButton = (
    <TextInput.Icon
      icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
      accessibilityLabel={isMasked ? 'Show password' : 'Hide password'}
      forceTextInputFocus={false}
      onPress={() => setIsMasked(!isMasked)}
    />
  );
  const unitSuffix = unit ? <TextInput.Affix text={unit} /> : null;

  return (
    <View style={style}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        secureTextEntry={isMasked}
        right={type === 'password' ? revealButton : unitSuffix}
        render={(inputProps) => <BaseTextInput {...inputProps} />}
        outlineStyle={styles.outline}
        contentStyle={type === 'multiline' && styles.multilineContent}
        style={{ backgroundColor }}
        {...INPUT_PROPS[type]}
        {...inputOverrides}
      />
      <FieldMessage
        error={fieldState.error?.message}
        hint={hint}
        length={text.trim().length}
        maxLength={maxLength}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  multilineContent: { minHeight: 112, maxHeight: 220 },
});
