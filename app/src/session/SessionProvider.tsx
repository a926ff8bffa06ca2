import { getOtherUserId } from '@reefcall/core/moderation/block';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createBlocksQuery } from '../api/blocks';
import { useLiveDocument } from '../hooks/query/useDocuments';
import { useLiveLists } from '../hooks/query/useLists';
import { GUEST_SESSION, SessionContext, type Session } from '../hooks/useSession';
import { useServices } from '../services/appServices';
import { useSessionStore } from '../stores/sessionStore';
import { useSignOutCleanup } from './useSignOutCleanup';

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const { firebase } = useServices();
  const userId = useSessionStore((state) => state.userId);

  useEffect(
    () =>
      onAuthStateChanged(firebase.auth, (user) => useSessionStore.setState({ userId: user?.uid ?? null })),
    [firebase],
  );

  const { data: account } = useLiveDocument({ collectionName: 'users', id: userId, isUserData: true });
  const [blocks] = useLiveLists({
    collectionName: 'blocks',
    sources:
      userId === null ? [] : [{ queryKey: [userId], createQuery: () => createBlocksQuery(firebase, userId) }],
    isUserData: true,
  });
  useSignOutCleanup(userId);

  const session = useMemo((): Session => {
    if (userId === null || blocks === undefined) return GUEST_SESSION;
    const blockedUserIds = new Set(blocks.data?.map((block) => getOtherUserId(block, userId)));
    return { userId, account, blocks, blockedUserIds };
  }, [account, blocks, userId]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
