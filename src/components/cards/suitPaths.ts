import type { Suit } from '@/engine/cards/card';
import type { ColorName } from '@/theme/palette';

/** Drawn in a 100 × 100 box. Paths are used because Android renders suit characters as emoji. */
export const SUIT_PATHS: Readonly<Record<Suit, string>> = {
  s: 'M50 2C40 22 8 38 8 60c0 13 10 21 21 21 7 0 13-3 17-9-1 12-5 19-12 26h32c-7-7-11-14-12-26 4 6 10 9 17 9 11 0 21-8 21-21C92 38 60 22 50 2z',
  h: 'M50 96C40 74 5 56 5 30 5 15 16 6 28 6c10 0 18 6 22 17C54 12 62 6 72 6c12 0 23 9 23 24 0 26-35 44-45 66z',
  d: 'M50 1Q66 28 88 50 66 72 50 99 34 72 12 50 34 28 50 1z',
  c: 'M50 3a21 21 0 0 0-14 37 21 21 0 1 0 10 27c0 14-4 23-12 31h32c-8-8-12-17-12-31a21 21 0 1 0 10-27A21 21 0 0 0 50 3z',
};

export function getInkColor(suit: Suit): ColorName {
  return suit === 'h' || suit === 'd' ? 'cardRed' : 'cardBlack';
}
