import AsyncStorage from '@react-native-async-storage/async-storage';
import { CACHE_STORAGE_KEY } from '@reefcall/app/src/hooks/query/QueryProvider';
import { noop } from 'es-toolkit';

/** Truncates the saved query cache, and silences the error and the warning that TanStack logs on reading it. */
export function corruptQueryCache() {
  jest.spyOn(console, 'error').mockImplementationOnce(noop);
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  return AsyncStorage.setItem(CACHE_STORAGE_KEY, '{"truncated');
}
