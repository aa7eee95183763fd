import type { KeyValueStorage } from '@/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  /** Reads of these keys reject, as Android's do for an oversized value. */
  readonly rejectedKeys: Set<string>;
  /** Called before each write. Returning true makes the write reject. */
  shouldFailWrite: (key: string) => boolean;
  /** Called after each write that succeeds. */
  onWrite: (key: string) => void;
  /** Truncates the value of `key`, so that reads return malformed JSON. */
  corruptValue(key: string): void;
}

export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);

  function readValue(key: string): string | null {
    if (storage.rejectedKeys.has(key)) throw new Error(`Simulated read failure for key "${key}"`);
    return entries.get(key) ?? null;
  }

  function writeValue(key: string, value: string | null): void {
    if (storage.shouldFailWrite(key)) throw new Error(`Simulated write failure for key "${key}"`);
    if (value === null) entries.delete(key);
    else entries.set(key, value);
    storage.onWrite(key);
  }

  const storage: MemoryStorage = {
    entries,
    rejectedKeys: new Set(),
    shouldFailWrite: () => false,
    onWrite: () => undefined,
    corruptValue: (key) => entries.set(key, (entries.get(key) ?? '{}').slice(0, -1)),
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => writeValue(key, null),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => keys.forEach((key) => writeValue(key, null)),
    getAllKeys: async () => [...entries.keys()],
  };
  return storage;
}
