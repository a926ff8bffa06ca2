import type { TZDate } from '@date-fns/tz';
import {
  addDays,
  addMonths,
  endOfDay,
  format,
  isSameDay,
  isSameMonth,
  set,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

interface MonthGridProps {
  value: TZDate;
  min: number;
  max: number;
  onChange: (value: TZDate) => void;
}

const CELL_SIZE = 44;
const COLUMN_COUNT = 7;
const ROW_COUNT = 6;

export function MonthGrid({ value, min, max, onChange }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const [month, setMonth] = useState<TZDate>(startOfMonth(value));
  const firstDay = startOfISOWeek(month);
  const days = range(COLUMN_COUNT * ROW_COUNT).map((index) => addDays(firstDay, index));

  function renderDay(day: TZDate): ReactElement {
    if (!isSameMonth(day, month)) return <View key={day.getTime()} style={styles.cell} />;
    const isSelected = isSameDay(day, value);
    const isDisabled = endOfDay(day).getTime() < min || day.getTime() > max;
    return (
      <Pressable
        key={day.getTime()}
        role="button"
        aria-label={format(day, 'd MMMM yyyy')}
        disabled={isDisabled}
        style={[
          styles.cell,
          isSelected && { backgroundColor: colors.primary },
          isDisabled && styles.disabled,
        ]}
        onPress={() => onChange(set(day, { hours: value.getHours(), minutes: value.getMinutes() }))}
      >
        <Text variant="titleMedium" style={isSelected && { color: colors.onPrimary }}>
          {day.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="titleMedium">{format(month, 'MMMM yyyy')}</Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, COLUMN_COUNT).map((day) => (
          <Text
            key={day.getDay()}
            variant="labelSmall"
            style={[styles.weekday, { color: colors.onSurfaceVariant }]}
          >
            {format(day, 'EEE')}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { width: CELL_SIZE * COLUMN_COUNT, flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: CELL_SIZE, paddingBottom: 4, textAlign: 'center' },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: CELL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
