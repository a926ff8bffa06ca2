import { scheduleSchema } from '@reefcall/core/events/eventSchemas';
import { createItinerary, hasItineraryText } from '@reefcall/core/events/schedule';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from '../../../components/events/DayNumber';
import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { formatCount } from '../../../format/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';
import { convertScheduleValues, type EventFieldProps } from './eventFormValues';

/** One title and notes per calendar day. A one-day event shows them only if they already have text. */
export function ItineraryFields({ form: { control, getValues } }: EventFieldProps): ReactElement | null {
  const { formatDate } = useFormatters();
  const { data: schedule } = scheduleSchema.safeParse(
    convertScheduleValues(useWatch({ control, name: 'schedule' })),
  );
  const days = schedule ? createItinerary(schedule, getValues('itinerary')) : [];
  if (days.length <= 1 && !days.some(hasItineraryText)) return null;
  return (
    <>
      <SectionHeader title="Itinerary" detail={`${formatCount(days.length, 'day')} · optional`} />
      {days.map(({ dayIndex, date }) => (
        <View key={dayIndex} style={styles.day}>
          <View style={styles.heading}>
            <DayNumber dayIndex={dayIndex} />
            <AppText variant="rowTitle">{formatDate(Date.parse(date), 'long', 'UTC')}</AppText>
          </View>
          <FormTextField
            control={control}
            name={`itinerary.${dayIndex}.title`}
            label={`Day ${dayIndex + 1} title`}
            maxLength={TEXT_LIMITS.itineraryTitle.max}
          />
          <FormTextField
            control={control}
            name={`itinerary.${dayIndex}.notes`}
            type="multiline"
            label={`Day ${dayIndex + 1} notes`}
            maxLength={TEXT_LIMITS.itineraryNotes.max}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
