import type { AccountSettings } from '@reefcall/core/users/user';

import { updateAccountSettings } from '../../api/account';
import { useServices } from '../../services/appServices';
import { useFeedback } from '../useFeedback';
import { useWriteGate } from '../useWriteGate';

/** The session's listener shows a change at once, and reverts it if the server refuses. */
export function useSaveAccountSettings(): (changes: Partial<AccountSettings>, onSaved?: () => void) => void {
  const { firebase } = useServices();
  const { runGatedAction } = useWriteGate();
  const { showError } = useFeedback();

  return (changes, onSaved) =>
    runGatedAction({
      reason: 'change your settings',
      allowsSuspended: true,
      onAllowed: (userId) => void updateAccountSettings(firebase, userId, changes).then(onSaved, showError),
    });
}
