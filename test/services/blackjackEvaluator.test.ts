import { createBlackjackServices } from '@/services/blackjackServices';
import { yieldToUi } from '@/services/taskRunner';

import {
  createInput,
  getExactEvaluation,
  type InputOptions,
} from '../engine/blackjack/support/inputs';
import { createSteppingClock } from '../standIns/steppingClock';

const SLOW_INPUT = createInput('22 v 7');

/** Each batch of work appears to take `batchMs`. */
function createEvaluator(batchMs: number) {
  return createBlackjackServices(createSteppingClock(batchMs)).blackjackEvaluator;
}

describe('time limit', () => {
  const TIMED_OUT = { kind: 'estimated', reason: 'timeout', chartAction: 'split', bustChance: 0 };

  test('evaluateHand gives chart-only advice after 500 ms', () => {
    expect(createEvaluator(100).evaluateHand(SLOW_INPUT)).toEqual(TIMED_OUT);
  });

  test('evaluateHandInBackground gives chart-only advice after 500 ms', async () => {
    expect(await createEvaluator(100).evaluateHandInBackground(SLOW_INPUT)).toEqual(TIMED_OUT);
  });

  test('a calculation within the limit is exact', () => {
    expect(createEvaluator(2).evaluateHand(SLOW_INPUT)).toMatchObject({
      kind: 'exact',
      chartAction: 'split',
    });
  });

  test('an input that timed out can be finished without a limit', async () => {
    const evaluator = createEvaluator(100);
    evaluator.evaluateHand(SLOW_INPUT);

    const actual = await evaluator.evaluateHandInBackground(SLOW_INPUT, { timeLimitMs: Infinity });

    expect(actual).toHaveProperty('actionEvs', getExactEvaluation(SLOW_INPUT).actionEvs);
  });

  test('time between slices does not count', async () => {
    const clock = createSteppingClock(2);
    const evaluation =
      createBlackjackServices(clock).blackjackEvaluator.evaluateHandInBackground(SLOW_INPUT);

    await yieldToUi();
    clock.advanceTime(60_000);

    expect((await evaluation).kind).toBe('exact');
  });
});

describe('reuse', () => {
  test('evaluateHand returns the result of a finished background run', async () => {
    const evaluator = createEvaluator(0);
    const expected = await evaluator.evaluateHandInBackground(SLOW_INPUT);

    expect(evaluator.evaluateHand(createInput('22 v 7'))).toBe(expected);
  });

  test('evaluateHand finishes a background run that is under way', async () => {
    const evaluator = createEvaluator(2);
    const backgroundEvaluation = evaluator.evaluateHandInBackground(SLOW_INPUT);
    await yieldToUi();

    const evaluation = evaluator.evaluateHand(SLOW_INPUT);

    expect(await backgroundEvaluation).toBe(evaluation);
  });

  test('interleaved runs do not affect each other', async () => {
    const evaluator = createEvaluator(2);
    const inputs = [SLOW_INPUT, createInput('22 v 7', { seenCodes: '5555' })];

    const actual = await Promise.all(
      inputs.map((input) => evaluator.evaluateHandInBackground(input)),
    );

    expect(actual).toMatchObject(
      inputs.map((input) => ({ actionEvs: getExactEvaluation(input).actionEvs })),
    );
  });

  test.each<InputOptions>([
    { seenCodes: '5' },
    { splitHandCount: 2 },
    { isSurrenderClosed: true },
    { rules: { surrender: 'early', h17: true } },
  ])('an input that differs by %j is calculated separately', (changes) => {
    const evaluator = createEvaluator(0);
    const options = { rules: { surrender: 'early' } } as const;

    const first = evaluator.evaluateHand(createInput('88 v A', options));

    expect(evaluator.evaluateHand(createInput('88 v A', { ...options, ...changes }))).not.toEqual(
      first,
    );
  });

  test('old results are evicted', () => {
    const evaluator = createEvaluator(0);
    const first = evaluator.evaluateHand(createInput('T9 v T'));

    for (let seenCount = 1; seenCount <= 20; seenCount++) {
      evaluator.evaluateHand(createInput('T9 v T', { seenCodes: '2'.repeat(seenCount) }));
    }

    expect(evaluator.evaluateHand(createInput('T9 v T'))).not.toBe(first);
  });
});

describe('refusals', () => {
  test('an aborted background run rejects', async () => {
    const controller = new AbortController();
    const evaluation = createEvaluator(2).evaluateHandInBackground(SLOW_INPUT, {
      signal: controller.signal,
    });

    controller.abort();

    await expect(evaluation).rejects.toThrow('aborted');
  });

  test('a hand that takes no decision is refused', () => {
    expect(() => createEvaluator(0).evaluateHand(createInput('AK v 6'))).toThrow(
      'playerCards "AK"',
    );
  });

  test('a negative count is refused', () => {
    const input = createInput('AA v A', { rules: { decks: 1 }, seenCodes: 'AA' });

    expect(() => createEvaluator(0).evaluateHand(input)).toThrow('counts.A');
  });
});
