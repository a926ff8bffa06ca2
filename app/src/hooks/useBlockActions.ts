import { useMutation } from '@tanstack/react-query';

import { createBlock, deleteBlock, type BlockPair } from '../api/blocks';
import { useServices } from '../services/appServices';
import { useFeedback } from './useFeedback';
import { useWriteGate } from './useWriteGate';

interface BlockActions {
  /** Asks for confirmation first. */
  blockUser: (blockedId: string) => void;
  unblockUser: (blockedId: string) => void;
}

export function useBlockActions(): BlockActions {
  const { firebase } = useServices();
  const { runGatedAction } = useWriteGate();
  const { requestConfirmation, showError, showSuccess } = useFeedback();

  const blockMutation = useMutation({
    mutationFn: (pair: BlockPair) => createBlock(firebase, pair),
    onSuccess: () => showSuccess('Blocked. You can undo this in Settings.'),
    onError: showError,
  });
  const unblockMutation = useMutation({
    mutationFn: (pair: BlockPair) => deleteBlock(firebase, pair),
    onSuccess: () => showSuccess('Unblocked'),
    onError: showError,
  });

  async function confirmBlock(pair: BlockPair): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Block this diver?',
      message:
        'You won’t see each other’s content, and you’ll each leave the other’s Beacon and upcoming events. They won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) blockMutation.mutate(pair);
  }

  return {
    blockUser: (blockedId) =>
      runGatedAction({
        reason: 'block this diver',
        allowsSuspended: true,
        onAllowed: (blockerId) => void confirmBlock({ blockerId, blockedId }),
      }),
    unblockUser: (blockedId) =>
      runGatedAction({
        reason: 'unblock this diver',
        allowsSuspended: true,
        onAllowed: (blockerId) => unblockMutation.mutate({ blockerId, blockedId }),
      }),
  };
}
