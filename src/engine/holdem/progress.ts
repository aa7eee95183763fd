import type { Task } from '../tasks/task';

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
