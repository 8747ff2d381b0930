/** The part of AsyncStorage that the app uses. */
export interface StringStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface KeyValueStore {
  readValue<TValue>(key: string): Promise<TValue | undefined>;
  writeValue(key: string, value: unknown): Promise<void>;
  deleteValue(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

/** Stores JSON values under `<namespace>:<key>`. */
export function createKeyValueStore(storage: StringStorage, namespace: string): KeyValueStore {
  const keyPrefix = `${namespace}:`;
  return {
    async readValue<TValue>(key: string) {
      const json = await storage.getItem(keyPrefix + key);
      return json === null ? undefined : (JSON.parse(json) as TValue);
    },
    writeValue: (key, value) => storage.setItem(keyPrefix + key, JSON.stringify(value)),
    deleteValue: (key) => storage.removeItem(keyPrefix + key),
    async listKeys(prefix) {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(keyPrefix + prefix)).map((key) => key.slice(keyPrefix.length));
    },
  };
}
