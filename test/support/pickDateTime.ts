import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';

/** Opens the date or time field named `label`, and confirms `time` in its picker. */
export async function pickDateTime(label: string | RegExp, time: number) {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', time);
}
