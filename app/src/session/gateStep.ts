import type { Session } from '../hooks/useSession';
import type { GatedAction } from '../hooks/useWriteGate';

export type GateStep = 'offline' | 'sign_in' | 'account_loading' | 'suspended' | 'safety_notice' | 'allowed';

/** Returns the first condition that stops `action`, or `allowed`. */
export function getGateStep(
  action: Omit<GatedAction, 'reason' | 'onAllowed'>,
  { userId, account }: Pick<Session, 'userId' | 'account'>,
  isOnline: boolean,
): GateStep {
  if (userId === null) return isOnline ? 'sign_in' : 'offline';
  if (!isOnline && !action.allowsOffline) return 'offline';
  if (!account) return 'account_loading';
  if (account.suspended && !action.allowsSuspended) return 'suspended';
  if (action.requiresSafetyNotice && account.safetyAcknowledgedAt === null) return 'safety_notice';
  return 'allowed';
}
