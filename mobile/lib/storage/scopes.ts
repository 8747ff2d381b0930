import type { FileStore } from '@/device/file-store';

import { createBoundedStorage } from './bounded-storage';
import { createKeyValueStore, type KeyValueStore, type StringStorage } from './key-value-store';

/** The phone's data for one membership. Its `scopeId` is the member id, which is unique to a user and a workspace. */
export interface Scope {
  scopeId: string;
  /** For the outbox and drafts. It is never evicted. */
  storage: KeyValueStore;
  /** For copies of server data. It is bounded, and evicts the least recently used rows. */
  cache: KeyValueStore;
}

export interface Scopes {
  openScope(scopeId: string): Scope;
  eraseCache(scopeId: string): Promise<void>;
  /** Erases the cache, the storage and the files. */
  eraseScope(scopeId: string): Promise<void>;
}

export function createScopes(deviceStorage: StringStorage, fileStore: Pick<FileStore, 'deleteScope'>): Scopes {
  const boundedStorage = createBoundedStorage(deviceStorage);
  const erasedScopeIds = new Set<string>();

  /** A response that arrives after sign-out must not write into the erased scope. */
  function createScopedStore(storage: StringStorage, kind: string, scopeId: string): KeyValueStore {
    const store = createKeyValueStore(storage, `${kind}:${scopeId}`);
    return {
      ...store,
      async writeValue(key, value) {
        if (!erasedScopeIds.has(scopeId)) await store.writeValue(key, value);
      },
    };
  }

  function getScope(scopeId: string): Scope {
    return {
      scopeId,
      storage: createScopedStore(deviceStorage, 'data', scopeId),
      cache: createScopedStore(boundedStorage, 'cache', scopeId),
    };
  }

  return {
    openScope(scopeId) {
      erasedScopeIds.delete(scopeId);
      return getScope(scopeId);
    },
    eraseCache: (scopeId) => clearStore(getScope(scopeId).cache),
    async eraseScope(scopeId) {
      erasedScopeIds.add(scopeId);
      const { storage, cache } = getScope(scopeId);
      await Promise.all([clearStore(storage), clearStore(cache), fileStore.deleteScope(scopeId)]);
    },
  };
}

async function clearStore(store: KeyValueStore): Promise<void> {
  const keys = await store.listKeys('');
  await Promise.all(keys.map((key) => store.deleteValue(key)));
}
