import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { useServices } from '../services/appServices';
import { useFeedback } from './useFeedback';

/** Returns a function that starts an e-mail to support, or shows the address on a phone with no mail app. */
export function useContactSupport(): () => void {
  const { supportEmail } = useServices();
  const { showMessage } = useFeedback();

  function showAddress(): void {
    showMessage(`Write to ${supportEmail}`, {
      label: 'Copy',
      onPress: () => void setStringAsync(supportEmail),
    });
  }

  return () => void openURL(`mailto:${supportEmail}`).catch(showAddress);
}
