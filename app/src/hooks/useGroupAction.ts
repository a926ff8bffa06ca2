import type { CallableContract } from '@reefcall/core/callableContract';

import { useCallable } from './query/useCallable';
import { useGatedWrite, type GatedWrite } from './useGatedWrite';

const INVALIDATED_COLLECTIONS = ['groups', 'memberships', 'groupBans'];

interface GroupActionRequest<Input> extends Omit<GatedWrite, 'sendRequest'> {
  input: Input;
}

interface GroupAction<Input> {
  isPending: boolean;
  runAction: (request: GroupActionRequest<Input>) => void;
}

/** Calls `contract` after the write gate and an optional confirmation, and shows the result. */
export function useGroupAction<Input>(contract: CallableContract<Input, void>): GroupAction<Input> {
  const runGatedWrite = useGatedWrite();
  const mutation = useCallable(contract, INVALIDATED_COLLECTIONS);

  return {
    isPending: mutation.isPending,
    runAction: ({ input, ...write }) =>
      runGatedWrite({ ...write, sendRequest: () => mutation.mutateAsync(input) }),
  };
}
