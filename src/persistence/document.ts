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
  const values: Value[] = [];
  const writableKeys: string[] = [];
  let unreadableCount = 0;

  async function saveValue(value: Value | null): Promise<boolean> {
    const text = value === null ? null : JSON.stringify(value);
    const results = await Promise.all(writableKeys.map((key) => storage.writeValue(key, text)));
    return results.every(Boolean);
  }

  for (let slotNumber = 1; slotNumber <= MAX_SLOT_COUNT; slotNumber++) {
    const key = getSlotKey(documentKey, slotNumber);
    const [text] = await storage.readValues([key]);
    if (text === null) {
      if (writableKeys.length === 0) writableKeys.push(key);
      return { values, unreadableCount, saveValue };
    }
    const value = parseSlot(text, schema);
    if (value === undefined) {
      unreadableCount += 1;
    } else {
      values.push(value);
      writableKeys.push(key);
    }
  }
  throw new Error(`documentKey "${documentKey}" has no free slot among ${MAX_SLOT_COUNT}`);
}
