import * as fc from 'fast-check';

import { calculateEquity } from '@/engine/holdem/calculateEquity';
import type { EquityInput } from '@/engine/holdem/equity';
import { HAND_CATEGORIES } from '@/engine/holdem/evaluator/handScore';
import { listOfferedMethods } from '@/engine/holdem/methods';
import { runTaskToCompletion } from '@/engine/tasks/task';

import fixture from '../../fixtures/holdem-equity.json';
import { calculateByBruteForce, smallInputArbitrary } from './support/bruteForce';
import { buildFixtureInput, buildInput } from './support/inputs';

function calculateExactEquity(input: EquityInput) {
  return runTaskToCompletion(calculateEquity(input, 'exact'));
}

function listEquities(input: EquityInput) {
  return calculateExactEquity(input).result.perSeat.map((seat) => seat.equity);
}

const exactCases = fixture.cases.filter((fixtureCase) =>
  listOfferedMethods(buildFixtureInput(fixtureCase)).includes('exact'),
);

test.each(exactCases)('matches the reference within 1e-8: $name', (expected) => {
  const { perSeat } = calculateExactEquity(buildFixtureInput(expected)).result;
  for (const figure of ['win', 'tie', 'equity'] as const) {
    const errors = expected[figure].map((value, seatIndex) =>
      Math.abs(perSeat[seatIndex][figure] - value),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-8);
  }
});

test('AcAs has 81.255% against KhKd', () => {
  expect(listEquities(buildInput(['AcAs', 'KhKd']))[0]).toBeCloseTo(0.81255, 5);
});

test('two seats that split the pot leave the third nothing', () => {
  const input = buildInput(['AsQd', 'AcQh', '9s9d'], { board: 'AhKd7c4s2h' });
  expect(listEquities(input)).toEqual([0.5, 0.5, 0]);
});

test('every joint deal of two ranges has the same weight', () => {
  const input = buildInput(['AA,QQ', 'AA,KK'], { board: '2c7d9hJs3c' });
  expect(listEquities(input)[0]).toBeCloseTo(0.34211, 5);
});

test.each([
  ['std52', 1_712_304],
  ['spanish48', 1_086_008],
] as const)('counts every preflop board of the %s deck', (variant, iterations) => {
  const { result } = calculateExactEquity(buildInput(['AsKs', 'QhQd'], { variant }));
  expect(result).toMatchObject({ iterations, exact: true, margin: 0 });
});

test('wins, ties and categories equal a brute force with another evaluator', () => {
  const property = fc.property(smallInputArbitrary, (input) => {
    const { perSeat, dealCount } = calculateByBruteForce(input);
    fc.pre(dealCount > 0);
    const { result, categories } = calculateExactEquity(input);

    expect(result.iterations).toBe(dealCount);
    perSeat.forEach((expected, seatIndex) => {
      expect(result.perSeat[seatIndex].win).toBe(expected.wins / dealCount);
      expect(result.perSeat[seatIndex].tie).toBeCloseTo(expected.ties / dealCount, 10);
      expect(HAND_CATEGORIES.map((category) => categories[seatIndex][category])).toEqual(
        expected.categories.map((count) => count / dealCount),
      );
    });
  });
  fc.assert(property, { seed: 1, numRuns: 120 });
});
