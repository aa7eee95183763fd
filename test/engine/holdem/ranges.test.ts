import { getGridPosition, getHandCodeAt, HAND_CODES } from '@/engine/holdem/ranges/handCodes';
import { HAND_RANKING } from '@/engine/holdem/ranges/handRanking.generated';
import { countRangeCombos, getRangePercent, getTopRange } from '@/engine/holdem/ranges/rangeSize';

import { measureHandStrength } from '../../../scripts/handRanking/handStrength';

test.each([
  [0, 0, 'AA'],
  [0, 1, 'AKs'],
  [1, 0, 'AKo'],
  [12, 7, '72o'],
  [12, 12, '22'],
])('row %i, column %i is %s', (row, column, expected) => {
  expect(getHandCodeAt(row, column)).toBe(expected);
});

test('getGridPosition inverts the row-by-row order of HAND_CODES', () => {
  const indices = HAND_CODES.map(getGridPosition).map(({ row, column }) => 13 * row + column);
  expect(indices).toEqual([...Array(169).keys()]);
});

test.each([
  ['std52', 1326],
  ['spanish48', 1128],
] as const)('the %s deck has %i combos', (variant, expected) => {
  expect(countRangeCombos(HAND_CODES, variant)).toBe(expected);
});

test('the top 0% is empty', () => {
  expect(getTopRange(0)).toEqual([]);
});

test.each(['std52', 'spanish48'] as const)(
  'a top range of the %s deck is within six combos of its percentage',
  (variant) => {
    for (let percent = 1; percent <= 100; percent++) {
      const actual = getRangePercent(getTopRange(percent, variant), variant);
      expect(Math.abs(actual - percent)).toBeLessThan(0.54);
    }
  },
);

test('the ranking lists each hand once', () => {
  expect([...HAND_RANKING].sort()).toEqual([...HAND_CODES].sort());
});

test('the ranking follows the equity that the engine samples, within sampling error', () => {
  const equities = HAND_RANKING.map((code) => measureHandStrength(code, 10_000));
  const rises = equities.map((equity, index) => equity - Math.min(...equities.slice(0, index + 1)));
  expect(Math.max(...rises)).toBeLessThan(0.025);
});
