import type { Card, Rank } from '../cards/card';
import { getBestTotal, shouldDealerDraw } from './values';

export interface HandTotal {
  readonly total: number;
  /** An ace is counted as 11. */
  readonly isSoft: boolean;
}

// prettier-ignore
const VALUES_BY_RANK: Readonly<Record<Rank, number>> = {
  A: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6, 7: 7, 8: 8, 9: 9, T: 10, J: 10, Q: 10, K: 10,
};

/** Returns 1 for an ace and 10 for any ten-value card. */
export function getCardValue(card: Card): number {
  return VALUES_BY_RANK[card.rank];
}

export function getHandTotal(cards: readonly Card[]): HandTotal {
  let hardTotal = 0;
  let hasAce = false;
  for (const card of cards) {
    hardTotal += getCardValue(card);
    hasAce ||= card.rank === 'A';
  }
  const total = getBestTotal(hardTotal, hasAce);
  return { total, isSoft: total > hardTotal };
}

/** Any two ten-value cards are a pair. */
export function isPair(cards: readonly Card[]): boolean {
  return cards.length === 2 && getCardValue(cards[0]) === getCardValue(cards[1]);
}

export function isDealerHandOpen(cards: readonly Card[], h17: boolean): boolean {
  const { total, isSoft } = getHandTotal(cards);
  return shouldDealerDraw(isSoft ? total - 10 : total, isSoft, h17);
}
