import type { Card } from '../cards/card';
import { getHandTotal, isPair } from './hand';
import { MAX_SPLIT_HANDS, type BlackjackRules } from './rules';

export const ACTIONS = ['hit', 'stand', 'double', 'split', 'surrender'] as const;
export type Action = (typeof ACTIONS)[number];

/** What the player knows about one hand at the moment of a decision. */
export interface Situation {
  /** In a split hand, the first card is the one that was split. */
  readonly playerCards: readonly Card[];
  readonly dealerUp: Card;
  /** The number of hands that the original hand has become; 1 before any split. */
  readonly splitHandCount: number;
  /** Early surrender was offered and declined, and the dealer has peeked since. */
  readonly isSurrenderClosed: boolean;
}

export function createSituation(playerCards: readonly Card[], dealerUp: Card): Situation {
  return { playerCards, dealerUp, splitHandCount: 1, isSurrenderClosed: false };
}

/** A two-card 21 after a split is not a natural. */
export function isNatural(cards: readonly Card[], splitHandCount: number): boolean {
  return splitHandCount === 1 && cards.length === 2 && getHandTotal(cards).total === 21;
}

/** Returns no action for a hand that takes no decision: incomplete, bust, natural or a split ace. */
export function getLegalActions(situation: Situation, rules: BlackjackRules): Action[] {
  const { playerCards, splitHandCount } = situation;
  const isSplitHand = splitHandCount > 1;
  if (
    playerCards.length < 2 ||
    getHandTotal(playerCards).total > 21 ||
    isNatural(playerCards, splitHandCount) ||
    (isSplitHand && playerCards[0].rank === 'A')
  ) {
    return [];
  }

  const actions: Action[] = ['hit', 'stand'];
  if (playerCards.length > 2) return actions;
  if (!isSplitHand || rules.das) actions.push('double');
  if (isPair(playerCards) && splitHandCount < MAX_SPLIT_HANDS) actions.push('split');
  if (rules.surrender !== 'none' && !isSplitHand && !situation.isSurrenderClosed) {
    actions.push('surrender');
  }
  return actions;
}
