import { parseCellKey, type CellAddress, type CellKey } from '../blackjack/chartCell';
import type { Choice } from '../session/hand';
import { describeCell } from '../text/blackjackLabels';

export type DealerRule = 's17' | 'h17';

/** Make `play` when the floored true count is at or above the index, and `basePlay` below it. */
export interface CountDeviation {
  /** Null for insurance. */
  readonly address: CellAddress | null;
  readonly play: Choice;
  readonly basePlay: Choice;
  readonly indices: Readonly<Record<DealerRule, number>>;
  /** The true count at which published indices give different plays. */
  readonly disputedCounts: Readonly<Partial<Record<DealerRule, number>>>;
}

export const DEVIATION_CREDIT =
  'The Illustrious 18 and the Fab 4 are by Don Schlesinger, from Blackjack Attack. These are the Hi-Lo indices for a six-deck shoe.';

function createDeviation(
  cellKey: CellKey | null,
  [basePlay, play]: readonly [Choice, Choice],
  indices: CountDeviation['indices'],
  disputedCounts: CountDeviation['disputedCounts'] = {},
): CountDeviation {
  return { address: cellKey && parseCellKey(cellKey), play, basePlay, indices, disputedCounts };
}

/** These assume that surrender is not offered. */
export const ILLUSTRIOUS_EIGHTEEN: readonly CountDeviation[] = [
  createDeviation(null, ['declineInsurance', 'insure'], { s17: 3, h17: 3 }),
  createDeviation('hard:16:10', ['hit', 'stand'], { s17: 0, h17: 0 }),
  createDeviation('hard:15:10', ['hit', 'stand'], { s17: 4, h17: 4 }),
  createDeviation('pairs:10:5', ['stand', 'split'], { s17: 5, h17: 5 }),
  createDeviation('pairs:10:6', ['stand', 'split'], { s17: 4, h17: 4 }, { s17: 4, h17: 4 }),
  createDeviation('hard:10:10', ['hit', 'double'], { s17: 4, h17: 4 }),
  createDeviation('hard:12:3', ['hit', 'stand'], { s17: 2, h17: 2 }, { h17: 1 }),
  createDeviation('hard:12:2', ['hit', 'stand'], { s17: 3, h17: 3 }, { s17: 3, h17: 3 }),
  createDeviation('hard:11:1', ['hit', 'double'], { s17: 1, h17: -1 }, { h17: -1 }),
  createDeviation('hard:9:2', ['hit', 'double'], { s17: 1, h17: 1 }),
  createDeviation('hard:10:1', ['hit', 'double'], { s17: 4, h17: 3 }, { s17: 3 }),
  createDeviation('hard:9:7', ['hit', 'double'], { s17: 3, h17: 3 }, { s17: 3, h17: 3 }),
  createDeviation('hard:16:9', ['hit', 'stand'], { s17: 5, h17: 5 }, { s17: 4, h17: 4 }),
  createDeviation('hard:13:2', ['hit', 'stand'], { s17: -1, h17: -1 }),
  createDeviation('hard:12:4', ['hit', 'stand'], { s17: 0, h17: 0 }),
  createDeviation('hard:12:5', ['hit', 'stand'], { s17: -2, h17: -2 }, { s17: -2, h17: -2 }),
  createDeviation('hard:12:6', ['hit', 'stand'], { s17: -1, h17: -3 }, { h17: -4 }),
  createDeviation('hard:13:3', ['hit', 'stand'], { s17: -2, h17: -2 }),
];

export const FAB_FOUR: readonly CountDeviation[] = [
  createDeviation('hard:14:10', ['hit', 'surrender'], { s17: 3, h17: 3 }),
  createDeviation('hard:15:10', ['hit', 'surrender'], { s17: 0, h17: 0 }),
  createDeviation('hard:15:9', ['hit', 'surrender'], { s17: 2, h17: 2 }),
  createDeviation('hard:15:1', ['hit', 'surrender'], { s17: 1, h17: -1 }, { s17: 1 }),
];

export function describeDeviationHand({ address }: CountDeviation): string {
  return address ? describeCell(address) : 'Insurance';
}
