import { createContext, use } from 'react';

export interface FeedbackAction {
  label: string;
  onPress: () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Shows a snackbar and plays a haptic tick. */
  showSuccess: (text: string) => void;
  showMessage: (text: string, action?: FeedbackAction) => void;
  showError: (error: unknown) => void;
  /** Opens a dialog, and resolves to true when the user confirms. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** Returns the snackbar and dialog functions. Their identities never change. */
export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider ancestor');
  return feedback;
}
