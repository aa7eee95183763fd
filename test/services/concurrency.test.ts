import { ignoreConcurrentCalls } from '@/services/concurrency';

test('a call is ignored while an earlier one is pending', async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const runAction = ignoreConcurrentCalls(action);
  await Promise.all([runAction('first'), runAction('second')]);
  expect(action.mock.calls).toEqual([['first']]);
});

test('a call runs after an earlier one has failed', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('Simulated failure'));
  const runAction = ignoreConcurrentCalls(action);
  await expect(runAction('first')).rejects.toThrow('Simulated failure');
  await runAction('second');
  expect(action).toHaveBeenLastCalledWith('second');
});
