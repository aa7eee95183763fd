import type { Task } from '@/engine/tasks/task';

import type { Clock } from './clock';

const SLICE_DURATION_MS = 12;

export interface TaskOptions {
  readonly signal?: AbortSignal;
  /** Called between slices with the progress in [0, 1]. */
  readonly onProgress?: (progress: number) => void;
}

/** Uses a timer because promises and `setImmediate` do not let React Native handle input. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Starts a time slice. The returned function says whether its time is used up. */
export function startSlice(clock: Clock): () => boolean {
  const deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
  return () => clock.getMonotonicMs() >= deadlineMs;
}

/** Runs `task` in time slices, the first after the current event. Rejects if `signal` aborts. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  clock: Clock,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  for (;;) {
    await yieldToUi();
    if (signal?.aborted) throw new Error('Task stopped because signal was aborted');

    const isSliceOver = startSlice(clock);
    let step = task.next();
    while (!step.done && !isSliceOver()) {
      step = task.next();
    }
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
