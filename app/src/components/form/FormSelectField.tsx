import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { Card } from '../ui/Card';
import { FieldGroup } from './FieldGroup';
import type { FieldProps } from './fieldProps';

interface FormSelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly { value: string; label: string }[];
}

/** The system's picker: a wheel on iOS and a dialog on Android. The form value is a string. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormSelectFieldProps<Values, Output>): ReactElement {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control, name });
  const pickerColors = { color: colors.onSurface, backgroundColor: colors.surface };

  return (
    <FieldGroup label={label} error={fieldState.error?.message} hint={hint}>
      <Card style={styles.card}>
        <Picker<string>
          accessibilityLabel={label}
          prompt={label}
          selectedValue={field.value}
          onValueChange={(value) => field.onChange(value)}
          dropdownIconColor={colors.onSurfaceVariant}
          style={[styles.picker, pickerColors]}
          itemStyle={[styles.wheel, pickerColors]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACING.sm },
  picker: { minHeight: 54, borderWidth: 0, fontSize: 16 },
  wheel: { height: 132 },
});
