import type { SuitedCard } from '../cards/card';
import type { DeckVariant } from '../cards/deck';
import { CARDS_PER_DECK } from '../counting/counts';
import { MAX_SEATS, MIN_SEATS, type HoldemDeal, type Seat } from '../holdem/equity';
import { FULL_BOARD_SIZE, HOLE_CARD_COUNT } from '../holdem/scenario';
import type { CardLocation, InputArea } from '../holdem/validation';

/** A deal as the user has entered it so far. It may be incomplete or hold duplicates. */
export interface HoldemDraft extends HoldemDeal {
  /** The slot that takes the next card, or null if none is selected. */
  readonly cursor: CardLocation | null;
  /** Null follows the active Hold'em session, or else the default preset. */
  readonly variant: DeckVariant | null;
  readonly areLoggedCardsDead: boolean;
}

export const EMPTY_SEAT: Seat = { cards: [], range: [] };

export const EMPTY_HOLDEM_DRAFT: HoldemDraft = {
  seats: [EMPTY_SEAT, EMPTY_SEAT],
  board: [],
  dead: [],
  cursor: { area: 'seat', seatIndex: 0, cardIndex: 0 },
  variant: null,
  areLoggedCardsDead: false,
};

export const AREA_CAPACITIES: Readonly<Record<InputArea['area'], number>> = {
  seat: HOLE_CARD_COUNT,
  board: FULL_BOARD_SIZE,
  dead: CARDS_PER_DECK,
};

export function isSameArea(left: InputArea, right: InputArea): boolean {
  if (left.area === 'seat' && right.area === 'seat') return left.seatIndex === right.seatIndex;
  return left.area === right.area;
}

export function isSameLocation(left: CardLocation, right: CardLocation): boolean {
  return isSameArea(left, right) && left.cardIndex === right.cardIndex;
}

/** Returns null for a seat that plays a range. */
export function getAreaCards(deal: HoldemDeal, area: InputArea): readonly SuitedCard[] | null {
  return area.area === 'seat' ? deal.seats[area.seatIndex].cards : deal[area.area];
}

function replaceSeat(draft: HoldemDraft, seatIndex: number, seat: Seat): HoldemDraft {
  return { ...draft, seats: draft.seats.map((old, index) => (index === seatIndex ? seat : old)) };
}

function replaceCards(draft: HoldemDraft, area: InputArea, cards: SuitedCard[]): HoldemDraft {
  if (area.area === 'seat') return replaceSeat(draft, area.seatIndex, { cards, range: [] });
  return { ...draft, [area.area]: cards };
}

/** The first empty slot of `preferredArea`, or else of the seats, or else of the board. */
function findEmptySlot(deal: HoldemDeal, preferredArea?: InputArea): CardLocation | null {
  const areas = deal.seats.map((_, seatIndex): InputArea => ({ area: 'seat', seatIndex }));
  areas.push({ area: 'board' });
  if (preferredArea) areas.unshift(preferredArea);
  for (const area of areas) {
    const cards = getAreaCards(deal, area);
    if (cards && cards.length < AREA_CAPACITIES[area.area]) {
      return { ...area, cardIndex: cards.length };
    }
  }
  return null;
}

function advanceCursor(draft: HoldemDraft, preferredArea?: InputArea): HoldemDraft {
  return { ...draft, cursor: findEmptySlot(draft, preferredArea) };
}

/** Fills or replaces the slot at the cursor. A duplicate is accepted, for validation to report. */
export function enterCard(draft: HoldemDraft, card: SuitedCard): HoldemDraft {
  const { cursor } = draft;
  if (cursor === null) return draft;
  const cards = [...(getAreaCards(draft, cursor) ?? [])];
  cards.splice(cursor.cardIndex, 1, card);
  return advanceCursor(replaceCards(draft, cursor, cards), cursor);
}

export function removeCardAt(draft: HoldemDraft, location: CardLocation): HoldemDraft {
  const cards = [...(getAreaCards(draft, location) ?? [])];
  cards.splice(location.cardIndex, 1);
  return advanceCursor(replaceCards(draft, location, cards), location);
}

export function setSeat(draft: HoldemDraft, seatIndex: number, seat: Seat): HoldemDraft {
  return advanceCursor(replaceSeat(draft, seatIndex, seat), { area: 'seat', seatIndex });
}

export function addSeat(draft: HoldemDraft): HoldemDraft {
  if (draft.seats.length >= MAX_SEATS) return draft;
  return advanceCursor({ ...draft, seats: [...draft.seats, EMPTY_SEAT] });
}

export function removeSeat(draft: HoldemDraft, seatIndex: number): HoldemDraft {
  if (draft.seats.length <= MIN_SEATS) return draft;
  return advanceCursor({ ...draft, seats: draft.seats.filter((_, index) => index !== seatIndex) });
}

export function setDeal(draft: HoldemDraft, { seats, board, dead }: HoldemDeal): HoldemDraft {
  return advanceCursor({ ...draft, seats, board, dead });
}

export function clearDeal(draft: HoldemDraft): HoldemDraft {
  return setDeal(draft, EMPTY_HOLDEM_DRAFT);
}

/** The slot to select when the keypad opens: the first empty one, or else the river. */
export function findEntrySlot(deal: HoldemDeal): CardLocation {
  return findEmptySlot(deal) ?? { area: 'board', cardIndex: FULL_BOARD_SIZE - 1 };
}
