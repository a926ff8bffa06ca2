import { hasEnded } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResourceView } from '../../../components/ui/ResourceView';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SkeletonList } from '../../../components/ui/SkeletonList';
import { useEventSeries } from '../../../hooks/useEvents';
import { SPACING } from '../../../theme/spacing';
import { OccurrenceRow } from './OccurrenceRow';

interface SeriesSectionProps {
  seriesId: string;
  selectedEventId: string;
  now: number;
  onSelect: (eventId: string) => void;
}

/** The dates of a weekly series, each with its own RSVP. */
export function SeriesSection({
  seriesId,
  selectedEventId,
  now,
  onSelect,
}: SeriesSectionProps): ReactElement {
  const series = useEventSeries(seriesId);
  return (
    <View style={styles.section}>
      <SectionHeader title="Dates" detail="Join each one separately" />
      <ResourceView compact resource={series} skeleton={<SkeletonList count={3} />}>
        {(occurrences) => (
          <RowGroup>
            {occurrences
              .filter((event) => event.id === selectedEventId || !hasEnded(event, now))
              .map((event) => (
                <OccurrenceRow
                  key={event.id}
                  event={event}
                  now={now}
                  isSelected={event.id === selectedEventId}
                  onSelect={() => onSelect(event.id)}
                />
              ))}
          </RowGroup>
        )}
      </ResourceView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
