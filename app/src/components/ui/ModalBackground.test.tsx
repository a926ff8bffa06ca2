import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Platform, Text } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { FeedbackProvider } from './FeedbackProvider';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

function TestScreen({ sheetTexts = [] }) {
  const { requestConfirmation } = useFeedback();
  return (
    <>
      <Text onPress={() => requestConfirmation({ title: 'Dialog', message: '', confirmLabel: 'OK' })}>
        Screen
      </Text>
      {sheetTexts.map((text) => (
        <Sheet key={text} visible onDismiss={noop}>
          <Text>{text}</Text>
        </Sheet>
      ))}
    </>
  );
}

function Providers({ children }) {
  return (
    <AppThemeProvider colorScheme="light">
      <FeedbackProvider>
        <SheetProvider>{children}</SheetProvider>
      </FeedbackProvider>
    </AppThemeProvider>
  );
}

/** Testing Library's own check also honours `aria-modal`, which Android ignores. */
function isHiddenFromTalkBack(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (element && element.props.importantForAccessibility !== 'no-hide-descendants')
    element = element.parent;
  return element !== null;
}

beforeAll(() => void jest.replaceProperty(Platform, 'OS', 'android'));

it('hides the screen behind a sheet from TalkBack', () => {
  render(<TestScreen sheetTexts={['Sheet']} />, { wrapper: Providers });

  expect(isHiddenFromTalkBack('Screen')).toBe(true);
});

it('restores the screen only when the last sheet closes', () => {
  render(<TestScreen sheetTexts={['First', 'Second']} />, { wrapper: Providers });

  screen.rerender(<TestScreen sheetTexts={['Second']} />);
  expect(isHiddenFromTalkBack('Screen')).toBe(true);

  screen.rerender(<TestScreen />);
  expect(isHiddenFromTalkBack('Screen')).toBe(false);
});

it('leaves only an open dialog to TalkBack', () => {
  render(<TestScreen />, { wrapper: Providers });

  fireEvent.press(screen.getByText('Screen'));

  expect(isHiddenFromTalkBack('Dialog')).toBe(false);
  expect(isHiddenFromTalkBack('Screen')).toBe(true);
});
