import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { saveGroupContract } from '@reefcall/core/groups/contracts';
import type { Group } from '@reefcall/core/groups/group';
import { groupFieldsSchema, type GroupFields } from '@reefcall/core/groups/groupSchemas';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/form/FormTextField';
import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { FormScreen } from '../../components/ui/FormScreen';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { useCallable } from '../../hooks/query/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useGroup } from '../../hooks/useGroups';
import { useRequestId } from '../../hooks/useRequestId';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { GroupKindField } from './GroupKindField';
import { HomeAreaField } from './HomeAreaField';

interface GroupFormProps {
  /** Null creates a group. */
  group: Group | null;
}

const NEW_GROUP_FIELDS: GroupFields = { name: '', kind: 'club', description: '', homeArea: null };

function GroupForm({ group }: GroupFormProps): ReactElement {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const requestId = useRequestId();
  const saveMutation = useCallable(saveGroupContract, ['groups']);
  const form = useForm<GroupFields>({
    resolver: zodResolver(groupFieldsSchema),
    defaultValues: group ? pick(group, ['name', 'kind', 'description', 'homeArea']) : NEW_GROUP_FIELDS,
  });

  async function saveGroup(fields: GroupFields): Promise<void> {
    const { groupId } = await saveMutation.mutateAsync({ groupId: group?.id ?? null, requestId, fields });
    showSuccess(group ? 'Group saved' : 'Group created');
    if (group) navigation.goBack();
    else navigation.dispatch(StackActions.replace('GroupDetail', { groupId }));
  }

  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      form={form}
      submitLabel={group ? 'Save changes' : 'Create group'}
      onSubmit={saveGroup}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={TEXT_LIMITS.groupName.max}
      />
      <GroupKindField control={form.control} />
      <HomeAreaField control={form.control} />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        type="multiline"
        hint="Who is it for, and when do you dive?"
        maxLength={TEXT_LIMITS.groupDescription.max}
      />
    </FormScreen>
  );
}

export function GroupFormScreen({ route }: StackScreenProps<'GroupForm'>): ReactElement {
  const groupId = route.params?.groupId;
  const group = useGroup(groupId);
  if (groupId === undefined || group.data) return <GroupForm group={group.data ?? null} />;

  return (
    <FormFallbackScreen title="Edit group">
      <ResourceFallback resource={group} />
    </FormFallbackScreen>
  );
}
