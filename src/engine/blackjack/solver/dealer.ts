import type { DealerDistribution } from '../evaluation';
import { spendStep } from './batching';
import type { ShoeState } from './shoeState';

export function getNoBlackjackChance(shoe: ShoeState): number {
  return 1 - shoe.counts[shoe.context.blackjackValue] / shoe.cardCount;
}

/** Only the totals from `minTotal` up are valid in the result. */
export function getDealerChances(shoe: ShoeState, minTotal: number): readonly number[] {
  const { context, dealerChances, minKnownDealerTotal } = shoe;
  if (minTotal < minKnownDealerTotal) {
    spendStep(context);
    context.calculateDealerChances(shoe.counts, shoe.cardCount, minTotal, dealerChances);
    shoe.minKnownDealerTotal = minTotal;
  }
  return dealerChances;
}

/**
 * A "return" is the mean amount handed back for a stake of 1: 2 for a win, 1 for a push, and 0
 * for a loss or a dealer blackjack. Returns add up over draws with no conditioning on the peek.
 */
export function getStandReturn(shoe: ShoeState, playerTotal: number): number {
  const minTotal = playerTotal > 17 ? playerTotal : 17;
  const chances = getDealerChances(shoe, minTotal);
  let standReturn = 2 * getNoBlackjackChance(shoe);
  for (let total = minTotal; total <= 21; total++) {
    standReturn -= (total === playerTotal ? 1 : 2) * chances[total - 17];
  }
  return standReturn;
}

export function getDealerDistribution(shoe: ShoeState): DealerDistribution {
  const chances = getDealerChances(shoe, 17);
  const noBlackjackChance = getNoBlackjackChance(shoe);
  const standChance = chances[0] + chances[1] + chances[2] + chances[3] + chances[4];
  return {
    17: chances[0] / noBlackjackChance,
    18: chances[1] / noBlackjackChance,
    19: chances[2] / noBlackjackChance,
    20: chances[3] / noBlackjackChance,
    21: chances[4] / noBlackjackChance,
    // Rounding can take the difference just below 0.
    bust: Math.max(0, 1 - standChance / noBlackjackChance),
  };
}
