import type { ItineraryDay } from '@reefcall/core/events/event';
import { hasItineraryText } from '@reefcall/core/events/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from '../../../components/events/DayNumber';
import { AppText } from '../../../components/ui/AppText';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { joinDetails } from '../../../format/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';

interface ItinerarySectionProps {
  days: ItineraryDay[];
}

export function ItinerarySection({ days }: ItinerarySectionProps): ReactElement | null {
  const { formatDate } = useFormatters();
  if (!days.some(hasItineraryText)) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Itinerary" />
      {days.map((day) => (
        <View key={day.dayIndex} accessible style={styles.day}>
          <DayNumber dayIndex={day.dayIndex} />
          <View style={styles.text}>
            <AppText variant="rowTitle">{day.title || `Day ${day.dayIndex + 1}`}</AppText>
            <AppText variant="secondary">
              {joinDetails([formatDate(Date.parse(day.date), 'short', 'UTC'), day.notes])}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  day: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 1 },
});
