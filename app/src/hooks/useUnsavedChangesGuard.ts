import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useBackHandler } from './useBackHandler';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks for confirmation before the screen closes with unsaved changes. While `isSaving`, the save
 * handler can navigate and the user cannot, so a failed save always has its form to report to.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, isSaving: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges && !isSaving, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useBackHandler(isSaving, noop);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isSaving });
  }, [navigation, isSaving]);
}
