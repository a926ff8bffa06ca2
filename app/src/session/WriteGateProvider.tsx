import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useLayoutEffect, useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';

import { ERROR_MESSAGES } from '../format/errorMessages';
import { useFeedback } from '../hooks/useFeedback';
import { useSession } from '../hooks/useSession';
import { WriteGateContext, type GatedAction, type WriteGate } from '../hooks/useWriteGate';
import { getGateStep } from './gateStep';

export function WriteGateProvider({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const session = useSession();
  const pendingAction = useRef<GatedAction | null>(null);

  // A callback created before sign-in must see the session after it.
  const latestSession = useRef(session);
  useLayoutEffect(() => {
    latestSession.current = session;
  }, [session]);

  const gate = useMemo((): WriteGate => {
    function runGatedAction(action: GatedAction): void {
      const { userId } = latestSession.current;
      const step = getGateStep(action, latestSession.current, onlineManager.isOnline());
      pendingAction.current = step === 'sign_in' || step === 'safety_notice' ? action : null;

      switch (step) {
        case 'offline':
          return showMessage(`You’re offline. Reconnect to ${action.reason}.`);
        case 'sign_in':
          return navigation.navigate('SignIn', { reason: action.reason });
        case 'account_loading':
          return showMessage('Your account is still loading. Try again in a moment.');
        case 'suspended':
          return showMessage(ERROR_MESSAGES.account_suspended);
        case 'safety_notice':
          return navigation.navigate('SafetyNotice', { requiresAcknowledgement: true });
        case 'allowed':
          return action.onAllowed(userId as string);
      }
    }

    function resumePendingAction(): void {
      if (pendingAction.current) runGatedAction(pendingAction.current);
    }

    function discardPendingAction(): void {
      pendingAction.current = null;
    }

    return { runGatedAction, resumePendingAction, discardPendingAction };
  }, [navigation, showMessage]);

  return <WriteGateContext value={gate}>{children}</WriteGateContext>;
}
