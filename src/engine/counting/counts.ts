import { getCardValue } from '../blackjack/hand';
import type { Card } from '../cards/card';

export const CARDS_PER_DECK = 52;

/** A quarter deck: the smallest divisor of the true count. */
const MIN_DIVISOR_CARD_COUNT = 13;

export type HiLoTag = -1 | 0 | 1;

export function getHiLoTag(card: Card): HiLoTag {
  const value = getCardValue(card);
  if (value === 1 || value === 10) return -1;
  return value <= 6 ? 1 : 0;
}

export function sumHiLoTags(cards: readonly Card[]): number {
  return cards.reduce((sum, card) => sum + getHiLoTag(card), 0);
}

export function getDecksRemaining(unseenCardCount: number): number {
  return Math.max(unseenCardCount, MIN_DIVISOR_CARD_COUNT) / CARDS_PER_DECK;
}

/** Floors to 0.5. Divides integers once, so an exact multiple of 0.5 has no rounding error. */
export function getTrueCount(runningCount: number, unseenCardCount: number): number {
  if (runningCount === 0) return 0;
  const divisor = Math.max(unseenCardCount, MIN_DIVISOR_CARD_COUNT);
  return Math.floor((2 * runningCount * CARDS_PER_DECK) / divisor) / 2;
}
