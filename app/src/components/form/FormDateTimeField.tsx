import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { joinDetails } from '../../format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/appServices';
import type { DateTimePickerMode, DateTimePickerProps } from '../../services/dateTimePicker/dateTimePicker';
import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

interface FormDateTimeFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<DateTimePickerProps, 'mode' | 'timeZone' | 'min' | 'max'> {
  /** Replaces the default text, which is in the phone's locale. */
  formatValue?: (time: number) => string;
  /** Called after the form value has changed. */
  onChange?: (time: number, previousTime: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** A date or time whose form value is in epoch milliseconds. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  formatValue,
  onChange,
  style,
  ...pickerProps
}: FormDateTimeFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { mode, timeZone } = pickerProps;
  const time: number = field.value;
  const defaultTexts: Record<DateTimePickerMode, string> = {
    date: formatDate(time, 'withYear', timeZone),
    time: formatTime(time, timeZone),
    datetime: joinDetails([formatDate(time, 'short', timeZone), formatTime(time, timeZone)]),
  };

  function confirmTime(newTime: number): void {
    setIsOpen(false);
    field.onChange(newTime);
    onChange?.(newTime, time);
  }

  return (
    <>
      <PickerField
        label={label}
        text={formatValue?.(time) ?? defaultTexts[mode]}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
        error={fieldState.error?.message}
        hint={hint}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={time}
          onConfirm={confirmTime}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
