import type { Card } from '../cards/card';
import type { RankCounts } from '../shoe/shoe';
import type { EstimateReason } from './evaluation';
import { getCardValue, getHandTotal } from './hand';
import type { BlackjackRules } from './rules';
import { getNoBlackjackChance } from './solver/dealer';
import { canStandExhaust } from './solver/exhaustion';
import { createShoeState, type ShoeState } from './solver/shoeState';
import { ACE_VALUE, getValueCounts, TEN_VALUE } from './values';

export interface DealerInput {
  readonly rules: BlackjackRules;
  readonly dealerUp: Card;
  /** Excludes the player's cards and the up card; includes the dealer's hole card. */
  readonly unseen: RankCounts;
}

export interface NaturalEvaluation {
  /** Before the peek, so a push against a dealer blackjack is included. */
  readonly ev: number;
  /** Once the dealer is known to have no blackjack, which is the payout itself. */
  readonly evAfterPeek: number;
  readonly dealerBlackjackChance: number;
}

export function createUnseenState({ rules, dealerUp, unseen }: DealerInput): ShoeState {
  return createShoeState(getValueCounts(unseen), getCardValue(dealerUp), rules.h17);
}

/** Returns why the dealer's hand has no distribution, or null if it has one. */
export function findDealerEstimateReason(shoe: ShoeState): EstimateReason | null {
  if (canStandExhaust(shoe)) return 'insufficientCards';
  return getNoBlackjackChance(shoe) === 0 ? 'dealerBlackjack' : null;
}

/** Returns null if no card is left to be the hole card. */
export function evaluateNatural(input: DealerInput): NaturalEvaluation | null {
  const shoe = createUnseenState(input);
  if (shoe.cardCount === 0) return null;
  const noBlackjackChance = getNoBlackjackChance(shoe);
  return {
    ev: noBlackjackChance * input.rules.bjPayout,
    evAfterPeek: input.rules.bjPayout,
    dealerBlackjackChance: 1 - noBlackjackChance,
  };
}

/** The share of `unseen` that busts the hand, ignoring the peek; 0 for an empty shoe. */
export function getBustChance(playerCards: readonly Card[], unseen: RankCounts): number {
  const counts = getValueCounts(unseen);
  const { total, isSoft } = getHandTotal(playerCards);
  let cardCount = 0;
  let bustCount = 0;
  for (let value = ACE_VALUE; value <= TEN_VALUE; value++) {
    cardCount += counts[value];
    if (!isSoft && total + value > 21) bustCount += counts[value];
  }
  return cardCount === 0 ? 0 : bustCount / cardCount;
}
