import { setStringAsync } from 'expo-clipboard';

import { useFeedback } from '../../hooks/useFeedback';

export function useCopyText(): (text: string) => void {
  const { showError, showSuccess } = useFeedback();
  return (text) => void setStringAsync(text).then(() => showSuccess('Copied'), showError);
}
