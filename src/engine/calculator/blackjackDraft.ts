import type { Situation } from '../blackjack/actions';
import { getHandTotal } from '../blackjack/hand';
import type { Card, Rank } from '../cards/card';

export type BlackjackTarget = 'player' | 'dealer' | 'removed';

/** A blackjack hand as the user has entered it so far. */
export interface BlackjackDraft {
  readonly playerCards: readonly Card[];
  readonly dealerUp: Card | null;
  /** Taken out of a fresh shoe. They do not apply to a session's shoe. */
  readonly removedCards: readonly Card[];
  /** Receives the next card. */
  readonly target: BlackjackTarget;
}

export const EMPTY_BLACKJACK_DRAFT: BlackjackDraft = {
  playerCards: [],
  dealerUp: null,
  removedCards: [],
  target: 'player',
};

/** The target moves from two player cards to the up card and back. A bust hand takes no card. */
export function enterRank(draft: BlackjackDraft, rank: Rank): BlackjackDraft {
  const card: Card = { rank, suit: null };
  if (draft.target === 'removed') return { ...draft, removedCards: [...draft.removedCards, card] };
  if (draft.target === 'dealer') return { ...draft, dealerUp: card, target: 'player' };
  if (getHandTotal(draft.playerCards).total > 21) return draft;

  const playerCards = [...draft.playerCards, card];
  const needsUpCard = playerCards.length >= 2 && draft.dealerUp === null;
  return { ...draft, playerCards, target: needsUpCard ? 'dealer' : 'player' };
}

/** Returns one removed card of `rank` to the shoe. */
export function restoreRank(draft: BlackjackDraft, rank: Rank): BlackjackDraft {
  const cardIndex = draft.removedCards.findLastIndex((card) => card.rank === rank);
  return { ...draft, removedCards: draft.removedCards.filter((_, index) => index !== cardIndex) };
}

/** Keeps the removed cards, so that another hand can be tried on the same shoe. */
export function clearHand({ removedCards }: BlackjackDraft): BlackjackDraft {
  return { ...EMPTY_BLACKJACK_DRAFT, removedCards };
}

export function copySituation(draft: BlackjackDraft, situation: Situation): BlackjackDraft {
  const removeSuit = ({ rank }: Card): Card => ({ rank, suit: null });
  return {
    ...clearHand(draft),
    playerCards: situation.playerCards.map(removeSuit),
    dealerUp: removeSuit(situation.dealerUp),
  };
}
