import { useFeedback } from './useFeedback';

/** Returns a function that asks whether to discard unsaved edits, and resolves to true if so. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { requestConfirmation } = useFeedback();

  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
