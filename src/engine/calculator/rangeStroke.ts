import { clampValue } from '@/engine/math/arithmetic';

import {
  getHandCodeAt,
  GRID_SIZE,
  normalizeRange,
  type GridPosition,
} from '../holdem/ranges/handCodes';

/** Fractions of the grid's width and height. Both can be outside [0, 1] during a drag. */
export interface GridPoint {
  readonly x: number;
  readonly y: number;
}

/** Manhattan distance from a cell's centre, in cells, beyond which a point is in a corner. */
const CORNER_DISTANCE = 0.65;

export function clampGridIndex(index: number): number {
  return clampValue(index, 0, GRID_SIZE - 1);
}

export function getNearestCell({ x, y }: GridPoint): GridPosition {
  return {
    row: clampGridIndex(Math.floor(y * GRID_SIZE)),
    column: clampGridIndex(Math.floor(x * GRID_SIZE)),
  };
}

/** A drag ignores corners, so that a diagonal stroke does not select the cells beside it. */
export function isInCellCorner({ x, y }: GridPoint): boolean {
  const getCenterDistance = (fraction: number): number =>
    Math.abs(((Math.abs(fraction) * GRID_SIZE) % 1) - 0.5);
  return getCenterDistance(x) + getCenterDistance(y) > CORNER_DISTANCE;
}

/** The hands on the line from `start` to `end`, both included. Pointer events can be cells apart. */
export function listHandsOnLine(start: GridPosition, end: GridPosition): string[] {
  const rowDelta = end.row - start.row;
  const columnDelta = end.column - start.column;
  const stepCount = Math.max(Math.abs(rowDelta), Math.abs(columnDelta));
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const fraction = stepIndex / Math.max(stepCount, 1);
    return getHandCodeAt(
      start.row + Math.round(rowDelta * fraction),
      start.column + Math.round(columnDelta * fraction),
    );
  });
}

export function setHandsSelected(
  range: readonly string[],
  hands: readonly string[],
  isSelected: boolean,
): string[] {
  return normalizeRange(
    isSelected ? [...range, ...hands] : range.filter((code) => !hands.includes(code)),
  );
}
