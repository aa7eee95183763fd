import { RANKS, SUITS, type Rank, type SuitedCard } from './card';

export const DECK_VARIANTS = ['std52', 'spanish48'] as const;
export type DeckVariant = (typeof DECK_VARIANTS)[number];

/** The Spanish deck has no pip tens; its jacks, queens and kings remain. */
export function isRankInDeck(rank: Rank, variant: DeckVariant): boolean {
  return variant === 'std52' || rank !== 'T';
}

export function buildDeck(variant: DeckVariant): SuitedCard[] {
  const ranks = RANKS.filter((rank) => isRankInDeck(rank, variant));
  return ranks.flatMap((rank) => SUITS.map((suit) => ({ rank, suit })));
}
