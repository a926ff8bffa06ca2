/** `blocks/{blockerId}_{blockedId}`. */
export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  createdAt: number;
}

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

/** Returns the user in `block` who is not `userId`. */
export function getOtherUserId(block: Block, userId: string): string {
  return block.blockerId === userId ? block.blockedId : block.blockerId;
}
