import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { useWriteGate } from '../../hooks/useWriteGate';

/** What a guest sees, after a tap on an old notification or the end of a session. */
export function SignInPrompt(): ReactElement {
  const { runGatedAction } = useWriteGate();

  function openSignIn(): void {
    runGatedAction({ reason: 'get notifications', allowsSuspended: true, onAllowed: noop });
  }

  return (
    <EmptyState
      icon="bell-outline"
      title="You’re signed out"
      message="Sign in to hear about Beacons near you and the events you join."
      action={{ label: 'Sign in', onPress: openSignIn }}
    />
  );
}
