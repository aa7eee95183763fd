import { z } from 'zod/v3';

import { formatCardCodes, parseSuitedCardCodes } from '@/engine/cards/card';
import { DECK_VARIANTS } from '@/engine/cards/deck';
import { listKnownCards, MAX_SEATS, MIN_SEATS } from '@/engine/holdem/equity';
import { sumValues } from '@/engine/math/arithmetic';
import { SESSION_LIMITS } from '@/engine/session/session';
import { createTrackedShoe } from '@/engine/session/sessionState';
import type { SavedEquity } from '@/engine/session/step';

const EQUITY_SUM_TOLERANCE = 1e-6;

const fractionSchema = z
  .number()
  .min(0)
  .max(1 + EQUITY_SUM_TOLERANCE);

const seatRecordSchema = z.object({
  cards: z.string().length(4).nullable(),
  range: z.string().regex(/^([2-9TJQKA]{2}[so]?( |$)){0,169}$/),
  win: fractionSchema,
  tie: fractionSchema,
});

export const holdemRecordSchema = z.object({
  variant: z.enum(DECK_VARIANTS),
  seats: z.array(seatRecordSchema).min(MIN_SEATS).max(MAX_SEATS),
  board: z.string().regex(/^(|(..){3,5})$/),
  dead: z.string(),
  iterations: z.number().finite().min(1),
  exact: z.boolean(),
  margin: fractionSchema,
  note: z.string().max(SESSION_LIMITS.handNoteLength),
});

type HoldemRecord = z.infer<typeof holdemRecordSchema>;

export function encodeHoldemHand(hand: SavedEquity): HoldemRecord {
  const { perSeat, iterations, exact, margin } = hand.result;
  return {
    variant: hand.variant,
    seats: hand.seats.map((seat, seatIndex) => ({
      cards: seat.cards && formatCardCodes(seat.cards),
      range: seat.cards ? '' : seat.range.join(' '),
      win: perSeat[seatIndex].win,
      tie: perSeat[seatIndex].tie,
    })),
    board: formatCardCodes(hand.board),
    dead: formatCardCodes(hand.dead),
    iterations,
    exact,
    margin,
    note: hand.note,
  };
}

/** Throws if the deal or its result is impossible. */
export function decodeHoldemHand(record: HoldemRecord): SavedEquity {
  const { variant, iterations, exact, margin, note } = record;
  const seats = record.seats.map((seat) => ({
    cards: seat.cards === null ? null : parseSuitedCardCodes(seat.cards),
    range: seat.range ? seat.range.split(' ') : [],
  }));
  const board = parseSuitedCardCodes(record.board);
  const dead = parseSuitedCardCodes(record.dead);
  // Throws for a card that is repeated or is not in the deck.
  createTrackedShoe({ decks: 1, variant }, listKnownCards({ seats, board, dead }));

  const perSeat = record.seats.map(({ win, tie }) => ({ win, tie, equity: win + tie }));
  const equitySum = sumValues(perSeat.map((seat) => seat.equity));
  if (Math.abs(equitySum - 1) > EQUITY_SUM_TOLERANCE) {
    throw new RangeError(`equitySum must be 1, received ${equitySum}`);
  }
  return { variant, seats, board, dead, result: { perSeat, iterations, exact, margin }, note };
}
