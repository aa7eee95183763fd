/**
 * A calculation that can be suspended. It yields its progress in [0, 1] after each batch of work
 * (a few milliseconds on Hermes at most), so that a scheduler can return to the UI or cancel it.
 * Tasks interleave, so a task must not keep state in shared buffers across a yield.
 */
export type Task<Result> = Generator<number, Result, void>;

export function runTaskToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` with its progress mapped onto [`start`, `end`]. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = task.next();
  }
  return step.value;
}
