import type { Rank } from '@/engine/cards/card';

/** The centre of a pip on a 100 × 140 card. */
type PipPosition = readonly [x: number, y: number];

function listSidePips(...rows: number[]): PipPosition[] {
  return rows.flatMap((y): PipPosition[] => [
    [35, y],
    [65, y],
  ]);
}

function listCenterPips(...rows: number[]): PipPosition[] {
  return rows.map((y) => [50, y]);
}

/** Court cards and aces have no entry. */
export const PIP_LAYOUTS: Partial<Record<Rank, readonly PipPosition[]>> = {
  2: listCenterPips(32, 108),
  3: listCenterPips(32, 70, 108),
  4: listSidePips(32, 108),
  5: [...listSidePips(32, 108), ...listCenterPips(70)],
  6: listSidePips(32, 70, 108),
  7: [...listSidePips(32, 70, 108), ...listCenterPips(51)],
  8: [...listSidePips(32, 70, 108), ...listCenterPips(51, 89)],
  9: [...listSidePips(32, 57, 83, 108), ...listCenterPips(70)],
  T: [...listSidePips(32, 57, 83, 108), ...listCenterPips(45, 95)],
};
