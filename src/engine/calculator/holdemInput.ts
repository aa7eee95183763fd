import { formatCardCode, hasSuit, type Card, type SuitedCard } from '../cards/card';
import { buildDeck, isRankInDeck, type DeckVariant } from '../cards/deck';
import { listKnownCards, type EquityInput, type HoldemDeal } from '../holdem/equity';
import type { CardLocation, InputProblem, ProblemKind } from '../holdem/validation';
import { createTrackedShoe, type TrackedShoe } from '../session/sessionState';
import { isSameArea, type HoldemDraft } from './holdemDraft';

const INCOMPLETE_AREA_KINDS: readonly ProblemKind[] = ['emptySeat', 'holeCardCount', 'boardSize'];

export function getUsedCardCodes(deal: HoldemDeal): Set<string> {
  return new Set(listKnownCards(deal).map(formatCardCode));
}

/** A logged card that is also in a seat or on the board is the same card, so it is not dead. */
export function buildEquityInput(
  draft: HoldemDraft,
  defaultVariant: DeckVariant,
  loggedCards: readonly Card[],
): EquityInput {
  const { seats, board, dead, areLoggedCardsDead } = draft;
  const variant = draft.variant ?? defaultVariant;
  const usedCodes = getUsedCardCodes(draft);
  const loggedDeadCards: SuitedCard[] = (areLoggedCardsDead ? loggedCards : [])
    .filter(hasSuit)
    .filter((card) => isRankInDeck(card.rank, variant) && !usedCodes.has(formatCardCode(card)));
  return { seats, board, dead: [...dead, ...loggedDeadCards], variant };
}

/** The deck without the cards of `input`, which may be invalid. */
export function getRemainingDeck(input: EquityInput): TrackedShoe {
  const usedCodes = getUsedCardCodes(input);
  const usedCards = buildDeck(input.variant).filter((card) => usedCodes.has(formatCardCode(card)));
  return createTrackedShoe({ decks: 1, variant: input.variant }, usedCards);
}

/** True if `problem` only means that the user has not finished entering the deal. */
export function isEntryPending(problem: InputProblem, cursor: CardLocation | null): boolean {
  if (cursor === null || !INCOMPLETE_AREA_KINDS.includes(problem.kind)) return false;
  return problem.kind === 'emptySeat' || problem.areas.some((area) => isSameArea(area, cursor));
}
