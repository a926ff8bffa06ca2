import { fireEvent, screen } from '@testing-library/react-native';

import { submitNewAccount } from '../support/authForm';
import { confirmDialog } from '../support/confirmDialog';
import { pressPin, waitForPins } from '../support/map';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readCollection, seedUser } from '../support/seedDocuments';
import { fillSiteForm, startAddingSite } from '../support/sites';

describe('Acceptance check 2: add a site', () => {
  it('adds a pin, updates its depth and removes it', async () => {
    await renderApp({ user: await seedUser() });

    await startAddingSite();
    await fillSiteForm({ name: 'Test Reef', maxDepth: '18' });
    await pressButton('Save site');
    await screen.findByText('Test Reef is on the map');
    await pressPin('site', { label: 'Test Reef' });
    expect(await screen.findByText('To 18 m')).toBeOnTheScreen();

    await pressButton('More options');
    await pressButton('Edit site');
    fireEvent.changeText(await screen.findByLabelText('Max depth'), '20');
    await pressButton('Save site');
    expect(await screen.findByText('To 20 m')).toBeOnTheScreen();

    await pressButton('More options');
    await pressButton('Delete site');
    await confirmDialog('Delete');
    await screen.findByText('Site deleted');
    await waitForPins('site', []);
  });

  it('takes a guest from a long press through sign-up to a pin at that position', async () => {
    const position = { lat: 27.9612, lng: 34.4401 };
    await renderApp();

    await startAddingSite(position);
    fireEvent.press(await screen.findByRole('tab', { name: 'Create account' }));
    await submitNewAccount();
    expect(await screen.findByText('Hold pin to drag · 27.9612, 34.4401')).toBeOnTheScreen();

    await fillSiteForm({ name: 'Coral Steps' });
    await pressButton('Save site');
    await screen.findByText('Coral Steps is on the map');
    await pressPin('site', { label: 'Coral Steps' });

    expect(await screen.findByText('Community site')).toBeOnTheScreen();
    expect(await screen.findByText('Added by Nadia')).toBeOnTheScreen();
    expect(await readCollection('sites')).toMatchObject([position]);
  });
});
