import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { DateTimePickerProps } from './dateTimePicker';
import { PickerSheet } from './PickerSheet';

interface SystemPickerOptions {
  timeZoneName?: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getSystemPickerOptions({ timeZone, min, max }: DateTimePickerProps): SystemPickerOptions {
  return {
    timeZoneName: timeZone,
    minimumDate: min === undefined ? undefined : new Date(min),
    maximumDate: max === undefined ? undefined : new Date(max),
  };
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(new Date(value));
  return (
    <PickerSheet title={title} onDone={() => onConfirm(selectedDate.getTime())} onDismiss={onDismiss}>
      <SystemDateTimePicker
        {...getSystemPickerOptions(props)}
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={selectedDate}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerSheet>
  );
}

/** Android has no `datetime` dialog, so that mode opens the date dialog and then the time dialog. */
function AndroidDateTimePicker(props: DateTimePickerProps): null {
  function openDialog(mode: 'date' | 'time', value: Date): void {
    DateTimePickerAndroid.open({
      ...getSystemPickerOptions(props),
      mode,
      value,
      onValueChange: (_event, date) => {
        if (props.mode === 'datetime' && mode === 'date') openDialog('time', date);
        else props.onConfirm(date.getTime());
      },
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(props.mode === 'time' ? 'time' : 'date', new Date(props.value)),
  );
  useEffect(() => openFirstDialog(), []);
  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateTimePicker {...props} /> : <IosDateTimePicker {...props} />;
}
