import { useNavigation } from '@react-navigation/native';
import { REQUEST_TIMEOUT_MS } from '@reefcall/core/limits';
import { onlineManager } from '@tanstack/react-query';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { ERROR_MESSAGES } from '../format/errorMessages';
import { useFeedback } from '../hooks/useFeedback';
import { useSession } from '../hooks/useSession';
import { WriteGateContext, type GatedAction, type WriteGate } from '../hooks/useWriteGate';
import { getGateStep, type GateStep } from './gateStep';

const RESUMABLE_STEPS: GateStep[] = ['sign_in', 'account_loading', 'safety_notice'];

export function WriteGateProvider({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const session = useSession();
  const pendingAction = useRef<GatedAction | null>(null);
  const [isAwaitingAccount, setIsAwaitingAccount] = useState(false);

  // A callback created before sign-in must see the session after it.
  const latestSession = useRef(session);
  useLayoutEffect(() => {
    latestSession.current = session;
  }, [session]);

  const gate = useMemo((): WriteGate => {
    function runGatedAction(action: GatedAction): void {
      const { userId } = latestSession.current;
      const step = getGateStep(action, latestSession.current, onlineManager.isOnline());
      pendingAction.current = RESUMABLE_STEPS.includes(step) ? action : null;
      setIsAwaitingAccount(step === 'account_loading');

      switch (step) {
        case 'offline':
          return showMessage(`You’re offline. Reconnect to ${action.reason}.`);
        case 'sign_in':
          return navigation.navigate('SignIn', { reason: action.reason });
        case 'account_loading':
          return;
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

  const hasAccount = Boolean(session.account);
  useEffect(() => {
    if (!isAwaitingAccount) return undefined;
    if (hasAccount) return gate.resumePendingAction();

    const timer = setTimeout(() => {
      setIsAwaitingAccount(false);
      gate.discardPendingAction();
      showMessage(ERROR_MESSAGES.timeout);
    }, REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [gate, hasAccount, isAwaitingAccount, showMessage]);

  return <WriteGateContext value={gate}>{children}</WriteGateContext>;
}
