import { zodResolver } from '@hookform/resolvers/zod';
import type { DiveEvent } from '@reefcall/core/events/event';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { FormScreen } from '../../../components/ui/FormScreen';
import { Notice } from '../../../components/ui/Notice';
import { formatCount } from '../../../format/text';
import { useToday } from '../../../hooks/useToday';
import { createBlankValues, createValuesFromEvent, eventFormSchema } from './eventFormValues';
import { GroupField } from './GroupField';
import { ItineraryFields } from './ItineraryFields';
import { LocationFields } from './LocationFields';
import { RecurrenceFields } from './RecurrenceFields';
import { ScheduleFields } from './ScheduleFields';
import { ScopeField } from './ScopeField';
import { TypeField } from './TypeField';
import { useSaveEvent } from './useSaveEvent';

interface EventFormProps {
  /** The event to edit, or null to create one. */
  event: DiveEvent | null;
  /** The group that a new event starts with. */
  groupId?: string;
}

export function EventForm({ event, groupId }: EventFormProps): ReactElement {
  const today = useToday();
  const [defaultValues] = useState(() =>
    event ? createValuesFromEvent(event) : createBlankValues(groupId ?? null, today),
  );
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const saveEvent = useSaveEvent(event?.id ?? null);
  const { control } = form;
  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      submitLabel={event ? 'Save changes' : 'Create event'}
      form={form}
      onSubmit={(output) => saveEvent(output, form.getValues('itinerary'))}
    >
      {event && event.attendeeCount > 0 && (
        <Notice
          message={`${formatCount(event.attendeeCount, 'diver is', 'divers are')} going. They’ll be told if you change the time or place.`}
        />
      )}
      {event && event.seriesId !== null && <ScopeField form={form} />}
      <TypeField form={form} />
      <FormTextField control={control} name="title" label="Title" maxLength={TEXT_LIMITS.eventTitle.max} />
      <LocationFields form={form} />
      <AppText variant="label">When</AppText>
      <ScheduleFields form={form} />
      {event === null && <RecurrenceFields form={form} />}
      <AppText variant="label">Details</AppText>
      <FormTextField
        control={control}
        name="description"
        type="multiline"
        label="Description (optional)"
        maxLength={TEXT_LIMITS.eventDescription.max}
      />
      <FormTextField
        control={control}
        name="capacity"
        type="integer"
        label="Capacity (optional)"
        hint="Leave it empty for no limit."
      />
      <ItineraryFields form={form} />
      <GroupField form={form} />
    </FormScreen>
  );
}
