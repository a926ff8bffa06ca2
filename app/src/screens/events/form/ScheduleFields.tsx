import type { ReactElement } from 'react';

import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { useFormatters } from '../../../hooks/useFormatters';
import type { EventFieldProps } from './eventFormValues';

export function ScheduleFields({ form }: EventFieldProps): ReactElement {
  const { formatDate, formatTime } = useFormatters();

  function formatValue(time: number): string {
    return `${formatDate(time, 'weekday', 'UTC')} ${formatDate(time, 'withYear', 'UTC')}, ${formatTime(time, 'UTC')}`;
  }

  /** The end follows the start, so the event keeps its length and its itinerary days. */
  function moveEnd(start: number, previousStart: number): void {
    const end = form.getValues('schedule.end');
    const movedEnd = end > previousStart ? end + start - previousStart : end;
    form.setValue('schedule.end', movedEnd, { shouldDirty: true, shouldValidate: true });
  }

  const fieldProps = { control: form.control, mode: 'datetime', timeZone: 'UTC', formatValue } as const;
  return (
    <>
      <FormDateTimeField {...fieldProps} name="schedule.start" label="Starts" onChange={moveEnd} />
      <FormDateTimeField
        {...fieldProps}
        name="schedule.end"
        label="Ends"
        hint="Both in local time where the event takes place."
        onChange={() => void form.trigger('schedule.end')}
      />
    </>
  );
}
