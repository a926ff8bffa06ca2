import { useNavigation } from '@react-navigation/native';

import { useWriteGate } from './useWriteGate';

/** Returns a function that opens the Drop Beacon form, after sign-in and the safety notice. */
export function useOpenDropBeacon(): (siteId?: string) => void {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();

  return (siteId) =>
    runGatedAction({
      reason: 'drop a Beacon',
      requiresSafetyNotice: true,
      onAllowed: () => navigation.navigate('DropBeacon', { siteId }),
    });
}
