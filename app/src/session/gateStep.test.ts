import { createDefaultAccount } from '@reefcall/core/users/user';

import { getGateStep } from './gateStep';

const account = createDefaultAccount('user', 0);
const SESSIONS = {
  guest: { userId: null, account: null },
  loading: { userId: 'user', account: undefined },
  active: { userId: 'user', account },
  suspended: { userId: 'user', account: { ...account, suspended: true } },
  acknowledged: { userId: 'user', account: { ...account, safetyAcknowledgedAt: 1 } },
};

it.each([
  ['guest', {}, true, 'sign_in'],
  ['guest', { allowsOffline: true }, false, 'offline'],
  ['loading', {}, true, 'account_loading'],
  ['active', {}, true, 'allowed'],
  ['active', {}, false, 'offline'],
  ['active', { allowsOffline: true }, false, 'allowed'],
  ['active', { requiresSafetyNotice: true }, true, 'safety_notice'],
  ['acknowledged', { requiresSafetyNotice: true }, true, 'allowed'],
  ['suspended', {}, true, 'suspended'],
  ['suspended', { allowsSuspended: true }, true, 'allowed'],
])('session %s with action %j and isOnline=%s gives %s', (sessionName, action, isOnline, expectedStep) => {
  expect(getGateStep(action, SESSIONS[sessionName], isOnline)).toBe(expectedStep);
});
