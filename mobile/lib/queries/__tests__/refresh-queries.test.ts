import { QueryClient, QueryObserver } from '@tanstack/query-core';
import { describe, expect, it } from 'vitest';

import { refreshQueries } from '../refresh-queries';

const QUERY_KEY = ['requestCount'];

/** Starts the first request of a query whose data is the number of the request that loaded it. */
function startQuery() {
  const queryClient = new QueryClient();
  let requestCount = 0;
  new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn: async () => ++requestCount }).subscribe(() => {});
  return queryClient;
}

describe('refreshQueries', () => {
  it('repeats a first request that is in flight', async () => {
    const queryClient = startQuery();

    await refreshQueries(queryClient);

    expect(queryClient.getQueryData(QUERY_KEY)).toBe(2);
  });

  it('repeats a first request once for several calls', async () => {
    const queryClient = startQuery();

    await Promise.all([refreshQueries(queryClient), refreshQueries(queryClient)]);

    expect(queryClient.getQueryData(QUERY_KEY)).toBe(2);
  });

  it('sends one request for a query that has data', async () => {
    const queryClient = startQuery();
    await queryClient.refetchQueries();

    await refreshQueries(queryClient);

    expect(queryClient.getQueryData(QUERY_KEY)).toBe(2);
  });
});
