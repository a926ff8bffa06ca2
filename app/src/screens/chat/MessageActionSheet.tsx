import type { Message } from '@reefcall/core/groups/message';
import type { ReactElement } from 'react';

import { useModerationActions } from '../../components/moderation/useModerationActions';
import { ActionSheet, type SheetAction } from '../../components/ui/ActionSheet';
import { useGatedWrite } from '../../hooks/useGatedWrite';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useUserDisplay } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { useCopyText } from './useCopyText';

interface MessageActionSheetProps {
  message: Message;
  isOrganiser: boolean;
  onDelete: (messageId: string) => Promise<void>;
  onDismiss: () => void;
}

export function MessageActionSheet({
  message,
  isOrganiser,
  onDelete,
  onDismiss,
}: MessageActionSheetProps): ReactElement {
  const { userId, blockedUserIds } = useSession();
  const runGatedWrite = useGatedWrite();
  const copyText = useCopyText();
  const author = useUserDisplay(message.userId);
  const { removeMember } = useMemberActions(message, author.hasProfile ? author.displayName : 'this diver');
  const moderationActions = useModerationActions({
    targetType: 'message',
    targetId: message.id,
    authorId: author.hasProfile ? author.id : null,
  });

  function deleteMessage(): void {
    runGatedWrite({
      reason: 'delete this message',
      confirmation: {
        title: 'Delete this message?',
        message: 'It will be deleted for everyone in the group.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      sendRequest: () => onDelete(message.id),
      successMessage: 'Message deleted',
    });
  }

  const copyAction: SheetAction = {
    label: 'Copy text',
    icon: 'content-copy',
    onPress: () => copyText(message.text),
  };
  const deleteAction: SheetAction = {
    label: 'Delete message',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deleteMessage,
  };
  const organiserActions: SheetAction[] = isOrganiser
    ? [
        {
          label: 'Remove from group',
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: removeMember,
        },
      ]
    : [];

  function getActions(): SheetAction[] {
    if (message.userId === userId) return [copyAction, deleteAction];
    // A block hides the author's roster row, so this is the organiser's only way to remove them.
    if (blockedUserIds.has(message.userId)) return [...moderationActions, ...organiserActions];
    return [copyAction, ...moderationActions, ...(author.hasProfile ? organiserActions : [])];
  }

  return <ActionSheet visible title="Message options" actions={getActions()} onDismiss={onDismiss} />;
}
