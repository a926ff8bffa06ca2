import type { CallableContract } from '@reefcall/core/callableContract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callFunction } from '../../api/callFunction';
import { useServices } from '../../services/appServices';

/** Returns a mutation that calls `contract`, then refetches the collections named in `invalidates`. */
export function useCallable<Input, Output>(
  contract: CallableContract<Input, Output>,
  invalidates: string[] = [],
): UseMutationResult<Output, Error, Input> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (input: Input) => callFunction(firebase, contract, input),
    meta: { invalidates },
  });
}
