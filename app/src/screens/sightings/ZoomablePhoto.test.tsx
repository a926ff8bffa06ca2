import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ZoomablePhoto } from './ZoomablePhoto';

jest.mock('../../hooks/usePhotoUri', () => ({ usePhotoUri: () => 'https://example.com/photo.jpg' }));
jest.useFakeTimers();

const onDismiss = jest.fn();

async function performGesture(testId, event) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [{ ...event, state: State.END }]);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

beforeEach(() => {
  onDismiss.mockClear();
  render(<ZoomablePhoto sighting={{ taxonName: 'Octopus', commonName: null }} onDismiss={onDismiss} />);
});

it.each([
  [150, 1],
  [40, 0],
  [-150, 0],
])(
  'after a drag with translationY=%d, has called onDismiss %d times',
  async (translationY, expectedCount) => {
    await performGesture('pan', { translationY });

    expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
  },
);

it('stays open when a zoomed photo is dragged down', async () => {
  await performGesture('doubleTap', {});

  await performGesture('pan', { translationY: 150 });

  expect(onDismiss).not.toHaveBeenCalled();
});
