import type { CallableContract } from '@reefcall/core/callableContract';

import { useCallable } from './query/useCallable';
import { useFeedback, type ConfirmationRequest } from './useFeedback';
import { useWriteGate } from './useWriteGate';

const INVALIDATED_COLLECTIONS = ['groups', 'memberships', 'groupBans'];

interface GroupActionRequest<Input> {
  input: Input;
  /** The `reason` of the write gate. */
  reason: string;
  confirmation?: ConfirmationRequest;
  successMessage: string;
  onSuccess?: () => void;
}

interface GroupAction<Input> {
  isPending: boolean;
  runAction: (request: GroupActionRequest<Input>) => void;
}

/** Calls `contract` after the write gate and an optional confirmation, and shows the result. */
export function useGroupAction<Input>(contract: CallableContract<Input, void>): GroupAction<Input> {
  const { runGatedAction } = useWriteGate();
  const { requestConfirmation, showError, showSuccess } = useFeedback();
  const mutation = useCallable(contract, INVALIDATED_COLLECTIONS);

  async function sendRequest({
    input,
    confirmation,
    successMessage,
    onSuccess,
  }: GroupActionRequest<Input>): Promise<void> {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    await mutation.mutateAsync(input);
    showSuccess(successMessage);
    onSuccess?.();
  }

  return {
    isPending: mutation.isPending,
    runAction: (request) =>
      runGatedAction({ reason: request.reason, onAllowed: () => void sendRequest(request).catch(showError) }),
  };
}
