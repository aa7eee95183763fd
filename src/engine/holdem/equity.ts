import type { SuitedCard } from '../cards/card';
import type { DeckVariant } from '../cards/deck';

export const MIN_SEATS = 2;
export const MAX_SEATS = 6;

export interface Seat {
  /** The hole cards, or null when the seat plays `range`. */
  readonly cards: readonly SuitedCard[] | null;
  /** Hand codes such as "AKs". Ignored unless `cards` is null. */
  readonly range: readonly string[];
}

export interface HoldemDeal {
  readonly seats: readonly Seat[];
  readonly board: readonly SuitedCard[];
  readonly dead: readonly SuitedCard[];
}

export interface EquityInput extends HoldemDeal {
  readonly variant: DeckVariant;
}

/** Fractions of the pot. `tie` is the seat's share of tied pots, so `equity` is `win + tie`. */
export interface SeatEquity {
  readonly win: number;
  readonly tie: number;
  readonly equity: number;
}

export interface EquityResult {
  readonly perSeat: readonly SeatEquity[];
  /** The number of deals sampled or enumerated. */
  readonly iterations: number;
  readonly exact: boolean;
  /** Half-width of the widest seat's 95% confidence interval, as a fraction; 0 when exact. */
  readonly margin: number;
}

/** The cards in the seats, on the board and dead. Duplicates are kept. */
export function listKnownCards({ seats, board, dead }: HoldemDeal): SuitedCard[] {
  return [...seats.flatMap((seat) => seat.cards ?? []), ...board, ...dead];
}
