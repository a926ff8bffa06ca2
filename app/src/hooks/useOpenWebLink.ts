import { openURL } from 'expo-linking';

import { useFeedback } from './useFeedback';

/** Returns a function that opens `url` in the phone's browser. */
export function useOpenWebLink(): (url: string) => void {
  const { showMessage } = useFeedback();
  return (url) => void openURL(url).catch(() => showMessage('This link couldn’t be opened.'));
}
