import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/query-core';

/**
 * Refetches the queries that match `filters`. For a query without data, `invalidateQueries` only joins the request in
 * flight, whose response may predate the change. Cancelling that request would let frequent events delay a first load
 * without limit, so it is repeated afterwards.
 */
export async function refreshQueries(queryClient: QueryClient, filters: QueryFilters = {}): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await Promise.all([
    queryClient.invalidateQueries(filters),
    ...loadingQueries.map(({ queryKey }) => refetchAfterFirstLoad(queryClient, queryKey)),
  ]);
}

async function refetchAfterFirstLoad(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
}
