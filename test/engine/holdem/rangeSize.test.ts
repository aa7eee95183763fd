import { HAND_CODES } from '@/engine/holdem/ranges/handCodes';
import { countRangeCombos, getRangePercent, getTopRange } from '@/engine/holdem/ranges/rangeSize';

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
