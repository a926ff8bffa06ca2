import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useIsOnline } from './useIsOnline';

export interface FormSubmission {
  /** Validates the form and saves it. A call during a submission does nothing. */
  submitForm: () => void;
  isSubmitting: boolean;
  isOffline: boolean;
  /** True after a submit attempt, until every field is valid. */
  hasFieldErrors: boolean;
  /** The rejection of the last `onSubmit` call, or null. */
  error: unknown;
  clearError: () => void;
}

export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
): FormSubmission {
  const { isSubmitting, isSubmitted, errors } = useFormState({ control: form.control });
  const isOffline = !useIsOnline();
  const [error, setError] = useState<unknown>(null);
  // `isSubmitting` changes on the next render, which can be later than a second tap.
  const isRunningRef = useRef(false);

  function submitForm(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    const validateAndSave = form.handleSubmit((values) => {
      Keyboard.dismiss();
      return onSubmit(values);
    });
    validateAndSave()
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  return { submitForm, isSubmitting, isOffline, hasFieldErrors, error, clearError: () => setError(null) };
}
