import { render, screen } from '@testing-library/react-native';

import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { StatTile } from './StatTile';

it.each([
  [0, 'Sites'],
  [1, 'Site'],
  [2, 'Sites'],
])('labels a value of %d as "%s"', (value, expectedLabel) => {
  render(
    <AppThemeProvider colorScheme="light">
      <StatTile value={value} label="Sites" singularLabel="Site" />
    </AppThemeProvider>,
  );

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
