import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldGroup } from '../../../components/form/FieldGroup';
import { CheckRow } from '../../../components/ui/CheckRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useMyGroups } from '../../../hooks/useGroups';
import { useSession } from '../../../hooks/useSession';
import type { EventFieldProps } from './eventFormValues';

/** Offers the groups that the user organises. It renders nothing when there are none. */
export function GroupField({ form }: EventFieldProps): ReactElement | null {
  const { userId } = useSession();
  const { field } = useController({ control: form.control, name: 'groupId' });
  const groups = useMyGroups().data?.filter((group) => group.ownerId === userId && !group.hidden) ?? [];
  if (groups.length === 0) return null;
  return (
    <FieldGroup label="Group" hint="The event is also listed on the group’s page.">
      <RowGroup>
        {[{ id: null, name: 'No group' }, ...groups].map(({ id, name }) => (
          <CheckRow
            key={String(id)}
            type="radio"
            title={name}
            checked={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
      </RowGroup>
    </FieldGroup>
  );
}
