import type { SuitedCard } from '../cards/card';
import { buildDeck } from '../cards/deck';
import { listKnownCards, type EquityInput, type HoldemDeal, type Seat } from './equity';
import {
  EMPTY_CARD_SET,
  encodeCards,
  getCardId,
  getCardPair,
  getSingleCard,
  hasOverlap,
  listCardPairs,
  type CardSet,
} from './evaluator/cardSet';
import { getHandCombos } from './ranges/combos';
import { normalizeRange } from './ranges/handCodes';

export const HOLE_CARD_COUNT = 2;
export const FLOP_SIZE = 3;
export const FULL_BOARD_SIZE = 5;

/** An input in the form that calculations use. */
export interface Scenario {
  readonly board: CardSet;
  /** The cards of the deck that are not in a seat, on the board or dead. */
  readonly unseen: CardSet;
  /** The number of board cards still to come. */
  readonly runoutSize: number;
  /** The hole cards that each seat can hold: one combo for a known hand. */
  readonly combosBySeat: readonly (readonly CardSet[])[];
}

export function countRangeSeats(deal: HoldemDeal): number {
  return deal.seats.filter((seat) => seat.cards === null).length;
}

export function hasOnlyKnownHands(deal: HoldemDeal): boolean {
  return countRangeSeats(deal) === 0;
}

export function listUnseenCards(input: EquityInput): SuitedCard[] {
  const knownIds = new Set(listKnownCards(input).map(getCardId));
  return buildDeck(input.variant).filter((card) => !knownIds.has(getCardId(card)));
}

function listRangeCombos(range: readonly string[], unseen: CardSet): CardSet[] {
  const seenLow = ~unseen.lowMask;
  const seenHigh = ~unseen.highMask;
  const combos: CardSet[] = [];
  for (const code of normalizeRange(range)) {
    for (const combo of getHandCombos(code)) {
      if (!hasOverlap(combo, seenLow, seenHigh)) combos.push(combo);
    }
  }
  return combos;
}

function listSeatCombos({ cards, range }: Seat, unseen: CardSet): CardSet[] {
  if (cards === null) return listRangeCombos(range, unseen);
  if (cards.length !== HOLE_CARD_COUNT) return [];
  return [getCardPair(getCardId(cards[0]), getCardId(cards[1]))];
}

/** Accepts invalid input too: a seat that cannot be dealt has no combos. */
export function buildScenario(input: EquityInput): Scenario {
  const unseen = encodeCards(listUnseenCards(input));
  return {
    board: encodeCards(input.board),
    unseen,
    runoutSize: FULL_BOARD_SIZE - input.board.length,
    combosBySeat: input.seats.map((seat) => listSeatCombos(seat, unseen)),
  };
}

/** Counts each seat's combos after the known cards are removed. */
export function countSeatCombos(input: EquityInput): number[] {
  return buildScenario(input).combosBySeat.map((combos) => combos.length);
}

/** Lists every set of `size` cards of `cardIds`, for a `size` of 0, 1 or 2. */
export function listRunouts(cardIds: readonly number[], size: number): CardSet[] {
  if (size === 0) return [EMPTY_CARD_SET];
  return size === 1 ? cardIds.map(getSingleCard) : listCardPairs(cardIds);
}
