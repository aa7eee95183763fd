interface Identified {
  readonly id: string;
}

/** Record ids sort by creation time. */
export function compareNewestFirst(left: Identified, right: Identified): number {
  return left.id < right.id ? 1 : -1;
}

/** Each of `changed` replaces the record with the same id, or else is appended. */
export function upsertRecords<Item extends Identified>(
  records: readonly Item[],
  changed: readonly Item[],
): Item[] {
  return [...new Map([...records, ...changed].map((record) => [record.id, record])).values()];
}
