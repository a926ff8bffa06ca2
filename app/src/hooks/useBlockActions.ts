import { useMutation } from '@tanstack/react-query';

import { createBlock, deleteBlock, type BlockPair } from '../api/blocks';
import { useServices } from '../services/appServices';
import { useGatedWrite } from './useGatedWrite';

interface BlockActions {
  /** Asks for confirmation first, with `displayName` when it is known. */
  blockUser: (blockedId: string, displayName: string | null) => void;
  unblockUser: (blockedId: string) => void;
}

export function useBlockActions(): BlockActions {
  const { firebase } = useServices();
  const runGatedWrite = useGatedWrite();

  const creation = useMutation({ mutationFn: (pair: BlockPair) => createBlock(firebase, pair) });
  const deletion = useMutation({ mutationFn: (pair: BlockPair) => deleteBlock(firebase, pair) });

  return {
    blockUser: (blockedId, displayName) =>
      runGatedWrite({
        reason: 'block this diver',
        allowsSuspended: true,
        confirmation: {
          title: `Block ${displayName ?? 'this diver'}?`,
          message:
            'You won’t see each other’s content, and you’ll each leave the other’s Beacon and upcoming events. They won’t be told.',
          confirmLabel: 'Block',
          isDestructive: true,
        },
        sendRequest: (blockerId) => creation.mutateAsync({ blockerId, blockedId }),
        successMessage: 'Blocked. You can undo this in Settings.',
      }),
    unblockUser: (blockedId) =>
      runGatedWrite({
        reason: 'unblock this diver',
        allowsSuspended: true,
        sendRequest: (blockerId) => deletion.mutateAsync({ blockerId, blockedId }),
        successMessage: 'Unblocked',
      }),
  };
}
