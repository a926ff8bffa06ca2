import { getBlockId, type Block } from '@reefcall/core/moderation/block';
import { deleteDoc, or, query, serverTimestamp, setDoc, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection, getDocumentReference } from './firestore';
import { runRequest } from './request';

export type BlockPair = Pick<Block, 'blockerId' | 'blockedId'>;

/** Returns the query for the blocks that `userId` is on either side of. */
export function createBlocksQuery(firebase: FirebaseClient, userId: string): Query<Block> {
  return query(
    getCollection(firebase, 'blocks'),
    or(where('blockerId', '==', userId), where('blockedId', '==', userId)),
  );
}

export function createBlock(firebase: FirebaseClient, { blockerId, blockedId }: BlockPair): Promise<void> {
  const id = getBlockId(blockerId, blockedId);
  const block = { id, blockerId, blockedId, createdAt: serverTimestamp() };
  return runRequest(() => setDoc(getDocumentReference(firebase, 'blocks', id), block));
}

export function deleteBlock(firebase: FirebaseClient, { blockerId, blockedId }: BlockPair): Promise<void> {
  return runRequest(() =>
    deleteDoc(getDocumentReference(firebase, 'blocks', getBlockId(blockerId, blockedId))),
  );
}
