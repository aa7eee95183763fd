import type { Task } from '../tasks/task';

/** Runs `task` as part `partIndex` of `partCount` equal parts, yielding the overall progress. */
export function* runTaskAsPart<Result>(
  task: Task<Result>,
  partIndex: number,
  partCount: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield (partIndex + step.value) / partCount;
    step = task.next();
  }
  return step.value;
}
