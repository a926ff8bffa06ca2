import { resolveReportContract, undoResolutionContract } from '@reefcall/core/moderation/contracts';
import {
  TARGET_COLLECTIONS,
  TARGET_TYPE_NOUNS,
  type ModerationAction,
  type ReportCase,
} from '@reefcall/core/moderation/report';
import { useQueryClient } from '@tanstack/react-query';

import { OUTCOME_LABELS } from '../../format/moderationLabels';
import { removePagedItem } from '../../hooks/query/cachedLists';
import { useCallable } from '../../hooks/query/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useDisplayName } from '../../hooks/useProfiles';
import { useWriteGate } from '../../hooks/useWriteGate';

interface CaseActions {
  resolveCase: (action: ModerationAction) => void;
  undoResolution: () => void;
  isPending: boolean;
}

/** The case leaves its list at once, so a moderator never waits between cases. A failure restores it. */
export function useCaseActions({ id: caseId, authorId, targetType }: ReportCase): CaseActions {
  const queryClient = useQueryClient();
  const { runGatedAction } = useWriteGate();
  const { requestConfirmation, showError, showMessage, showSuccess } = useFeedback();
  const affectedCollections = ['reportCases', TARGET_COLLECTIONS[targetType]];
  const resolveMutation = useCallable(resolveReportContract, affectedCollections);
  const undoMutation = useCallable(undoResolutionContract, affectedCollections);
  const authorName = useDisplayName(authorId);
  const noun = TARGET_TYPE_NOUNS[targetType];

  function confirmAction(action: ModerationAction): Promise<boolean> {
    if (action === 'dismiss') return Promise.resolve(true);
    const prompt =
      action === 'remove'
        ? {
            title: `Remove this ${noun}?`,
            message: 'Only its author and moderators will see it.',
            confirmLabel: 'Remove',
          }
        : {
            title: `Suspend ${authorName ?? 'the author'}?`,
            message: `This also removes the ${noun}. They can browse, but can’t post or join.`,
            confirmLabel: 'Suspend',
          };
    return requestConfirmation({ ...prompt, isDestructive: true });
  }

  async function sendUndo(): Promise<void> {
    removePagedItem(queryClient, 'reportCases', caseId);
    await undoMutation.mutateAsync({ caseId });
    showSuccess('Undone. It’s back in the queue.');
  }

  async function sendResolution(action: ModerationAction): Promise<void> {
    if (!(await confirmAction(action))) return;
    removePagedItem(queryClient, 'reportCases', caseId);
    await resolveMutation.mutateAsync({ caseId, action });
    showMessage(OUTCOME_LABELS[action], { label: 'Undo', onPress: () => runModeratorAction(sendUndo) });
  }

  function runModeratorAction(sendRequest: () => Promise<void>): void {
    runGatedAction({ reason: 'moderate', onAllowed: () => void sendRequest().catch(showError) });
  }

  return {
    resolveCase: (action) => runModeratorAction(() => sendResolution(action)),
    undoResolution: () => runModeratorAction(sendUndo),
    // The list recycles a row for the next case while this request is still pending.
    isPending: [resolveMutation, undoMutation].some(
      (mutation) => mutation.isPending && mutation.variables.caseId === caseId,
    ),
  };
}
