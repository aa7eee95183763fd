import { parseSuitedCardCodes } from '@/engine/cards/card';
import type { DeckVariant } from '@/engine/cards/deck';
import type { EquityInput, Seat } from '@/engine/holdem/equity';
import { parseRangeText } from '@/engine/holdem/ranges/rangeText';

interface TableText {
  readonly board?: string;
  readonly dead?: string;
  readonly variant?: DeckVariant;
}

interface FixtureCase extends TableText {
  readonly seats: readonly { cards?: string; range?: string[] }[];
}

function parseSeat(text: string): Seat {
  if (/^([2-9TJQKA][shdc])*$/.test(text)) return { cards: parseSuitedCardCodes(text), range: [] };
  const parsed = parseRangeText(text);
  if (!parsed.ok) throw new SyntaxError(`text must be cards or a range, received "${text}"`);
  return { cards: null, range: parsed.hands };
}

/** A seat given as text is either card codes ("AsKd") or a range ("QQ+, AK"). */
export function buildInput(
  seats: readonly (string | Seat)[],
  { board = '', dead = '', variant = 'std52' }: TableText = {},
): EquityInput {
  return {
    seats: seats.map((seat) => (typeof seat === 'string' ? parseSeat(seat) : seat)),
    board: parseSuitedCardCodes(board),
    dead: parseSuitedCardCodes(dead),
    variant,
  };
}

export function buildFixtureInput(fixtureCase: FixtureCase): EquityInput {
  const seats = fixtureCase.seats.map(({ cards, range = [] }) => cards ?? { cards: null, range });
  return buildInput(seats, fixtureCase);
}
