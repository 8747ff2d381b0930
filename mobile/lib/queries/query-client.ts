import { type Endpoint, type EndpointName, endpoints, type RecordType } from '@paraph/api-schema';
import { QueryCache, QueryClient } from '@tanstack/query-core';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';

import { classifyFailure } from '@/lib/errors';
import type { KeyValueStore } from '@/lib/storage/key-value-store';

import { refreshQueries } from './refresh-queries';
import { version as appVersion } from '../../package.json';

const CACHE_KEY_PREFIX = 'query';
/** Increment it when a response changes its shape within one app version. */
const RESPONSE_FORMAT_VERSION = 1;
/** Socket events invalidate what changes, so a screen that is opened again within this time sends no request. */
const STALE_TIME_MS = 10_000;

/** Every query is restored from `cache`, one key each, before its first request is sent. */
export function createQueryClient(cache: KeyValueStore): QueryClient {
  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage: { getItem: cache.readValue, setItem: cache.writeValue, removeItem: cache.deleteValue },
    serialize: (query) => query,
    deserialize: (query) => query,
    prefix: CACHE_KEY_PREFIX,
    // Another release may expect other fields.
    buster: `${appVersion}/${RESPONSE_FORMAT_VERSION}`,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => query.meta?.isPersisted !== false },
  });

  return new QueryClient({
    defaultOptions: {
      queries: { persister: persister.persisterFn, networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (classifyFailure(error) === 'inaccessible') void cache.deleteValue(`${CACHE_KEY_PREFIX}-${query.queryHash}`);
      },
    }),
  });
}

/** Refetches the queries that read any of `recordTypes`. A query's key starts with its endpoint's name. */
export function invalidateRecordTypes(queryClient: QueryClient, recordTypes: RecordType[]): Promise<void> {
  return refreshQueries(queryClient, {
    predicate({ queryKey }) {
      const endpoint: Endpoint | undefined = endpoints[queryKey[0] as EndpointName];
      return recordTypes.some((recordType) => endpoint?.recordTypes.includes(recordType));
    },
  });
}
