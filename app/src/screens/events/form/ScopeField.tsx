import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SERIES_SCOPE_OPTIONS } from '../../../components/events/seriesScopes';
import { FieldGroup } from '../../../components/form/FieldGroup';
import { CheckRow } from '../../../components/ui/CheckRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { EventFieldProps } from './eventFormValues';

export function ScopeField({ form }: EventFieldProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'scope' });
  return (
    <FieldGroup label="Apply changes to">
      <RowGroup>
        {SERIES_SCOPE_OPTIONS.map(({ scope, label, icon }) => (
          <CheckRow
            key={scope}
            type="radio"
            title={label}
            icon={icon}
            checked={field.value === scope}
            onPress={() => field.onChange(scope)}
          />
        ))}
      </RowGroup>
    </FieldGroup>
  );
}
