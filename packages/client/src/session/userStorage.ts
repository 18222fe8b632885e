export type StoredItems = Record<string, unknown>;

/** Holds JSON values. A write is visible at once, and its promise resolves when it is stored. */
export interface KeyValueStore {
  getItem: (key: string) => unknown;
  setItem: (key: string, value: unknown) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface UserStorage {
  /** Survives the idle timeout. Sign-out and revocation erase it. */
  drafts: KeyValueStore;
  /** Also survives sign-out and revocation. */
  durable: KeyValueStore;
}

export function createKeyValueStore(
  initialItems: StoredItems = {},
  saveItems: (items: StoredItems) => Promise<void> = () => Promise.resolve(),
): KeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: (key) => items.get(key),
    setItem: (key, value) => saveItems(Object.fromEntries(items.set(key, value))),
    removeItem(key) {
      items.delete(key);
      return saveItems(Object.fromEntries(items));
    },
  };
}

export function createMemoryUserStorage(): UserStorage {
  return { drafts: createKeyValueStore(), durable: createKeyValueStore() };
}
