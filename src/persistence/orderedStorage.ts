import type { KeyValueStorage } from '@/services/storage';

/** The stored text, null for a missing key, or the error of a read that failed. */
export type ReadResult = string | null | Error;

/** Applies writes one at a time in call order. Reads include writes that are not stored yet. */
export interface OrderedStorage {
  readValues(keys: readonly string[]): Promise<ReadResult[]>;
  listKeys(): Promise<readonly string[]>;
  /**
   * A null `value` removes the key. Resolves to false if the write failed, in which case it is
   * retried after every later write that succeeds.
   */
  writeValue(key: string, value: string | null): Promise<boolean>;
  /** As `writeValue`, but a failed write is dropped and is the caller's to report. */
  writeValueOnce(key: string, value: string): Promise<boolean>;
  /** Drops every later write. Resolves when the earlier ones have finished. */
  closeStorage(): Promise<void>;
}

interface Write {
  readonly key: string;
  readonly value: string | null;
}

export function createOrderedStorage(
  storage: KeyValueStorage,
  onWriteFailure: () => void,
): OrderedStorage {
  const unstoredWrites = new Map<string, Write>();
  const failedWrites = new Map<string, Write>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function attemptWrite(write: Write): Promise<boolean> {
    const { key, value } = write;
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    } catch {
      return false;
    }
    const unstoredWrite = unstoredWrites.get(key);
    const isSuperseded = unstoredWrite === failedWrites.get(key);
    if (unstoredWrite === write || isSuperseded) unstoredWrites.delete(key);
    failedWrites.delete(key);
    return true;
  }

  function enqueueWrite(write: Write, onFailure?: () => void): Promise<boolean> {
    if (isClosed) return Promise.resolve(false);
    const result = queueTail.then(async () => {
      if (!(await attemptWrite(write))) {
        onFailure?.();
        return false;
      }
      for (const failedWrite of [...failedWrites.values()]) await attemptWrite(failedWrite);
      return true;
    });
    queueTail = result;
    return result;
  }

  async function readStoredValues(keys: readonly string[]): Promise<ReadResult[]> {
    try {
      // Android does not return the pairs in the order of `keys`.
      const values = new Map(await storage.multiGet(keys));
      return keys.map((key) => values.get(key) ?? null);
    } catch {
      // One unreadable value rejects the whole batch.
      return Promise.all(
        keys.map((key) =>
          storage.getItem(key).catch((cause) => new Error(`Cannot read key "${key}"`, { cause })),
        ),
      );
    }
  }

  return {
    async readValues(keys) {
      const writes = keys.map((key) => unstoredWrites.get(key));
      const storedValues = await readStoredValues(keys);
      return writes.map((write, index) => (write ? write.value : storedValues[index]));
    },

    async listKeys() {
      const writes = [...unstoredWrites.values()];
      const storedKeys = await storage.getAllKeys();
      if (writes.length === 0) return storedKeys;
      const keys = new Set(storedKeys);
      for (const { key, value } of writes) {
        if (value === null) keys.delete(key);
        else keys.add(key);
      }
      return [...keys];
    },

    writeValue(key, value) {
      const write = { key, value };
      unstoredWrites.set(key, write);
      return enqueueWrite(write, () => {
        failedWrites.set(key, write);
        onWriteFailure();
      });
    },

    writeValueOnce: (key, value) => enqueueWrite({ key, value }),

    async closeStorage() {
      isClosed = true;
      await queueTail;
    },
  };
}
