import { runTaskToCompletion } from '@/engine/tasks/task';
import { createSharedTask } from '@/services/sharedTask';

test('a second caller continues where the first stopped', () => {
  const sharedTask = createSharedTask(function* () {
    yield 0.25;
    yield 0.5;
  });

  sharedTask.resumeTask().next();

  expect(sharedTask.resumeTask().next().value).toBe(0.5);
});

test('a task that has thrown starts again for the next caller', () => {
  let attemptCount = 0;
  const sharedTask = createSharedTask(function* () {
    yield 0;
    if (++attemptCount === 1) throw new Error('first attempt failed');
    return attemptCount;
  });

  expect(() => runTaskToCompletion(sharedTask.resumeTask())).toThrow('first attempt failed');
  expect(runTaskToCompletion(sharedTask.resumeTask())).toBe(2);
});
