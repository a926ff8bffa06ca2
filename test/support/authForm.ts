import type { Credentials } from '@reefcall/app/src/api/auth';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';

export const NEW_CREDENTIALS: Credentials = { email: 'nadia@example.test', password: 'long enough' };

export async function enterCredentials({ email, password }: Credentials) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

export async function submitSignIn(credentials: Credentials) {
  await enterCredentials(credentials);
  await pressButton('Sign in');
}

/** Signs up as "Nadia". The form must be in its Create account mode. */
export async function submitNewAccount(credentials = NEW_CREDENTIALS) {
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Nadia');
  await enterCredentials(credentials);
  fireEvent.press(screen.getByRole('checkbox', { name: 'I accept the guidelines' }));
  await pressButton('Create account');
}
