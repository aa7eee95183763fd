import type { Clock } from './clock';
import { startSlice, yieldToUi, type TaskOptions } from './taskRunner';

/** A batch cannot be interrupted, and decoding one session takes milliseconds on Hermes. */
const BATCH_SIZE = 4;

/**
 * The asynchronous counterpart of `runTaskInSlices`, for work that reads or writes storage. Web
 * storage resolves without returning to the UI, so this yields by time. Rejects if `signal` aborts.
 */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: readonly Item[]) => Promise<void>,
  clock: Clock,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  let isSliceOver = startSlice(clock);
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (isSliceOver()) {
      onProgress?.(startIndex / items.length);
      await yieldToUi();
      isSliceOver = startSlice(clock);
    }
    if (signal?.aborted) throw new Error(`signal was aborted at startIndex ${startIndex}`);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
