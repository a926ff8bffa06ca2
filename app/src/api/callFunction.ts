import type { CallableContract } from '@reefcall/core/callableContract';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { runRequest } from './request';

export async function callFunction<Input, Output>(
  firebase: FirebaseClient,
  contract: CallableContract<Input, Output>,
  input: Input,
): Promise<Output> {
  const sendRequest = httpsCallable<Input, Output>(firebase.functions, contract.name);
  const response = await runRequest(() => sendRequest(input));
  return response.data;
}
