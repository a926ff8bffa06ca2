import { render, screen } from '@testing-library/react-native';

import { AppThemeProvider } from '../theme/AppThemeProvider';
import { ExpandableText } from './ExpandableText';
import { FeedbackProvider } from './ui/FeedbackProvider';

it.each([
  [true, 1],
  [false, 0],
])('with detectsLinks=%s, has a link count of %d', (detectsLinks, expectedLinkCount) => {
  render(
    <FeedbackProvider>
      <ExpandableText detectsLinks={detectsLinks} text="Book at https://example.com/boat" />
    </FeedbackProvider>,
    { wrapper: (props) => <AppThemeProvider colorScheme="light" {...props} /> },
  );

  expect(screen.queryAllByRole('link')).toHaveLength(expectedLinkCount);
});
