import { useNavigation } from '@react-navigation/native';

import { useWriteGate } from './useWriteGate';

/** Returns a function that opens the form for a new event, after sign-in if necessary. */
export function useOpenEventForm(groupId?: string): () => void {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();
  return () =>
    runGatedAction({
      reason: 'create an event',
      onAllowed: () => navigation.navigate('EventForm', { groupId }),
    });
}
