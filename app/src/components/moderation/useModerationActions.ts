import { TARGET_TYPE_NOUNS } from '@reefcall/core/moderation/report';
import { useContext } from 'react';

import { useBlockActions } from '../../hooks/useBlockActions';
import { useDisplayName } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { useWriteGate } from '../../hooks/useWriteGate';
import type { SheetAction } from '../ui/ActionSheet';
import type { ReportableContent } from './ReportSheet';
import { OpenReportSheetContext } from './ReportSheetProvider';

/** Returns the Report and Block actions for `content`, or none when it is null or the user's own. */
export function useModerationActions(content: ReportableContent | null): SheetAction[] {
  const { userId } = useSession();
  const { runGatedAction } = useWriteGate();
  const { blockUser } = useBlockActions();
  const authorName = useDisplayName(content?.authorId ?? null);
  const openReportSheet = useContext(OpenReportSheetContext);
  if (content === null) return [];

  const { authorId } = content;
  const noun = TARGET_TYPE_NOUNS[content.targetType];
  const reportAction: SheetAction = {
    label: `Report ${noun}`,
    icon: 'flag-outline',
    onPress: () =>
      runGatedAction({ reason: `report this ${noun}`, onAllowed: () => openReportSheet(content) }),
  };
  if (authorId === null) return [reportAction];
  if (authorId === userId) return [];

  return [
    reportAction,
    {
      label: 'Block this diver',
      icon: 'cancel',
      isDestructive: true,
      onPress: () => blockUser(authorId, authorName),
    },
  ];
}
