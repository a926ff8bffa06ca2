import { useFeedback, type ConfirmationRequest } from './useFeedback';
import { useWriteGate, type GatedAction } from './useWriteGate';

export interface GatedWrite extends Omit<GatedAction, 'onAllowed'> {
  confirmation?: ConfirmationRequest;
  sendRequest: (userId: string) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** Returns a function that sends a write after the write gate and its confirmation, and shows the result. */
export function useGatedWrite(): (write: GatedWrite) => void {
  const { runGatedAction } = useWriteGate();
  const { requestConfirmation, showError, showSuccess } = useFeedback();

  return ({ confirmation, sendRequest, successMessage, onSuccess, ...gateOptions }) => {
    async function confirmAndSend(userId: string): Promise<void> {
      if (confirmation && !(await requestConfirmation(confirmation))) return;
      await sendRequest(userId);
      showSuccess(successMessage);
      onSuccess?.();
    }

    runGatedAction({ ...gateOptions, onAllowed: (userId) => void confirmAndSend(userId).catch(showError) });
  };
}
