import type { Task } from '../../tasks/task';

export const STEPS_PER_BATCH = 80;

const BATCH_END = new Error('remainingSteps reached 0 outside runInBatches');

export interface WorkBudget {
  remainingSteps: number;
}

/** Call before each expensive step whose result is then memoised. */
export function spendStep(budget: WorkBudget): void {
  if (budget.remainingSteps === 0) throw BATCH_END;
  budget.remainingSteps -= 1;
}

/**
 * Turns a memoised recursion into a task. `spendStep` unwinds `calculate` at the end of a batch,
 * and the next call returns to the same point through the memo. Recursive generators would
 * allocate on every call, which costs more than the arithmetic.
 */
export function* runInBatches<Result>(budget: WorkBudget, calculate: () => Result): Task<Result> {
  for (;;) {
    try {
      return calculate();
    } catch (error) {
      if (error !== BATCH_END) throw error;
    }
    budget.remainingSteps = STEPS_PER_BATCH;
    // The size of the recursion is not known in advance, so there is no progress to report.
    yield 0;
  }
}
