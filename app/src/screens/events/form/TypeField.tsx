import { EVENT_TYPES } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { EVENT_TYPE_ICONS, EVENT_TYPE_LABELS } from '../../../components/events/eventTypes';
import { FieldGroup } from '../../../components/form/FieldGroup';
import { FilterPill } from '../../../components/ui/FilterPill';
import { PillGroup } from '../../../components/ui/PillGroup';
import type { EventFieldProps } from './eventFormValues';

export function TypeField({ form }: EventFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'type' });
  return (
    <FieldGroup label="Type" error={fieldState.error?.message}>
      <PillGroup>
        {EVENT_TYPES.map((type) => (
          <FilterPill
            key={type}
            label={EVENT_TYPE_LABELS[type]}
            icon={EVENT_TYPE_ICONS[type]}
            iconColor="event"
            selected={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </PillGroup>
    </FieldGroup>
  );
}
