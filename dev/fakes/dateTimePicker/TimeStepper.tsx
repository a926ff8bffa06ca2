import type { TZDate } from '@date-fns/tz';
import { setHours, setMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

interface TimeStepperProps {
  value: TZDate;
  onChange: (value: TZDate) => void;
}

interface UnitStepperProps {
  unit: 'hour' | 'minute';
  value: number;
  step: number;
  /** The value wraps round to 0 here. */
  modulus: number;
  onChange: (value: number) => void;
}

function UnitStepper({ unit, value, step, modulus, onChange }: UnitStepperProps): ReactElement {
  const { colors } = useTheme();
  const previousValue = (Math.ceil(value / step) * step - step + modulus) % modulus;
  const nextValue = (Math.floor(value / step) * step + step) % modulus;
  return (
    <View style={[styles.unit, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="minus"
        size={20}
        accessibilityLabel={`Earlier ${unit}`}
        onPress={() => onChange(previousValue)}
      />
      <Text style={styles.digits}>{String(value).padStart(2, '0')}</Text>
      <IconButton
        icon="plus"
        size={20}
        accessibilityLabel={`Later ${unit}`}
        onPress={() => onChange(nextValue)}
      />
    </View>
  );
}

export function TimeStepper({ value, onChange }: TimeStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <UnitStepper
        unit="hour"
        value={value.getHours()}
        step={1}
        modulus={24}
        onChange={(hours) => onChange(setHours(value, hours))}
      />
      <Text style={styles.digits}>:</Text>
      <UnitStepper
        unit="minute"
        value={value.getMinutes()}
        step={5}
        modulus={60}
        onChange={(minutes) => onChange(setMinutes(value, minutes))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 8 },
  unit: { flexDirection: 'row', alignItems: 'center', borderRadius: 12 },
  digits: { fontSize: 28, lineHeight: 34, fontWeight: '800', fontVariant: ['tabular-nums'] },
});
