import type { AccountRemoval } from '@reefcall/core/accountData/accountRemoval';
import { MINUTE_MS } from '@reefcall/core/time/durations';

import { iteratePages } from '../platform/paging';
import type { ServerServices } from '../services';
import { REMOVAL_STEPS } from './removalSteps';

/** Longer than any function's timeout, so every request that began before the removal has ended. */
const FINAL_PASS_DELAY_MS = 10 * MINUTE_MS;

export async function deleteUserData(
  services: ServerServices,
  { id: userId }: AccountRemoval,
): Promise<void> {
  for (const runStep of REMOVAL_STEPS) await runStep(services, userId);
}

/** Repeats each removal once, which finishes an interrupted one and catches late writes, then closes it. */
export async function finishAccountRemovals(services: ServerServices): Promise<void> {
  const latestCreatedAt = new Date(services.getCurrentTime() - FINAL_PASS_DELAY_MS);
  const dueRemovals = services.collections.accountRemovals.where('createdAt', '<=', latestCreatedAt);

  for await (const page of iteratePages(dueRemovals)) {
    for (const removal of page) {
      await deleteUserData(services, removal.data());
      await removal.ref.delete();
    }
  }
}
