import type { Clock } from './clock';
import { SLICE_DURATION_MS, yieldToUi, type TaskOptions } from './taskRunner';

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
  let deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (clock.getMonotonicMs() >= deadlineMs) {
      onProgress?.(startIndex / items.length);
      await yieldToUi();
      deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
    }
    if (signal?.aborted) throw new Error(`signal was aborted at startIndex ${startIndex}`);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
