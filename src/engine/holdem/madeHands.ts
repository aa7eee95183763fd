import { RANKS, type Rank, type SuitedCard } from '../cards/card';
import type { HoldemDeal } from './equity';
import { encodeCards } from './evaluator/cardSet';
import { scoreCards } from './evaluator/evaluator';
import { CATEGORY_SHIFT, HAND_CATEGORIES, type HandCategory } from './evaluator/handScore';
import { FLOP_SIZE } from './scenario';

const HAND_SIZE = 5;

const RANK_WORDS: Readonly<Record<Rank, string>> = {
  2: 'two',
  3: 'three',
  4: 'four',
  5: 'five',
  6: 'six',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  T: 'ten',
  J: 'jack',
  Q: 'queen',
  K: 'king',
  A: 'ace',
};

export const CATEGORY_NAMES: Readonly<Record<HandCategory, string>> = {
  highCard: 'High card',
  pair: 'Pair',
  twoPair: 'Two pair',
  threeOfAKind: 'Three of a kind',
  straight: 'Straight',
  flush: 'Flush',
  fullHouse: 'Full house',
  fourOfAKind: 'Four of a kind',
  straightFlush: 'Straight flush',
};

export interface MadeHand {
  readonly category: HandCategory;
  /** Such as "Full house, kings full of sevens". */
  readonly name: string;
  /** The five cards that play, most significant first. */
  readonly cards: readonly SuitedCard[];
  /** The higher score wins, and equal scores tie. */
  readonly score: number;
}

function getPluralName(rank: Rank): string {
  return rank === '6' ? 'sixes' : `${RANK_WORDS[rank]}s`;
}

function sortBySignificance(cards: readonly SuitedCard[]): SuitedCard[] {
  function getSignificance({ rank }: SuitedCard): number {
    const copies = cards.filter((card) => card.rank === rank).length;
    return copies * RANKS.length + RANKS.indexOf(rank);
  }
  const sorted = [...cards].sort((left, right) => getSignificance(right) - getSignificance(left));
  const isWheel = sorted.map((card) => card.rank).join('') === 'A5432';
  return isWheel ? [...sorted.slice(1), sorted[0]] : sorted;
}

function getHandName(category: HandCategory, sortedCards: readonly SuitedCard[]): string {
  const categoryName = CATEGORY_NAMES[category];
  const mainRank = sortedCards[0].rank;
  const secondRank = sortedCards[3].rank;
  if (category === 'straightFlush' && mainRank === 'A') return 'Royal flush';
  switch (category) {
    case 'highCard':
      return `${categoryName}, ${RANK_WORDS[mainRank]}`;
    case 'pair':
      return `${categoryName} of ${getPluralName(mainRank)}`;
    case 'twoPair':
      return `${categoryName}, ${getPluralName(mainRank)} and ${getPluralName(secondRank)}`;
    case 'threeOfAKind':
    case 'fourOfAKind':
      return `${categoryName}, ${getPluralName(mainRank)}`;
    case 'fullHouse':
      return `${categoryName}, ${getPluralName(mainRank)} full of ${getPluralName(secondRank)}`;
    case 'straight':
    case 'flush':
    case 'straightFlush':
      return `${categoryName}, ${RANK_WORDS[mainRank]} high`;
  }
}

function findMadeHand(hole: readonly SuitedCard[], board: readonly SuitedCard[]): MadeHand {
  const allCards = [...hole, ...board];
  const score = scoreCards(encodeCards(allCards));
  // Hole cards are dropped first, so one plays only if no board card can take its position.
  let playing = allCards;
  for (const candidate of allCards) {
    const others = playing.filter((card) => card !== candidate);
    if (others.length >= HAND_SIZE && scoreCards(encodeCards(others)) === score) playing = others;
  }
  const category = HAND_CATEGORIES[score >> CATEGORY_SHIFT];
  const cards = sortBySignificance(playing);
  return { category, name: getHandName(category, cards), cards, score };
}

/** Each seat's best five cards so far in a valid `deal`: null for a range, and before the flop. */
export function listMadeHands({ seats, board }: HoldemDeal): (MadeHand | null)[] {
  return seats.map(({ cards }) =>
    cards === null || board.length < FLOP_SIZE ? null : findMadeHand(cards, board),
  );
}
