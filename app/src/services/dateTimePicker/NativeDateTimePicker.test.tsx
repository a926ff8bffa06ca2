import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-13T10:00Z');
const PICKED_TIME = new Date('2027-03-13T05:30Z');

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <NativeDateTimePicker mode="datetime" title="Start" value={0} timeZone="Africa/Cairo" {...callbacks} />,
  );
  return callbacks;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

it('opens the Android time dialog on the picked date, in the given time zone', () => {
  const { onConfirm } = renderPicker('android');

  getOpenDialog().onValueChange(null, PICKED_DATE);
  getOpenDialog().onValueChange(null, PICKED_TIME);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE, timeZoneName: 'Africa/Cairo' });
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME.getTime()]]);
});

it('discards the picked date when the Android time dialog is dismissed', () => {
  const { onConfirm, onDismiss } = renderPicker('android');

  getOpenDialog().onValueChange(null, PICKED_DATE);
  getOpenDialog().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms the last iOS value after Done', () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(screen.UNSAFE_getByType('SystemDateTimePicker'), 'valueChange', null, PICKED_DATE);
  fireEvent(screen.UNSAFE_getByType('SystemDateTimePicker'), 'valueChange', null, PICKED_TIME);
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME.getTime()]]);
});
