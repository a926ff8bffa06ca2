import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from './buildDocuments';
import { layOutMap, longPressMap, moveMapCamera } from './map';
import { pressButton } from './pressButton';

/** Long-presses the Map tab and chooses to add a site there. */
export async function startAddingSite(position = DEFAULT_POSITION) {
  await moveMapCamera(position);
  await longPressMap(position);
  await pressButton('Add site here');
}

export async function fillSiteForm({ name = 'Test Reef', maxDepth = '18' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Max depth'), maxDepth);
  fireEvent.press(screen.getByRole('radio', { name: 'Beginner' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Shore' }));
}

export async function typeMapSearch(searchText: string) {
  await layOutMap();
  const field = screen.getByPlaceholderText('Search places and dive sites');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, searchText);
}
