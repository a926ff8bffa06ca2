import { expandWeeklySeries } from '@reefcall/core/events/schedule';
import { parseAsUtc } from '@reefcall/core/events/wallClock';
import { NUMBER_LIMITS } from '@reefcall/core/limits';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { Badge } from '../../../components/ui/Badge';
import { formatCount } from '../../../format/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';
import { convertScheduleValues, type EventFieldProps } from './eventFormValues';

const RECURRENCE_OPTIONS = [
  { value: false, label: 'Just once' },
  { value: true, label: 'Weekly', icon: 'repeat' },
] as const;

const COUNT_OPTIONS = range(2, NUMBER_LIMITS.occurrenceCount.max + 1).map((count) => ({
  value: String(count),
  label: formatCount(count, 'date'),
}));

function SeriesPreview({ form: { control } }: EventFieldProps): ReactElement {
  const { formatDate } = useFormatters();
  const [schedule, countText] = useWatch({ control, name: ['schedule', 'occurrenceCount'] });
  const occurrenceCount = Number(countText);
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
          <FormSelectField
            control={control}
            name="occurrenceCount"
            options={COUNT_OPTIONS}
            label="Number of dates"
            hint="Divers join each date separately."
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
