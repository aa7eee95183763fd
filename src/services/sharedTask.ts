import type { Task } from '@/engine/tasks/task';

/** One calculation that several callers advance. It keeps its progress when a caller stops. */
export interface SharedTask<Result> {
  /** Returns null until the calculation has finished. */
  getResult(): Result | null;
  /** Returns a task that continues the calculation from where it stands. */
  resumeTask(): Task<Result>;
}

/** `createTask` is called on first use, and again if its task has thrown. */
export function createSharedTask<Result>(createTask: () => Task<Result>): SharedTask<Result> {
  let task: Task<Result> | null = null;
  let finalStep: IteratorReturnResult<Result> | null = null;

  function runBatch(): IteratorResult<number, Result> {
    if (finalStep) return finalStep;
    const runningTask = task ?? createTask();
    // A generator that has thrown cannot continue, so it is kept only after a successful batch.
    task = null;
    const step = runningTask.next();
    if (step.done) finalStep = step;
    else task = runningTask;
    return step;
  }

  return {
    getResult: () => (finalStep ? finalStep.value : null),
    *resumeTask() {
      for (let step = runBatch(); ; step = runBatch()) {
        if (step.done) return step.value;
        yield step.value;
      }
    },
  };
}
