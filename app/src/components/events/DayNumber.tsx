import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';

interface DayNumberProps {
  dayIndex: number;
}

/** The numbered circle of one itinerary day. */
export function DayNumber({ dayIndex }: DayNumberProps): ReactElement {
  const { accents } = useAppTheme();
  return (
    <View style={[styles.circle, { backgroundColor: accents.event.tint }]}>
      <AppText variant="button" color="event" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {dayIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 34,
    height: 34,
    marginVertical: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
