import type { SessionSummary } from '@/engine/session/summary';
import { compareNewestFirst } from '@/persistence/recordList';

const PAGE_SIZE = 10;

/** A long load is published in about this many batches, so that its total cost stays linear. */
const MAX_BATCH_COUNT = 20;

/** Tracks which stored sessions have been read, and orders their summaries newest first. */
export interface SummaryIndex {
  hasSessionIds(): boolean;
  /** `sessionIds` is every stored id, newest first. */
  setSessionIds(sessionIds: readonly string[]): void;
  getNextPageIds(): string[];
  /** `page` is the readable sessions among `getNextPageIds()`. */
  addPage(page: readonly SessionSummary[]): void;
  putSummaries(summaries: readonly SessionSummary[]): void;
  removeSummary(sessionId: string): void;
  /** The share of the stored records that has been read, in [0, 1]. */
  getReadFraction(): number;
  /** The number of summaries read since the last `flushSummaries`. */
  getPendingCount(): number;
  isBatchFull(): boolean;
  /** Returns the summaries that are newer than every unread record, so the list has no gaps. */
  flushSummaries(): readonly SessionSummary[];
}

/** Both lists and the result are ordered newest first. */
function mergeSummaries(
  current: readonly SessionSummary[],
  added: readonly SessionSummary[],
): SessionSummary[] {
  const merged: SessionSummary[] = [];
  let addedIndex = 0;
  for (const summary of current) {
    while (addedIndex < added.length && added[addedIndex].id > summary.id) {
      merged.push(added[addedIndex++]);
    }
    merged.push(summary);
  }
  return merged.concat(added.slice(addedIndex));
}

export function createSummaryIndex(): SummaryIndex {
  let storedIds: readonly string[] | undefined;
  let readCount = 0;
  let sorted: readonly SessionSummary[] = [];
  let pending: SessionSummary[] = [];
  // A page that was read before one of these was saved or deleted must not bring it back.
  const changedIds = new Set<string>();

  return {
    hasSessionIds: () => storedIds !== undefined,
    setSessionIds(sessionIds) {
      storedIds = sessionIds;
    },
    getNextPageIds: () => storedIds?.slice(readCount, readCount + PAGE_SIZE) ?? [],
    addPage(page) {
      pending.push(...page);
      readCount += PAGE_SIZE;
    },
    putSummaries(summaries) {
      const addedIds = new Set(summaries.map(({ id }) => id));
      for (const id of addedIds) changedIds.add(id);
      const unchanged = sorted.filter(({ id }) => !addedIds.has(id));
      sorted = mergeSummaries(unchanged, [...summaries].sort(compareNewestFirst));
    },
    removeSummary(sessionId) {
      changedIds.add(sessionId);
      sorted = sorted.filter(({ id }) => id !== sessionId);
    },
    getReadFraction() {
      if (!storedIds) return 0;
      return readCount >= storedIds.length ? 1 : readCount / storedIds.length;
    },
    getPendingCount: () => pending.length,
    isBatchFull() {
      const batchSize = Math.max((storedIds?.length ?? 0) / MAX_BATCH_COUNT, 10 * PAGE_SIZE);
      return pending.length >= batchSize;
    },
    flushSummaries() {
      const unchanged = pending.filter(({ id }) => !changedIds.has(id));
      sorted = mergeSummaries(sorted, unchanged);
      pending = [];
      const firstUnreadId = storedIds?.[readCount];
      return firstUnreadId === undefined ? sorted : sorted.filter(({ id }) => id > firstUnreadId);
    },
  };
}
