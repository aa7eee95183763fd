import { z } from 'zod/v3';

import { openDocument } from './document';
import type { DocumentKey } from './keys';
import type { OrderedStorage } from './orderedStorage';

export interface ListDocument<Item> {
  /** The items as they were when the document was opened. */
  readonly items: readonly Item[];
  readonly unreadableCount: number;
  saveItems(items: readonly Item[]): Promise<boolean>;
}

/** Opens a JSON array. An invalid entry is skipped, and is written back unchanged on every save. */
export async function openListDocument<Item extends { readonly id: string }>(
  storage: OrderedStorage,
  documentKey: DocumentKey,
  itemSchema: z.ZodType<Item>,
): Promise<ListDocument<Item>> {
  const document = await openDocument(storage, documentKey, z.array(z.unknown()));
  const itemsById = new Map<string, Item>();
  const invalidEntriesByText = new Map<string, unknown>();
  for (const entry of document.values.flat()) {
    const parsed = itemSchema.safeParse(entry);
    if (parsed.success) itemsById.set(parsed.data.id, parsed.data);
    else invalidEntriesByText.set(JSON.stringify(entry), entry);
  }
  return {
    items: [...itemsById.values()],
    unreadableCount: document.unreadableCount + invalidEntriesByText.size,
    saveItems: (items) => document.saveValue([...items, ...invalidEntriesByText.values()]),
  };
}
