export const RANKS = ['2', '3', '4', '5', '6', '7', '8', '9', 'T', 'J', 'Q', 'K', 'A'] as const;
export const SUITS = ['s', 'h', 'd', 'c'] as const;

export type Rank = (typeof RANKS)[number];
export type Suit = (typeof SUITS)[number];

export interface Card {
  readonly rank: Rank;
  /** Null when only the rank was logged. */
  readonly suit: Suit | null;
}

export interface SuitedCard extends Card {
  readonly suit: Suit;
}

const CARD_CODE_PATTERN = /[2-9TJQKA][shdc]?/g;

export function hasSuit(card: Card): card is SuitedCard {
  return card.suit !== null;
}

/** Returns the canonical code: "As", or "A" for a card with no suit. */
export function formatCardCode(card: Card): string {
  return card.rank + (card.suit ?? '');
}

export function formatCardCodes(cards: readonly Card[]): string {
  return cards.map(formatCardCode).join('');
}

/** Inverse of `formatCardCodes`. Accepts canonical codes only, not user input. */
export function parseCardCodes(text: string): Card[] {
  const codes: string[] = text.match(CARD_CODE_PATTERN) ?? [];
  if (codes.join('') !== text) {
    throw new SyntaxError(`text must be a sequence of card codes, received "${text}"`);
  }
  return codes.map((code) => ({ rank: code[0] as Rank, suit: (code[1] as Suit) ?? null }));
}

export function parseSuitedCardCodes(text: string): SuitedCard[] {
  const cards = parseCardCodes(text);
  if (!cards.every(hasSuit)) {
    throw new SyntaxError(`every card code in text must have a suit, received "${text}"`);
  }
  return cards;
}

/** Removes one copy from `cards` for each of `excludedCards`. Cards match if `getKey` is equal. */
export function excludeCards(
  cards: readonly Card[],
  excludedCards: readonly Card[],
  getKey: (card: Card) => string = formatCardCode,
): Card[] {
  const excludedKeys = excludedCards.map(getKey);
  return cards.filter((card) => {
    const keyIndex = excludedKeys.indexOf(getKey(card));
    if (keyIndex >= 0) excludedKeys.splice(keyIndex, 1);
    return keyIndex < 0;
  });
}
