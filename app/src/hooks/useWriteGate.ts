import { createContext, useContext } from 'react';

export interface GatedAction {
  /** Completes the sign-in heading "Sign in to …", for example "join this event". */
  reason: string;
  /** Runs once the user may write. It can run after sign-in, so use its `userId`, not a captured one. */
  onAllowed: (userId: string) => void;
  requiresSafetyNotice?: boolean;
  /** For chat and the sighting draft. */
  allowsOffline?: boolean;
  /** For blocking, private settings and account removal. */
  allowsSuspended?: boolean;
}

export interface WriteGate {
  /** Runs `action`, after sign-in and the safety notice where needed, or explains why it cannot run. */
  runGatedAction: (action: GatedAction) => void;
  /** Continues the action that opened sign-in or the safety notice. Call it after closing that screen. */
  resumePendingAction: () => void;
  /** Call it when sign-in or the safety notice is closed without completing. */
  discardPendingAction: () => void;
}

export const WriteGateContext = createContext<WriteGate | null>(null);

export function useWriteGate(): WriteGate {
  const gate = useContext(WriteGateContext);
  if (gate === null) throw new Error('useWriteGate requires a WriteGateProvider ancestor');
  return gate;
}
