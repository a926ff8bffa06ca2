import { fireEvent, screen, within } from '@testing-library/react-native';

/** Waits for the confirmation dialog, and presses its button named `name`. */
export async function confirmDialog(name: string) {
  const dialog = await screen.findByTestId('confirmation-dialog');
  fireEvent.press(await within(dialog).findByRole('button', { name }));
}
