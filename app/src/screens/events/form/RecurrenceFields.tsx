import { occurrenceCountSchema } from '@reefcall/core/events/eventSchemas';
import { expandWeeklySeries } from '@reefcall/core/events/schedule';
import { parseAsUtc } from '@reefcall/core/events/wallClock';
import { NUMBER_LIMITS } from '@reefcall/core/limits';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormTextField } from '../../../components/form/FormTextField';
import { Badge } from '../../../components/ui/Badge';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';
import { convertScheduleValues, parseCount, type EventFieldProps } from './eventFormValues';

const RECURRENCE_OPTIONS = [
  { value: false, label: 'Just once' },
  { value: true, label: 'Weekly', icon: 'repeat' },
] as const;

function SeriesPreview({ form: { control } }: EventFieldProps): ReactElement | null {
  const { formatDate } = useFormatters();
  const [schedule, countText] = useWatch({ control, name: ['schedule', 'occurrenceCount'] });
  const { data: occurrenceCount } = occurrenceCountSchema.safeParse(parseCount(countText));
  if (occurrenceCount === undefined) return null;
  return (
    <View style={styles.dates}>
      {expandWeeklySeries(convertScheduleValues(schedule), occurrenceCount).map(({ start }) => (
        <Badge key={start} accent="event" label={formatDate(parseAsUtc(start), 'short', 'UTC')} />
      ))}
    </View>
  );
}

export function RecurrenceFields({ form }: EventFieldProps): ReactElement {
  const { control } = form;
  const repeatsWeekly = useWatch({ control, name: 'repeatsWeekly' });
  return (
    <>
      <FormSegmentedField
        control={control}
        name="repeatsWeekly"
        label="Repeats"
        options={RECURRENCE_OPTIONS}
      />
      {repeatsWeekly && (
        <>
          <FormTextField
            control={control}
            name="occurrenceCount"
            type="integer"
            label="Number of dates"
            hint={`Up to ${NUMBER_LIMITS.occurrenceCount.max}. Divers join each date separately.`}
          />
          <SeriesPreview form={form} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
