import type { Block } from '@reefcall/core/moderation/block';
import type { UserAccount } from '@reefcall/core/users/user';
import { createContext, useContext } from 'react';

import { createReadyResource, type Resource } from './query/resource';

export interface Session {
  /** Null for a guest. */
  userId: string | null;
  /** The live `users` document: undefined while it loads; null for a guest or when it does not exist. */
  account: UserAccount | null | undefined;
  /** The blocks that the user is on either side of. */
  blocks: Resource<Block[]>;
  /** The other user of each of `blocks`. */
  blockedUserIds: ReadonlySet<string>;
}

export const GUEST_SESSION: Session = {
  userId: null,
  account: null,
  blocks: createReadyResource([]),
  blockedUserIds: new Set(),
};

export const SessionContext = createContext(GUEST_SESSION);

export function useSession(): Session {
  return useContext(SessionContext);
}
