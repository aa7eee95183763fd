import * as fc from 'fast-check';

import { findInputProblems } from '@/engine/holdem/validation';

import fixture from '../../fixtures/holdem-equity.json';
import { calculateByBruteForce, smallInputArbitrary } from './support/bruteForce';
import { buildFixtureInput, buildInput } from './support/inputs';

test.each(fixture.impossible)('finds no joint deal: $name', (fixtureCase) => {
  expect(findInputProblems(buildFixtureInput(fixtureCase))).toMatchObject([
    { kind: 'noJointDeal' },
  ]);
});

test.each([
  ['KK+, Ax', '', []],
  ['KK+, Ax', 'Kh', ['noJointDeal']],
  ['AKo, AQo, KQo', '', []],
  ['AKo, AQo, KQo', 'Ks', ['noJointDeal']],
  ['JJ+, AK', 'JcQd', []],
  ['JJ+, AK', 'JcQdKh', ['noJointDeal']],
])('six seats on %s with dead cards "%s" have the problems %j', (range, dead, expected) => {
  const problems = findInputProblems(buildInput(Array(6).fill(range), { dead }));
  expect(problems.map(({ kind }) => kind)).toEqual(expected);
});

test.each([
  [10, 'AhAdAcJsJh', ['noJointDeal']],
  [11, 'AhAdAcJs', []],
])('an ace with %d kickers, of which other seats hold 10', (_kickerCount, dead, expected) => {
  const problems = findInputProblems(buildInput(['AJ+', 'KK', 'KK', 'QQ', 'QQ', 'JJ'], { dead }));
  expect(problems.map(({ kind }) => kind)).toEqual(expected);
});

test('a missing joint deal names only the seats that conflict', () => {
  const [problem] = findInputProblems(buildInput(['random', 'AA', 'AsKd', 'AA']));
  expect(problem.areas).toEqual([
    { area: 'seat', seatIndex: 1 },
    { area: 'seat', seatIndex: 3 },
  ]);
});

test('an input is valid exactly when a brute force finds a deal', () => {
  const property = fc.property(smallInputArbitrary, (input) => {
    fc.pre(input.board.length > 0);
    expect(findInputProblems(input).length === 0).toBe(calculateByBruteForce(input).dealCount > 0);
  });
  fc.assert(property, { seed: 3, numRuns: 400 });
});
