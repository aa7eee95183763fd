import type { ZodType } from 'zod/v3';

import { getSlotKey, type DocumentKey } from './keys';
import type { OrderedStorage, ReadResult } from './orderedStorage';

const MAX_SLOT_COUNT = 20;

export interface OpenDocument<Value> {
  /** The readable slots, oldest first. There are several only after a transient read failure. */
  readonly values: readonly Value[];
  readonly unreadableCount: number;
  /** A null `value` removes the document. */
  saveValue(value: Value | null): Promise<boolean>;
}

function parseSlot<Value>(text: ReadResult, schema: ZodType<Value>): Value | undefined {
  try {
    return typeof text === 'string' ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Opens the JSON value under `documentKey`. An unreadable value is never overwritten: the document
 * continues in the next slot ("presets/2"). Rejects if no slot is usable, as when storage is blocked.
 */
export async function openDocument<Value>(
  storage: OrderedStorage,
  documentKey: DocumentKey,
  schema: ZodType<Value>,
): Promise<OpenDocument<Value>> {
  // Every slot is read: a failed read of a missing key leaves an empty slot before a used one.
  const keys = Array.from({ length: MAX_SLOT_COUNT }, (_, index) =>
    getSlotKey(documentKey, index + 1),
  );
  const texts = await storage.readValues(keys);
  const slotValues = texts.map((text) => parseSlot(text, schema));
  const values = slotValues.filter((value) => value !== undefined);
  const writableKeys = keys.filter((_, index) => slotValues[index] !== undefined);

  // The last used slot takes precedence, so it must hold the latest value.
  const lastUsedIndex = texts.findLastIndex((text) => text !== null);
  if (slotValues[lastUsedIndex] === undefined) {
    if (lastUsedIndex === MAX_SLOT_COUNT - 1) {
      throw new Error(`documentKey "${documentKey}" has no free slot among ${MAX_SLOT_COUNT}`);
    }
    writableKeys.push(keys[lastUsedIndex + 1]);
  }

  return {
    values,
    unreadableCount: texts.filter((text) => text !== null).length - values.length,
    async saveValue(value) {
      const text = value === null ? null : JSON.stringify(value);
      const results = await Promise.all(writableKeys.map((key) => storage.writeValue(key, text)));
      return results.every(Boolean);
    },
  };
}
