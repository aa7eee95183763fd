import type { Action, Situation } from '../blackjack/actions';
import { getHandTotal } from '../blackjack/hand';
import type { Card } from '../cards/card';

export interface PlayerHand {
  readonly cards: readonly Card[];
  readonly status: 'awaitingCard' | 'awaitingAction' | 'finished';
  readonly lastAction: Action | null;
}

/** One starting hand and the hands that it was split into, in playing order. */
export type PlayerHands = readonly PlayerHand[];

export const UNDEALT_HANDS: PlayerHands = [{ cards: [], status: 'awaitingCard', lastAction: null }];

/** Returns -1 when every hand is finished. */
export function getCurrentHandIndex(hands: PlayerHands): number {
  return hands.findIndex((hand) => hand.status !== 'finished');
}

export function getCurrentHand(hands: PlayerHands): PlayerHand | undefined {
  return hands[getCurrentHandIndex(hands)];
}

function replaceCurrentHand(
  hands: PlayerHands,
  getReplacement: (hand: PlayerHand) => PlayerHand[],
): PlayerHands {
  const currentIndex = getCurrentHandIndex(hands);
  if (currentIndex < 0) return hands;
  const replacement = getReplacement(hands[currentIndex]);
  if (hands.length === 1) return replacement;
  return [...hands.slice(0, currentIndex), ...replacement, ...hands.slice(currentIndex + 1)];
}

/** A hand finishes by itself at 21 or more, after a double and as a split ace. */
export function addPlayerCard(hands: PlayerHands, card: Card): PlayerHands {
  return replaceCurrentHand(hands, (hand) => {
    const { lastAction } = hand;
    const cards = [...hand.cards, card];
    if (cards.length < 2) return [{ cards, status: 'awaitingCard', lastAction }];
    const isSplitAce = hands.length > 1 && cards[0].rank === 'A';
    const isFinished = isSplitAce || lastAction === 'double' || getHandTotal(cards).total >= 21;
    return [{ cards, status: isFinished ? 'finished' : 'awaitingAction', lastAction }];
  });
}

export function playHandAction(hands: PlayerHands, action: Action): PlayerHands {
  return replaceCurrentHand(hands, ({ cards }) => {
    if (action === 'split') {
      return cards.map((card) => ({ cards: [card], status: 'awaitingCard', lastAction: action }));
    }
    const takesCard = action === 'hit' || action === 'double';
    return [{ cards, status: takesCard ? 'awaitingCard' : 'finished', lastAction: action }];
  });
}

/** Returns null unless the current hand awaits an action. */
export function getCurrentSituation(hands: PlayerHands, dealerUp: Card | null): Situation | null {
  const hand = getCurrentHand(hands);
  if (dealerUp === null || hand?.status !== 'awaitingAction') return null;
  return {
    playerCards: hand.cards,
    dealerUp,
    splitHandCount: hands.length,
    isSurrenderClosed: false,
  };
}
