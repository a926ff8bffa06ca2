import { useNavigation } from '@react-navigation/native';

import { useWriteGate } from './useWriteGate';

/** Returns a function that opens the Log sighting form, after sign-in. Offline, the form keeps a draft. */
export function useOpenLogSighting(siteId?: string): () => void {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();

  return () =>
    runGatedAction({
      reason: 'log a sighting',
      allowsOffline: true,
      onAllowed: () => navigation.navigate('SightingForm', { siteId }),
    });
}
