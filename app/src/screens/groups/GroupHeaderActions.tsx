import { StackActions, useNavigation } from '@react-navigation/native';
import { deleteGroupContract } from '@reefcall/core/groups/contracts';
import type { Group } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';

import { ContentMenu } from '../../components/ContentMenu';
import { ShareButton } from '../../components/ShareButton';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { useGroupAction } from '../../hooks/useGroupAction';
import { useWriteGate } from '../../hooks/useWriteGate';
import { useCanManageGroup } from './useCanManageGroup';

interface GroupHeaderActionsProps {
  group: Group;
}

export function GroupHeaderActions({ group }: GroupHeaderActionsProps): ReactElement {
  const groupId = group.id;
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();
  const canManage = useCanManageGroup(group);
  const deletion = useGroupAction(deleteGroupContract);

  function editGroup(): void {
    runGatedAction({
      reason: 'edit this group',
      onAllowed: () => navigation.navigate('GroupForm', { groupId }),
    });
  }

  function deleteGroup(): void {
    deletion.runAction({
      input: { groupId },
      reason: 'delete this group',
      confirmation: {
        title: `Delete ${group.name}?`,
        message:
          'The roster and the whole chat are deleted for everyone. Its events stay. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      successMessage: 'Group deleted',
      onSuccess: () => navigation.dispatch(StackActions.popToTop()),
    });
  }

  const organiserActions: SheetAction[] = [
    { label: 'Edit group', icon: 'pencil-outline', onPress: editGroup },
    {
      label: 'Hand over',
      description: 'Choose a new organiser. Then you can leave.',
      icon: 'account-arrow-right-outline',
      onPress: () => navigation.navigate('GroupRoster', { groupId }),
    },
    { label: 'Delete group', icon: 'trash-can-outline', isDestructive: true, onPress: deleteGroup },
  ];

  return (
    <>
      <ShareButton title={group.name} link={{ type: 'group', id: groupId }} />
      <ContentMenu
        content={{ targetType: 'group', targetId: groupId, authorId: group.ownerId }}
        actions={canManage ? organiserActions : []}
      />
    </>
  );
}
