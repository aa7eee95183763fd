import { getGridPosition, getHandCodeAt, HAND_CODES } from '@/engine/holdem/ranges/handCodes';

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
