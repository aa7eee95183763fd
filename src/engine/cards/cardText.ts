import type { Rank, Suit, SuitedCard } from './card';

/** Enough for a whole deck with separators and emoji suits. */
export const MAX_CARD_TEXT_LENGTH = 400;

const MAX_QUOTED_LENGTH = 24;

export type CardTextResult =
  | { readonly ok: true; readonly cards: SuitedCard[] }
  | { readonly ok: false; readonly message: string };

const SUITS_BY_SYMBOL: Readonly<Record<string, Suit>> = {
  S: 's',
  '♠': 's',
  '♤': 's',
  H: 'h',
  '♥': 'h',
  '♡': 'h',
  '❤': 'h',
  D: 'd',
  '♦': 'd',
  '♢': 'd',
  C: 'c',
  '♣': 'c',
  '♧': 'c',
};

const SUIT_SYMBOLS = Object.keys(SUITS_BY_SYMBOL).join('');
const SEPARATOR_PATTERN = /[\s,;.|/()[\]{}"'\u2018\u2019\u201c\u201d\u2010-\u2015-]+/g;
/** Matches a card with its rank and suit, or else the rest of the word. */
const TOKEN_PATTERN = new RegExp(`(10|[2-9TJQKA]) ?([${SUIT_SYMBOLS}])|\\S+`, 'gi');

/** Removes the emoji variation selectors and zero-width marks that pasted text carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u2060\ufeff]|\ufe0e|\ufe0f/g, '');
}

/** Quotes typed text for an error message, shortened if it is long. */
export function quoteToken(token: string): string {
  const characters = Array.from(token);
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `"${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}"`;
}

function explainToken(token: string): string {
  const startsWithRank = /^(?:10|[2-9TJQKA])/i.test(token);
  return startsWithRank
    ? `${quoteToken(token)} needs a suit after each rank: s, h, d or c`
    : `${quoteToken(token)} is not a card. Type a rank and a suit, as in As or 10h`;
}

/** Reads cards as people type them. Blank text is no cards, and duplicates are kept. */
export function parseCardText(text: string): CardTextResult {
  if (text.length > MAX_CARD_TEXT_LENGTH) {
    return { ok: false, message: `Cards can be at most ${MAX_CARD_TEXT_LENGTH} characters long` };
  }
  const spaced = removeInvisibleCharacters(text).replace(SEPARATOR_PATTERN, ' ');
  const cards: SuitedCard[] = [];
  for (const [token, rankText, suitText] of spaced.matchAll(TOKEN_PATTERN)) {
    if (rankText === undefined) return { ok: false, message: explainToken(token) };
    const rank = rankText === '10' ? 'T' : (rankText.toUpperCase() as Rank);
    cards.push({ rank, suit: SUITS_BY_SYMBOL[suitText.toUpperCase()] });
  }
  return { ok: true, cards };
}
