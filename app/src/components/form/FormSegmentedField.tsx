import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { FieldGroup } from './FieldGroup';
import type { FieldProps } from './fieldProps';

interface FormSegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SegmentOption<unknown>[];
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormSegmentedFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldGroup label={label} error={fieldState.error?.message} hint={hint}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
    </FieldGroup>
  );
}
