import type { EventSummary } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getAccentToken } from '../../theme/accents';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';

interface EventDateTileProps {
  event: EventSummary;
  /** Takes the width of an `IconTile`, so that the text of mixed rows lines up. */
  compact?: boolean;
}

/** The month and day of the start, in the event's time zone. */
export function EventDateTile({ event, compact = false }: EventDateTileProps): ReactElement {
  const { accents } = useAppTheme();
  const { formatDate } = useFormatters();
  const accent = event.status === 'cancelled' ? 'neutral' : 'event';
  const color = getAccentToken(accent);
  return (
    <View style={[styles.tile, compact && styles.compactTile, { backgroundColor: accents[accent].tint }]}>
      <AppText variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.month}>
        {formatDate(event.startAt, 'shortMonth', event.timeZone)}
      </AppText>
      <AppText variant="heading" color={color} style={styles.day}>
        {formatDate(event.startAt, 'day', event.timeZone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  compactTile: { minWidth: 46, paddingVertical: SPACING.xs },
  month: { fontWeight: '700' },
  day: { fontSize: 22, lineHeight: 26 },
});
