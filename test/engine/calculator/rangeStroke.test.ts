import * as fc from 'fast-check';

import { getNearestCell, isInCellCorner, listHandsOnLine } from '@/engine/calculator/rangeStroke';
import { getGridPosition, GRID_SIZE, HAND_CODES } from '@/engine/holdem/ranges/handCodes';

test('the diagonal holds only pairs', () => {
  expect(listHandsOnLine(getGridPosition('AA'), getGridPosition('JJ'))).toEqual([
    'AA',
    'KK',
    'QQ',
    'JJ',
  ]);
});

test('a line joins its ends through adjacent cells', () => {
  const cellArbitrary = fc.constantFrom(...HAND_CODES).map(getGridPosition);
  fc.assert(
    fc.property(cellArbitrary, cellArbitrary, (start, end) => {
      const cells = listHandsOnLine(start, end).map(getGridPosition);
      const distances = cells
        .slice(1)
        .map(({ row, column }, index) =>
          Math.max(Math.abs(row - cells[index].row), Math.abs(column - cells[index].column)),
        );
      expect([cells[0], cells.at(-1)]).toEqual([start, end]);
      expect(distances.filter((distance) => distance !== 1)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a point outside the grid maps to the nearest edge cell', () => {
  expect(getNearestCell({ x: 1.2, y: -0.1 })).toEqual(getGridPosition('A2s'));
});

test.each([
  [1.5, 0.5, false],
  [1.5, 0.05, false],
  [1.1, 0.9, true],
])('at cell coordinates (%d, %d), isInCellCorner is %s', (column, row, expected) => {
  expect(isInCellCorner({ x: column / GRID_SIZE, y: row / GRID_SIZE })).toBe(expected);
});
