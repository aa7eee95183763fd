import { createEquityEvaluator } from '@/services/equityEvaluator';

import { buildInput } from '../engine/holdem/support/inputs';
import { createSteppingClock } from '../standIns/steppingClock';

const PREFLOP = buildInput(['AsAh', 'KsKh']);

function createEvaluator() {
  return createEquityEvaluator(createSteppingClock(2));
}

test('uses the default method when none is given', async () => {
  const { result } = await createEvaluator().evaluateEquity(PREFLOP);
  expect(result).toMatchObject({ iterations: 20_000, exact: false });
});

test('uses the requested method', async () => {
  const { result } = await createEvaluator().evaluateEquity(PREFLOP, { method: 'exact' });
  expect(result.perSeat[0].equity).toBeCloseTo(0.82637, 5);
});

test('samples when exact is requested but not offered', async () => {
  const { result } = await createEvaluator().evaluateEquity(buildInput(['30%', '30%']), {
    method: 'exact',
  });
  expect(result.exact).toBe(false);
});

test('reports progress between slices', async () => {
  const onProgress = jest.fn();
  await createEvaluator().evaluateEquity(PREFLOP, { onProgress });
  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
});

test('stops at the first slice after an abort', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const evaluation = createEvaluator().evaluateEquity(PREFLOP, {
    signal: controller.signal,
    onProgress,
  });
  await expect(evaluation).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('rejects an input with a duplicate card', async () => {
  await expect(createEvaluator().evaluateEquity(buildInput(['AsAh', 'AsKh']))).rejects.toThrow(
    'duplicateCard',
  );
});

test('evaluates every next card', async () => {
  const { cards } = await createEvaluator().evaluateNextCards(
    buildInput(['AsAh', 'KsKh'], { board: 'Qs8d4c2h' }),
  );
  expect(cards).toHaveLength(44);
});
