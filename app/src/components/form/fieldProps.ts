import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props that bind a field to a react-hook-form form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Help text under the field. An error replaces it. */
  hint?: string;
}
