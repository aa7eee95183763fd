import { RANKS, SUITS, type SuitedCard } from '@/engine/cards/card';

export const RANK_COUNT = RANKS.length;
export const SUIT_COUNT = SUITS.length;
export const CARD_COUNT = RANK_COUNT * SUIT_COUNT;
/** Ranks below this index are counted in `lowKey`, the others in `highKey`. */
export const LOW_RANK_COUNT = 7;
export const SUIT_KEY_BITS = 3;

/** Every field of a union of disjoint sets is the sum of the sets' fields. */
export interface CardSet {
  /** One bit per spade and heart. */
  readonly lowMask: number;
  /** One bit per diamond and club. */
  readonly highMask: number;
  /** The number of cards of each low rank, as base-5 digits. */
  readonly lowKey: number;
  /** The number of cards of each high rank, as base-5 digits. */
  readonly highKey: number;
  /** The number of cards of each suit, `SUIT_KEY_BITS` each. Valid for up to seven cards. */
  readonly suitKey: number;
  /** A 13-bit mask of ranks per suit. */
  readonly ranksBySuit: readonly number[];
  readonly cardIds: readonly number[];
}

const singleCards: CardSet[] = [];
const cardPairs = new Map<number, CardSet>();

export function getCardId(card: SuitedCard): number {
  return RANKS.indexOf(card.rank) * SUIT_COUNT + SUITS.indexOf(card.suit);
}

export function getRankIndex(cardId: number): number {
  return cardId >> 2;
}

export function getSuitIndex(cardId: number): number {
  return cardId & 3;
}

export function getLowKey(rankIndex: number): number {
  return rankIndex < LOW_RANK_COUNT ? Math.round(5 ** rankIndex) : 0;
}

export function getHighKey(rankIndex: number): number {
  return rankIndex < LOW_RANK_COUNT ? 0 : getLowKey(rankIndex - LOW_RANK_COUNT);
}

export function createCardSet(cardIds: readonly number[]): CardSet {
  const ranksBySuit = [0, 0, 0, 0];
  let lowKey = 0;
  let highKey = 0;
  let suitKey = 0;
  for (const cardId of cardIds) {
    const rankIndex = getRankIndex(cardId);
    const suitIndex = getSuitIndex(cardId);
    ranksBySuit[suitIndex] |= 1 << rankIndex;
    lowKey += getLowKey(rankIndex);
    highKey += getHighKey(rankIndex);
    suitKey += 1 << (suitIndex * SUIT_KEY_BITS);
  }
  const lowMask = ranksBySuit[0] | (ranksBySuit[1] << RANK_COUNT);
  const highMask = ranksBySuit[2] | (ranksBySuit[3] << RANK_COUNT);
  return { lowMask, highMask, lowKey, highKey, suitKey, ranksBySuit, cardIds };
}

export const EMPTY_CARD_SET = createCardSet([]);

export function encodeCards(cards: readonly SuitedCard[]): CardSet {
  return createCardSet(cards.map(getCardId));
}

export function getSingleCard(cardId: number): CardSet {
  return (singleCards[cardId] ??= createCardSet([cardId]));
}

/** Returns the same object for the same two cards, in either order. */
export function getCardPair(firstId: number, secondId: number): CardSet {
  if (firstId > secondId) return getCardPair(secondId, firstId);
  const key = firstId * CARD_COUNT + secondId;
  let pair = cardPairs.get(key);
  if (pair === undefined) {
    pair = createCardSet([firstId, secondId]);
    cardPairs.set(key, pair);
  }
  return pair;
}

/** Lists pairs in colexicographic order: those of the first n `cardIds` form a prefix. */
export function listCardPairs(cardIds: readonly number[]): CardSet[] {
  return cardIds.flatMap((cardId, index) =>
    cardIds.slice(0, index).map((earlierId) => getCardPair(earlierId, cardId)),
  );
}

export function hasOverlap(cards: CardSet, lowMask: number, highMask: number): boolean {
  return (cards.lowMask & lowMask) !== 0 || (cards.highMask & highMask) !== 0;
}

export function countCardsByRank(cardIds: readonly number[]): number[] {
  const counts = RANKS.map(() => 0);
  for (const cardId of cardIds) counts[getRankIndex(cardId)]++;
  return counts;
}
