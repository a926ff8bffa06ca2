import { QueryClient } from '@tanstack/react-query';

import { CACHE_SAVE_INTERVAL_MS, startSavingCache } from './cacheSaving';

jest.useFakeTimers();

/** `savedKeys` gets one entry for each save: the keys of its queries. */
function createSavedClient() {
  const queryClient = new QueryClient();
  const savedKeys = [];
  const persistClient = ({ clientState }) =>
    savedKeys.push(clientState.queries.flatMap(({ queryKey }) => queryKey));
  startSavingCache({ queryClient, persister: { persistClient } });
  return { queryClient, savedKeys };
}

it('saves a burst of changes once', () => {
  const { queryClient, savedKeys } = createSavedClient();

  queryClient.setQueryData(['events'], []);
  queryClient.setQueryData(['groups'], []);
  jest.advanceTimersByTime(3 * CACHE_SAVE_INTERVAL_MS);

  expect(savedKeys).toEqual([['events', 'groups']]);
});

it('saves the removal of a query', () => {
  const { queryClient, savedKeys } = createSavedClient();
  queryClient.setQueryData(['events'], []);
  jest.advanceTimersByTime(CACHE_SAVE_INTERVAL_MS);

  queryClient.removeQueries();
  jest.advanceTimersByTime(CACHE_SAVE_INTERVAL_MS);

  expect(savedKeys).toEqual([['events'], []]);
});
