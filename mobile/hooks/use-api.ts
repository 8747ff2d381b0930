import {
  type ApiClient,
  type EndpointName,
  endpoints,
  type Output,
  type Page,
  type RequestInput,
} from '@paraph/api-schema';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListQueryState } from '@/components/ui/item-list';
import { invalidateRecordTypes } from '@/lib/queries/query-client';

import { useWorkspaceRuntime } from './use-workspace';

type PagedEndpointName = { [TName in EndpointName]: Output<TName> extends Page<unknown> ? TName : never }[EndpointName];
type PageItem<TName extends PagedEndpointName> = Output<TName> extends Page<infer TItem> ? TItem : never;

interface ApiQueryOptions {
  isEnabled?: boolean;
  /** For an input that changes as the user types: the last result stays until the next arrives, and none is stored. */
  isTransient?: boolean;
  refetchIntervalMs?: number;
}

/** Reads a GET endpoint: from the phone's cache first, then from the server, and again whenever its records change. */
export function useApiQuery<TName extends EndpointName>(
  endpointName: TName,
  input: RequestInput<TName>,
  options: ApiQueryOptions = {},
): UseQueryResult<Output<TName>> {
  const { api } = useWorkspaceRuntime();
  return useQuery<Output<TName>>({
    queryKey: [endpointName, input],
    queryFn: () => api[endpointName](input),
    ...buildQueryOptions(options),
  });
}

/** `useApiQuery` for a paged list. `data` holds the items of every loaded page. */
export function useApiList<TName extends PagedEndpointName>(
  endpointName: TName,
  input: RequestInput<TName>,
  options: ApiQueryOptions = {},
): ListQueryState<PageItem<TName>> {
  const { api } = useWorkspaceRuntime();
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [endpointName, input, 'pages'],
    queryFn: ({ pageParam }) =>
      api[endpointName]({ ...input, cursor: pageParam ?? undefined }) as Promise<Page<PageItem<TName>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...buildQueryOptions(options),
  });

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // A list reports its end only once, so a call during a refresh waits for that refresh.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const items = data?.pages.flatMap((page) => page.items);
  return {
    data: items,
    error,
    refetch,
    loadNextPage: () => void loadNextPage(),
    isLoadingNextPage: isFetchingNextPage,
  };
}

/** Returns a function that calls the endpoint, and resolves once the affected queries show the change. */
export function useApiMutation<TName extends EndpointName>(endpointName: TName): ApiClient[TName] {
  const { api, queryClient } = useWorkspaceRuntime();

  async function runMutation(input: RequestInput<TName>): Promise<Output<TName>> {
    const output = await api[endpointName](input);
    await invalidateRecordTypes(queryClient, endpoints[endpointName].recordTypes);
    return output;
  }
  return runMutation as ApiClient[TName];
}

function buildQueryOptions({ isEnabled = true, isTransient = false, refetchIntervalMs }: ApiQueryOptions): object {
  return {
    enabled: isEnabled,
    refetchInterval: refetchIntervalMs,
    placeholderData: isTransient ? keepPreviousData : undefined,
    meta: { isPersisted: !isTransient },
  };
}
