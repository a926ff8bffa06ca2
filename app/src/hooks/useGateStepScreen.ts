import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useWriteGate } from './useWriteGate';

/**
 * Makes the screen a step of the write gate. When `isComplete` turns true, the screen closes and the
 * pending action resumes. Closing the screen before that discards the action.
 */
export function useGateStepScreen(isComplete: boolean): void {
  const navigation = useNavigation();
  const { resumePendingAction, discardPendingAction } = useWriteGate();
  const canResume = useIsFocused() && isComplete;

  useEffect(() => {
    if (!canResume) return navigation.addListener('beforeRemove', discardPendingAction);
    navigation.goBack();
    resumePendingAction();
    return undefined;
  }, [canResume, discardPendingAction, navigation, resumePendingAction]);
}
