import { useNavigation } from '@react-navigation/native';
import { joinGroupContract, leaveGroupContract } from '@reefcall/core/groups/contracts';
import type { Group } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';

import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Button } from '../../components/ui/Button';
import { useGroupAction } from '../../hooks/useGroupAction';
import { useIsMember } from '../../hooks/useMemberships';
import { useOpenGroupScreen } from '../../hooks/useOpenGroupScreen';
import { useCanManageGroup } from './useCanManageGroup';

interface GroupActionBarProps {
  group: Group;
}

export function GroupActionBar({ group }: GroupActionBarProps): ReactElement {
  const groupId = group.id;
  const navigation = useNavigation();
  const openChat = useOpenGroupScreen('Chat', groupId);
  const isMember = useIsMember(groupId);
  const canManage = useCanManageGroup(group);
  const join = useGroupAction(joinGroupContract);
  const leave = useGroupAction(leaveGroupContract);

  function joinGroup(): void {
    join.runAction({
      input: { groupId },
      reason: 'join this group',
      successMessage: `Welcome to ${group.name}`,
    });
  }

  function leaveGroup(): void {
    leave.runAction({
      input: { groupId },
      reason: 'leave this group',
      confirmation: {
        title: `Leave ${group.name}?`,
        message: group.hidden
          ? 'It passes to its longest-standing member, or is deleted if there is none.'
          : 'You’ll lose the chat and any roles. Your messages stay, and you can join again.',
        confirmLabel: 'Leave group',
        isDestructive: true,
      },
      successMessage: 'You’ve left the group',
    });
  }

  if (!isMember && !canManage) {
    return (
      <BottomActionBar>
        <Button requiresConnection grow label="Join" loading={join.isPending} onPress={joinGroup} />
      </BottomActionBar>
    );
  }

  return (
    <BottomActionBar>
      {!group.hidden && <Button grow label="Open chat" icon="chat-outline" onPress={openChat} />}
      {canManage ? (
        <Button
          label="Manage"
          variant="outline"
          onPress={() => navigation.navigate('GroupRoster', { groupId })}
        />
      ) : (
        <Button
          requiresConnection
          grow={group.hidden}
          label="Leave"
          variant="outline"
          loading={leave.isPending}
          onPress={leaveGroup}
        />
      )}
    </BottomActionBar>
  );
}
