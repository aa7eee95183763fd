import { runTaskInSlices } from '@/services/taskRunner';

import { createSteppingClock } from '../standIns/steppingClock';

const BATCH_COUNT = 10;

function* runBatches(handleBatch = () => {}) {
  for (let batchIndex = 1; batchIndex <= BATCH_COUNT; batchIndex++) {
    handleBatch();
    yield batchIndex / BATCH_COUNT;
  }
  return 'result';
}

test("resolves with the task's result", async () => {
  expect(await runTaskInSlices(runBatches(), createSteppingClock(5))).toBe('result');
});

test('does no work during the event that starts it', async () => {
  const handleBatch = jest.fn();

  const result = runTaskInSlices(runBatches(handleBatch), createSteppingClock(5));
  await Promise.resolve();

  expect(handleBatch).not.toHaveBeenCalled();
  await result;
});

test('ends a slice by elapsed time and reports its progress', async () => {
  const onProgress = jest.fn();

  await runTaskInSlices(runBatches(), createSteppingClock(5), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.3], [0.6], [0.9]]);
});

test('runs no slice after an abort', async () => {
  const handleBatch = jest.fn();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const result = runTaskInSlices(runBatches(handleBatch), createSteppingClock(5), options);

  await expect(result).rejects.toThrow('aborted');
  expect(handleBatch).toHaveBeenCalledTimes(3);
});

test("rejects with the task's error", async () => {
  const task = runBatches(() => {
    throw new Error('batch failed');
  });

  await expect(runTaskInSlices(task, createSteppingClock(5))).rejects.toThrow('batch failed');
});
