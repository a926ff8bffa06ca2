import { REQUEST_TIMEOUT_MS } from '@reefcall/core/limits';
import { QueryClient } from '@tanstack/react-query';

import { fetchFirstSnapshot, startListener } from './liveSource';

function createSource() {
  const observers = [];
  const unsubscribe = jest.fn();
  const subscribe = (observer) => {
    observers.push(observer);
    return unsubscribe;
  };
  return { queryKey: ['events'], subscribe, observers, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects with a timeout when no snapshot arrives in 20 s', async () => {
  const result = fetchFirstSnapshot(createSource()).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('restarts a listener after an error', () => {
  const source = createSource();
  const queryClient = new QueryClient();
  startListener(queryClient, source);

  source.observers[0].onError(new Error('resource-exhausted'));
  jest.advanceTimersByTime(2000);
  source.observers[1].onData(['event']);

  expect(queryClient.getQueryData(source.queryKey)).toEqual(['event']);
});

it('does not restart a listener that was stopped', () => {
  const source = createSource();
  const stopListener = startListener(new QueryClient(), source);
  source.observers[0].onError(new Error('resource-exhausted'));

  stopListener();
  jest.advanceTimersByTime(60_000);

  expect(source.observers).toHaveLength(1);
});
