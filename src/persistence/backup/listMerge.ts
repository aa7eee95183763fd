import type { ZodType } from 'zod/v3';

/** How the entries of a file relate to the records on the device. */
export interface ListMerge<Item> {
  readonly added: Item[];
  /** The device has the same content. */
  duplicateCount: number;
  /** The entries left out because their id belongs to another record or to an earlier entry. */
  readonly conflictNames: string[];
  unreadableCount: number;
}

export function createListMerge<Item>(): ListMerge<Item> {
  return { added: [], duplicateCount: 0, conflictNames: [], unreadableCount: 0 };
}

/** Equal for two flat records that differ only in id, edit time or key order. */
export function getContentKey(item: object): string {
  const fieldNames = Object.keys(item).filter((name) => name !== 'id' && name !== 'updatedAt');
  return JSON.stringify(item, fieldNames.sort());
}

export function planListMerge<Item extends { readonly id: string; readonly name: string }>(
  entries: readonly unknown[],
  schema: ZodType<Item>,
  deviceItems: readonly Item[],
): ListMerge<Item> {
  const merge = createListMerge<Item>();
  const knownIds = new Set(deviceItems.map(({ id }) => id));
  const deviceContentKeys = new Set(deviceItems.map(getContentKey));
  for (const entry of entries) {
    const { data: item } = schema.safeParse(entry);
    if (!item) {
      merge.unreadableCount += 1;
    } else if (deviceContentKeys.has(getContentKey(item))) {
      merge.duplicateCount += 1;
    } else if (knownIds.has(item.id)) {
      merge.conflictNames.push(item.name);
    } else {
      merge.added.push(item);
      knownIds.add(item.id);
    }
  }
  return merge;
}
