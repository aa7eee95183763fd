import { RANKS } from '../cards/card';
import type { RankCounts } from '../shoe/shoe';

export const ACE_VALUE = 1;
export const TEN_VALUE = 10;
export const CARD_VALUES: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** The number of cards of each value, indexed by value. Index 0 is always 0. */
export type ValueCounts = readonly number[];

export function getValueCounts(counts: RankCounts): ValueCounts {
  for (const rank of RANKS) {
    if (!Number.isInteger(counts[rank]) || counts[rank] < 0) {
      throw new RangeError(
        `counts.${rank} must be a non-negative integer, received ${counts[rank]}`,
      );
    }
  }
  // prettier-ignore
  return [
    0, counts.A, counts[2], counts[3], counts[4], counts[5], counts[6], counts[7], counts[8],
    counts[9], counts.T + counts.J + counts.Q + counts.K,
  ];
}

/** `hardTotal` counts every ace as 1. */
export function getBestTotal(hardTotal: number, hasAce: boolean): number {
  return hasAce && hardTotal <= 11 ? hardTotal + 10 : hardTotal;
}

export function shouldDealerDraw(hardTotal: number, hasAce: boolean, h17: boolean): boolean {
  return getBestTotal(hardTotal, hasAce) < 17 || (h17 && hasAce && hardTotal === 7);
}

/** The dealer peeks under exactly these up cards. */
export function canDealerHaveBlackjack(upValue: number): boolean {
  return upValue === ACE_VALUE || upValue === TEN_VALUE;
}
