import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { callFunction } from '../api/callFunction';
import { useSpeciesSearch } from './useSpeciesSearch';

jest.mock('../api/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../services/appServices', () => ({ useServices: () => ({}) }));

it('keeps the newer response when an earlier one arrives after it', async () => {
  let resolveSlowAnswer: (taxa: object[]) => void = noop;
  const slowAnswer = new Promise((resolve) => {
    resolveSlowAnswer = resolve;
  });
  jest
    .mocked(callFunction)
    .mockReturnValueOnce(slowAnswer)
    .mockResolvedValueOnce([{ taxonName: 'Octopus' }]);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result, rerender } = renderHook(useSpeciesSearch, {
    initialProps: 'oc',
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  rerender('octopus');
  await waitFor(() => expect(result.current?.isSearching).toBe(false), { timeout: 15_000 });

  resolveSlowAnswer([{ taxonName: 'Ocypode' }]);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  rerender('octopus');

  expect(result.current?.data).toEqual([{ taxonName: 'Octopus' }]);
});
