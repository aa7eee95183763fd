import { calculateEquity } from '@/engine/holdem/calculateEquity';
import { calculateNextCards } from '@/engine/holdem/nextCards';
import { runTaskToCompletion, type Task } from '@/engine/tasks/task';

import { buildInput } from './support/inputs';

const FLOP = { board: 'Ks7d2c' };
const TASK_FACTORIES: [string, () => Task<unknown>][] = [
  ['exact preflop', () => calculateEquity(buildInput(['AsKs', 'QQ']), 'exact')],
  ['exact two ranges', () => calculateEquity(buildInput(['TT+', 'AQ+'], FLOP), 'exact')],
  ['exact three seats', () => calculateEquity(buildInput(['AA', 'QQ', '9s8s'], FLOP), 'exact')],
  ['sampled hands', () => calculateEquity(buildInput(['AsKs', 'QhQd']))],
  ['sampled tight ranges', () => calculateEquity(buildInput(Array(5).fill('QQ+,AK')))],
  ['next cards', () => calculateNextCards(buildInput(['AsKd', 'TT+'], FLOP))],
];

describe.each(TASK_FACTORIES)('%s', (_, createTask) => {
  test('yields progress that rises from 0 and stays at most 1', () => {
    const progress = [...createTask()];
    expect(progress).toEqual([...progress].sort((left, right) => left - right));
    expect(progress[0]).toBe(0);
    expect(progress.at(-1)).toBeGreaterThan(0.5);
    expect(progress.at(-1)).toBeLessThanOrEqual(1);
  });

  test('gives the same result when interleaved with other tasks', () => {
    const otherTasks = TASK_FACTORIES.map(([, createOtherTask]) => createOtherTask());
    const task = createTask();
    let step = task.next();
    while (!step.done) {
      otherTasks.forEach((otherTask) => otherTask.next());
      step = task.next();
    }
    expect(step.value).toEqual(runTaskToCompletion(createTask()));
  });
});
