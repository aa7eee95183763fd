import * as fc from 'fast-check';

import { sumValues } from '@/engine/math/arithmetic';

import { getKnownEvs } from '../../../dev/answer/blackjack';
import { convertPlainInput, evaluateInput, getExactEvaluation } from './support/inputs';
import { evaluateByPlainRecursion, getTotal, type PlainInput } from './support/plainRecursion';
import { calculateSequentialSplitEv } from './support/sequentialSplit';

const SEED = 2027;
const LAST_SPLIT_HAND_COUNT = 3;

const valueArbitrary = fc.noBias(fc.integer({ min: 1, max: 10 }));
const pairArbitrary = valueArbitrary.map((value) => [value, value]);
const nonPairArbitrary = fc
  .array(valueArbitrary, { minLength: 2, maxLength: 4 })
  .filter((values) => {
    const hardTotal = sumValues(values);
    return values[0] !== values[1] && getTotal(hardTotal, values.includes(1)) < 21;
  });

/** Any mix of ranks, some of them exhausted, with too many cards to run out. */
const largeShoeArbitrary = fc
  .array(fc.oneof(fc.nat(2), fc.nat(32)), { minLength: 10, maxLength: 10 })
  .filter((counts) => counts.reduce((sum, count, index) => sum + count * (index + 1), 0) > 140);

function createSmallShoeArbitrary(minLength: number, maxLength: number) {
  return fc
    .array(valueArbitrary, { minLength, maxLength })
    .map((values) =>
      Array.from(
        { length: 10 },
        (_, index) => values.filter((value) => value === index + 1).length,
      ),
    );
}

function createInputArbitrary(
  remaining: fc.Arbitrary<number[]>,
  playerValues: fc.Arbitrary<number[]>,
): fc.Arbitrary<PlainInput> {
  return fc.record({
    remaining,
    playerValues,
    upValue: valueArbitrary,
    h17: fc.boolean(),
    das: fc.boolean(),
  });
}

test('single-hand EVs and the dealer distribution equal the plain recursion', () => {
  const property = fc.property(
    createInputArbitrary(largeShoeArbitrary, nonPairArbitrary),
    (input) => {
      const expected = evaluateByPlainRecursion(input);

      const { actionEvs, dealer } = getExactEvaluation(convertPlainInput(input));

      expect([
        actionEvs.stand,
        actionEvs.hit,
        actionEvs.double ?? 0,
        ...Object.values(dealer),
      ]).toEqual(
        [expected.stand, expected.hit, expected.double ?? 0, ...expected.dealer].map((figure) =>
          expect.closeTo(figure, 11),
        ),
      );
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('the last permitted split equals the plain recursion', () => {
  const property = fc.property(createInputArbitrary(largeShoeArbitrary, pairArbitrary), (input) => {
    const splitHandCount = input.playerValues[0] === 1 ? 1 : LAST_SPLIT_HAND_COUNT;

    const { actionEvs } = getExactEvaluation(convertPlainInput(input, splitHandCount));

    expect(actionEvs.split).toBeCloseTo(evaluateByPlainRecursion(input).split!, 11);
  });
  fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('every EV given on a nearly empty shoe equals the plain recursion', () => {
  const inputArbitrary = createInputArbitrary(createSmallShoeArbitrary(0, 8), nonPairArbitrary);
  const property = fc.property(inputArbitrary, (input) => {
    const actualEntries = Object.entries(getKnownEvs(evaluateInput(convertPlainInput(input))));
    fc.pre(actualEntries.length > 0);

    expect(evaluateByPlainRecursion(input)).toMatchObject(
      Object.fromEntries(actualEntries.map(([action, ev]) => [action, expect.closeTo(ev, 11)])),
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test.each([1, 2, 3])(
  'a split of one of %i hands equals dealing it out card by card',
  (handCount) => {
    const inputArbitrary = createInputArbitrary(createSmallShoeArbitrary(3, 6), pairArbitrary);
    const property = fc.property(
      inputArbitrary,
      fc.nat(3),
      fc.nat(6),
      (baseInput, pairCardCount, tenCount) => {
        const remaining = [...baseInput.remaining];
        remaining[baseInput.playerValues[0] - 1] += pairCardCount;
        remaining[9] += tenCount;
        const input = { ...baseInput, remaining };
        fc.pre(handCount === 1 || input.playerValues[0] !== 1);

        const actual = getKnownEvs(evaluateInput(convertPlainInput(input, handCount))).split;
        fc.pre(actual !== undefined);

        expect(actual).toBeCloseTo(
          calculateSequentialSplitEv(input, LAST_SPLIT_HAND_COUNT - handCount),
          10,
        );
      },
    );
    fc.assert(property, { seed: SEED + handCount, numRuns: 15 });
  },
);
