import * as fc from 'fast-check';

import { calculateEquity, sampleEquity } from '@/engine/holdem/calculateEquity';
import type { EquityInput } from '@/engine/holdem/equity';
import { HAND_CATEGORIES } from '@/engine/holdem/evaluator/handScore';
import type { EquityMethod } from '@/engine/holdem/methods';
import { buildScenario } from '@/engine/holdem/scenario';
import { findInputProblems } from '@/engine/holdem/validation';
import { runTaskToCompletion } from '@/engine/tasks/task';

import fixture from '../../fixtures/holdem-equity.json';
import { smallInputArbitrary } from './support/bruteForce';
import { buildFixtureInput, buildInput } from './support/inputs';

function runMethod(input: EquityInput, method: EquityMethod = 'sample20k') {
  return runTaskToCompletion(calculateEquity(input, method));
}

function sampleWithSeeds(input: EquityInput, dealCount: number, seedCount: number) {
  const scenario = buildScenario(input);
  return Array.from(
    { length: seedCount },
    (_, seed) => runTaskToCompletion(sampleEquity(scenario, dealCount, seed)).result,
  );
}

function expectWithinFiveStandardErrors(actual: number, expected: number, dealCount: number) {
  const standardError = Math.sqrt(Math.abs(expected * (1 - expected)) / dealCount);
  expect(Math.abs(actual - expected)).toBeLessThan(5 * standardError + 1e-8);
}

test.each(fixture.cases)('matches the reference within 5 standard errors: $name', (expected) => {
  const { perSeat, iterations } = runMethod(buildFixtureInput(expected)).result;
  for (const figure of ['win', 'tie', 'equity'] as const) {
    expected[figure].forEach((value, seatIndex) => {
      expectWithinFiveStandardErrors(perSeat[seatIndex][figure], value, iterations);
    });
  }
});

test('equities and categories agree with enumeration on random inputs', () => {
  const property = fc.property(smallInputArbitrary, (input) => {
    fc.pre(findInputProblems(input).length === 0);
    const expected = runMethod(input, 'exact');
    const actual = runTaskToCompletion(sampleEquity(buildScenario(input), 4000));
    expected.result.perSeat.forEach(({ equity }, seatIndex) => {
      expectWithinFiveStandardErrors(actual.result.perSeat[seatIndex].equity, equity, 4000);
      for (const category of HAND_CATEGORIES) {
        const share = expected.categories[seatIndex][category];
        expectWithinFiveStandardErrors(actual.categories[seatIndex][category], share, 4000);
      }
    });
  });
  fc.assert(property, { seed: 2, numRuns: 60 });
});

test.each([
  [['AA,QQ', 'AA,KK']],
  [['random', 'AA,72s', 'AA,KK']],
  [['AKs,AQs,55', 'AKo,QQ', 'AQo,KQs', 'AK,KK']],
])('overlapping ranges %j are dealt without bias', (ranges) => {
  const input = buildInput(ranges, { board: '2c7d9hJs3c', dead: 'Kh' });
  const { perSeat, iterations } = runMethod(input, 'sample100k').result;
  runMethod(input, 'exact').result.perSeat.forEach(({ equity }, seatIndex) => {
    expectWithinFiveStandardErrors(perSeat[seatIndex].equity, equity, iterations);
  });
});

test('AsAh v KsKh is within 1 point of 82% for each of 100 seeds', () => {
  const results = sampleWithSeeds(buildInput(['AsAh', 'KsKh']), 20_000, 100);
  expect(results.filter(({ perSeat }) => Math.abs(perSeat[0].equity - 0.82) > 0.01)).toEqual([]);
});

test.each([
  ['known hands', buildInput(['6h5h', 'AsAd'])],
  ['ranges', buildInput(['TT+,AQ+', '22+,KTs+'], { board: 'Ks7d2c' })],
])('the margin for %s covers the exact equity for about 95%% of seeds', (_, input) => {
  const { equity } = runMethod(input, 'exact').result.perSeat[0];
  const coveredCount = sampleWithSeeds(input, 4000, 200).filter(
    ({ perSeat, margin }) => Math.abs(perSeat[0].equity - equity) <= margin,
  ).length;
  expect(coveredCount).toBeGreaterThanOrEqual(182);
  expect(coveredCount).toBeLessThanOrEqual(198);
});

test('the margin is above 0 when every sampled deal has the same winner', () => {
  const input = buildInput(['AA', 'KK'], { board: 'AsAd7c4h' });
  expect(runMethod(input).result.margin).toBe(3 / 20_000);
});

test.each([
  ['sample20k', 20_000],
  ['sample100k', 100_000],
] as const)('%s records %i deals', (method, iterations) => {
  const { result } = runMethod(buildInput(['AsKs', 'QQ']), method);
  expect(result).toMatchObject({ iterations, exact: false });
});

test('the order of cards and hand codes does not change the answer', () => {
  const original = buildInput(['AsKd', { cards: null, range: ['QQ', 'JTs'] }], {
    board: '2c7d9h',
    dead: '3s4s',
  });
  const reordered = buildInput(['KdAs', { cards: null, range: ['JTs', 'QQ', 'QQ'] }], {
    board: '9h2c7d',
    dead: '4s3s',
  });
  expect(runMethod(reordered)).toEqual(runMethod(original));
});
