import { expect, it, vi } from 'vitest';

import { AndroidStorage } from '@/lib/chat/__tests__/android-storage';
import { createKeyValueStore, type KeyValueStore } from '@/lib/storage/key-value-store';

import { version as appVersion } from '../../../package.json';
import { createQueryClient } from '../query-client';

const QUERY_KEY = ['listDocuments'];
const ROW_KEY = `query-${JSON.stringify(QUERY_KEY)}`;

function fetchAfterRestart(cache: KeyValueStore, response: string): Promise<string> {
  return createQueryClient(cache).fetchQuery({ queryKey: QUERY_KEY, queryFn: () => response, gcTime: Infinity });
}

async function createFilledCache(): Promise<KeyValueStore> {
  const cache = createKeyValueStore(new AndroidStorage(), 'cache');
  await fetchAfterRestart(cache, 'cached');
  await vi.waitUntil(() => cache.readValue(ROW_KEY), 50_000);
  return cache;
}

it('restores a cached response after a restart', async () => {
  const cache = await createFilledCache();

  expect(await fetchAfterRestart(cache, 'fetched')).toBe('cached');
});

it('ignores a response that the same app version cached in an older format', async () => {
  const cache = await createFilledCache();
  await cache.writeValue(ROW_KEY, { ...(await cache.readValue<object>(ROW_KEY)), buster: appVersion });

  expect(await fetchAfterRestart(cache, 'fetched')).toBe('fetched');
});
