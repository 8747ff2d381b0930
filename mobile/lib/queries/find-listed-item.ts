import type { Page } from '@paraph/api-schema';
import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/query-core';

/** Finds the item with `id` in the loaded pages of the lists that match `filters`. */
export function findListedItem<TItem extends { id: string }>(
  queryClient: QueryClient,
  filters: QueryFilters,
  id: string,
): TItem | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<TItem>>>(filters)
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((item) => item.id === id);
}
