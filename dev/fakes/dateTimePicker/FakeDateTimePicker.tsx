import { TZDate } from '@date-fns/tz';
import type { DateTimePickerProps } from '@reefcall/app/src/services/dateTimePicker/dateTimePicker';
import { PickerSheet } from '@reefcall/app/src/services/dateTimePicker/PickerSheet';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from './MonthGrid';
import { TimeStepper } from './TimeStepper';

/** A test picks a time with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', epochMs)`. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  min = -Infinity,
  max = Infinity,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [selectedTime, setSelectedTime] = useState(value);
  const selectedDate = new TZDate(selectedTime, timeZone);

  function selectDate(date: Date): void {
    setSelectedTime(clamp(date.getTime(), min, max));
  }

  return (
    <PickerSheet title={title} onDone={() => onConfirm(selectedTime)} onDismiss={onDismiss}>
      <View testID="date-time-picker" style={styles.content}>
        {mode !== 'time' && <MonthGrid value={selectedDate} min={min} max={max} onChange={selectDate} />}
        {mode !== 'date' && <TimeStepper value={selectedDate} onChange={selectDate} />}
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
