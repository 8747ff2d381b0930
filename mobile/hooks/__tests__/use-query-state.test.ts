import { QueryClient, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useQueryState } from '../use-query-state';

const LOAD_ERROR = new Error('attachmentId first was not found');

/** The first request fails, and later ones stay in flight unless `queryFn` is given a result. */
async function renderFailedQuery() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const queryFn = jest.fn(() => new Promise<string>(() => {})).mockRejectedValueOnce(LOAD_ERROR);
  const hook = renderHook(
    ({ queryKey }: { queryKey: string[] }) => {
      const result = useQuery({ queryKey, queryFn }, queryClient);
      return { isFetching: result.isFetching, ...useQueryState(queryKey, result) };
    },
    { initialProps: { queryKey: ['first'] } },
  );
  await waitFor(() => expect(hook.result.current.error).toBe(LOAD_ERROR));
  return { ...hook, queryClient, queryFn };
}

it('keeps the error during a refetch', async () => {
  const { result, queryClient } = await renderFailedQuery();

  act(() => void queryClient.invalidateQueries());

  await waitFor(() => expect(result.current.isFetching).toBe(true));
  expect(result.current.error).toBe(LOAD_ERROR);
});

it('clears the error when a refetch succeeds', async () => {
  const { result, queryFn } = await renderFailedQuery();
  queryFn.mockResolvedValueOnce('content');

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current).toMatchObject({ data: 'content', error: null }));
});

it('has no error while a query that has since succeeded loads again without data', async () => {
  const { result, queryClient, queryFn } = await renderFailedQuery();
  queryFn.mockResolvedValueOnce('content');
  await act(() => result.current.refetch());
  await waitFor(() => expect(result.current.data).toBe('content'));

  act(() => void queryClient.resetQueries());

  await waitFor(() => expect(result.current.isFetching).toBe(true));
  expect(result.current.error).toBeNull();
});

it('has no error while another queryKey loads', async () => {
  const { result, rerender } = await renderFailedQuery();

  rerender({ queryKey: ['second'] });

  expect(result.current).toMatchObject({ isFetching: true, error: null });
});
