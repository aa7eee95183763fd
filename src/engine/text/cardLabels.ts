import type { Card, Rank, Suit } from '../cards/card';

const COURT_RANK_NAMES: Partial<Record<Rank, string>> = {
  J: 'Jack',
  Q: 'Queen',
  K: 'King',
  A: 'Ace',
};

const SUIT_WORDS: Readonly<Record<Suit, string>> = {
  s: 'spades',
  h: 'hearts',
  d: 'diamonds',
  c: 'clubs',
};

/** The index printed on a card: "10" instead of "T". */
export function formatRank(rank: Rank): string {
  return rank === 'T' ? '10' : rank;
}

/** The spoken name: "Ace of spades", or "Ace" for a card with no suit. */
export function describeCard({ rank, suit }: Card): string {
  const rankName = COURT_RANK_NAMES[rank] ?? formatRank(rank);
  return suit === null ? rankName : `${rankName} of ${SUIT_WORDS[suit]}`;
}
