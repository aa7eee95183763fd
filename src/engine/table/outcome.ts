import { isNatural } from '../blackjack/actions';
import { getHandTotal } from '../blackjack/hand';
import type { Card } from '../cards/card';
import type { PlayerHand } from '../session/playerHands';

export type HandOutcome = 'blackjack' | 'win' | 'push' | 'loss' | 'bust' | 'surrender';

/** Returns null for a hand whose outcome depends on the cards that the dealer draws. */
export function findFixedOutcome(hand: PlayerHand, splitHandCount: number): HandOutcome | null {
  if (hand.lastAction === 'surrender') return 'surrender';
  if (isNatural(hand.cards, splitHandCount)) return 'blackjack';
  return getHandTotal(hand.cards).total > 21 ? 'bust' : null;
}

/** `dealerCards` must be the dealer's final hand. */
export function getHandOutcome(
  hand: PlayerHand,
  splitHandCount: number,
  dealerCards: readonly Card[],
): HandOutcome {
  const fixedOutcome = findFixedOutcome(hand, splitHandCount);
  if (isNatural(dealerCards, 1)) {
    return fixedOutcome === 'blackjack' ? 'push' : (fixedOutcome ?? 'loss');
  }
  if (fixedOutcome !== null) return fixedOutcome;

  const playerTotal = getHandTotal(hand.cards).total;
  const dealerTotal = getHandTotal(dealerCards).total;
  if (playerTotal === dealerTotal) return 'push';
  return playerTotal > dealerTotal || dealerTotal > 21 ? 'win' : 'loss';
}
