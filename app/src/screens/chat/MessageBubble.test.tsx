import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { FeedbackContext } from '../../hooks/useFeedback';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { MessageBubble } from './MessageBubble';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const LINK_URL = 'https://example.com/boat';
const showMessage = jest.fn();
const onLongPress = jest.fn();

function runAccessibilityAction(label) {
  const bubble = screen.getByTestId('message-bubble');
  const { name } = bubble.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <AppThemeProvider colorScheme="light">
      <FeedbackContext value={{ showMessage }}>
        <MessageBubble variant="other" isFirstOfRun text={`Book at ${LINK_URL}.`} onLongPress={onLongPress} />
      </FeedbackContext>
    </AppThemeProvider>,
  );
});

it('opens a pressed link', () => {
  fireEvent.press(screen.getByRole('link', { name: LINK_URL }));

  expect(openURL).toHaveBeenCalledWith(LINK_URL);
});

it('shows a message when openURL rejects', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity handles the intent'));

  fireEvent.press(screen.getByRole('link'));

  await waitFor(() => expect(showMessage).toHaveBeenCalledWith('This link couldn’t be opened.'));
});

it('opens a link by its accessibility action', () => {
  runAccessibilityAction(`Open ${LINK_URL}`);

  expect(openURL).toHaveBeenCalledWith(LINK_URL);
});

it('opens the message options by their accessibility action', () => {
  runAccessibilityAction('Message options');

  expect(onLongPress).toHaveBeenCalled();
});
