import { AppError } from '@reefcall/core/errors';
import { getBlockId, getOtherUserId, type Block } from '@reefcall/core/moderation/block';
import { Filter, type Query, type Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';

/** Returns the query for the blocks that `userId` is on either side of. */
export function createBlocksQuery(services: ProjectServices, userId: string): Query<Block> {
  return services.collections.blocks.where(
    Filter.or(Filter.where('blockerId', '==', userId), Filter.where('blockedId', '==', userId)),
  );
}

/** Returns the users who have blocked `userId` or are blocked by `userId`. */
export async function fetchBlockedUserIds(services: ProjectServices, userId: string): Promise<Set<string>> {
  const blocks = getDocuments(await createBlocksQuery(services, userId).get());
  return new Set(blocks.map((block) => getOtherUserId(block, userId)));
}

/**
 * Throws `not_found` when either user has blocked the other, so the error identifies no blocker. It reads
 * inside `transaction`, so a join cannot commit after a concurrent block.
 */
export async function assertNotBlocked(
  services: ProjectServices,
  transaction: Transaction,
  userId: string,
  authorId: string,
): Promise<void> {
  const { blocks } = services.collections;
  const snapshots = await transaction.getAll(
    blocks.doc(getBlockId(userId, authorId)),
    blocks.doc(getBlockId(authorId, userId)),
  );
  if (snapshots.some((snapshot) => snapshot.exists)) {
    throw new AppError('not_found', `The content is not available to userId=${userId}`);
  }
}
