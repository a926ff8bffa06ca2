import { GROUP_KINDS } from '@reefcall/core/groups/group';
import type { GroupFields } from '@reefcall/core/groups/groupSchemas';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FieldGroup } from '../../components/form/FieldGroup';
import { GROUP_KIND_LABELS } from '../../components/groups/groupLabels';
import { CheckRow } from '../../components/ui/CheckRow';
import { IconTile } from '../../components/ui/IconTile';
import { RowGroup } from '../../components/ui/RowGroup';

interface GroupKindFieldProps {
  control: Control<GroupFields>;
}

export function GroupKindField({ control }: GroupKindFieldProps): ReactElement {
  const { field } = useController({ control, name: 'kind' });

  return (
    <FieldGroup label="Kind of group">
      <RowGroup>
        {GROUP_KINDS.map((kind) => (
          <CheckRow
            key={kind}
            type="radio"
            title={GROUP_KIND_LABELS[kind].label}
            subtitle={GROUP_KIND_LABELS[kind].description}
            leading={
              <IconTile
                icon={GROUP_KIND_LABELS[kind].icon}
                accent={kind === field.value ? 'primary' : 'neutral'}
              />
            }
            checked={kind === field.value}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </RowGroup>
    </FieldGroup>
  );
}
