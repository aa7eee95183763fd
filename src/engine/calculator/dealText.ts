import { formatCardCode, type SuitedCard } from '../cards/card';
import { parseCardText } from '../cards/cardText';
import type { DeckVariant } from '../cards/deck';
import type { HoldemDeal, Seat } from '../holdem/equity';
import { formatRange } from '../holdem/ranges/formatRange';
import { parseRangeText } from '../holdem/ranges/rangeText';
import type { InputArea } from '../holdem/validation';
import { AREA_CAPACITIES } from './holdemDraft';

/** One text for each seat, then the board, then the dead cards. */
export type DealTexts = readonly string[];

export type DealTextResult =
  | { readonly ok: true; readonly deal: HoldemDeal }
  | { readonly ok: false; readonly messages: readonly (string | undefined)[] };

/** The lengths of "As" and "10s". */
const CARD_TEXT_LENGTHS = [2, 3];

const OVERFLOW_MESSAGES: Readonly<Record<InputArea['area'], string>> = {
  seat: 'A seat holds two cards, or a range such as TT+, AQs+',
  board: 'The board holds five cards at most',
  dead: 'That is more cards than a deck holds',
};

function formatCards(cards: readonly SuitedCard[]): string {
  return cards.map(formatCardCode).join(' ');
}

export function formatDealTexts({ seats, board, dead }: HoldemDeal): DealTexts {
  const seatTexts = seats.map(({ cards, range }) =>
    cards === null ? formatRange(range) : formatCards(cards),
  );
  return [...seatTexts, formatCards(board), formatCards(dead)];
}

/** A string result is the error message. */
function parseAreaCards(text: string, area: InputArea['area']): SuitedCard[] | string {
  const result = parseCardText(text);
  if (!result.ok) return result.message;
  return result.cards.length > AREA_CAPACITIES[area] ? OVERFLOW_MESSAGES[area] : result.cards;
}

/** No range starts with a card, so such text gets the card parser's message. */
function isCardText(text: string): boolean {
  const prefixResults = CARD_TEXT_LENGTHS.map((length) =>
    parseCardText(text.trim().slice(0, length)),
  );
  return parseCardText(text).ok || prefixResults.some((result) => result.ok && result.cards[0]);
}

/** A string result is the error message. */
function parseSeatText(text: string, variant: DeckVariant): Seat | string {
  if (isCardText(text)) {
    const cards = parseAreaCards(text, 'seat');
    return typeof cards === 'string' ? cards : { cards, range: [] };
  }
  const result = parseRangeText(text, variant);
  return result.ok ? { cards: null, range: result.hands } : result.message;
}

export function parseDealTexts(texts: DealTexts, variant: DeckVariant): DealTextResult {
  const [boardText, deadText] = texts.slice(-2);
  const seats = texts.slice(0, -2).map((text) => parseSeatText(text, variant));
  const board = parseAreaCards(boardText, 'board');
  const dead = parseAreaCards(deadText, 'dead');
  if (
    seats.every((seat) => typeof seat !== 'string') &&
    typeof board !== 'string' &&
    typeof dead !== 'string'
  ) {
    return { ok: true, deal: { seats, board, dead } };
  }
  const messages = [...seats, board, dead].map((result) =>
    typeof result === 'string' ? result : undefined,
  );
  return { ok: false, messages };
}
