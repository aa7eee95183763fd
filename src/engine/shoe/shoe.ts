import { RANKS, SUITS, type Card, type Rank, type SuitedCard } from '../cards/card';
import { buildDeck, isRankInDeck, type DeckVariant } from '../cards/deck';

export interface ShoeConfig {
  readonly decks: number;
  readonly variant: DeckVariant;
}

/** The number of unseen cards of each rank. */
export type RankCounts = Readonly<Record<Rank, number>>;

export function getRankSupply(config: ShoeConfig, rank: Rank): number {
  return isRankInDeck(rank, config.variant) ? SUITS.length * config.decks : 0;
}

export function createRankCounts(config: ShoeConfig): RankCounts {
  return Object.fromEntries(RANKS.map((rank) => [rank, getRankSupply(config, rank)])) as RankCounts;
}

export function sumRankCounts(counts: RankCounts): number {
  return RANKS.reduce((sum, rank) => sum + counts[rank], 0);
}

export function getShoeSize(config: ShoeConfig): number {
  return RANKS.reduce((sum, rank) => sum + getRankSupply(config, rank), 0);
}

/** Does not check the supply: a count is negative if `cards` holds too many of its rank. */
export function removeCards(counts: RankCounts, cards: readonly Card[]): RankCounts {
  const remaining = { ...counts };
  for (const card of cards) {
    remaining[card.rank] -= 1;
  }
  return remaining;
}

/** The share of unseen cards that are worth ten, or 0 for an empty shoe. */
export function getTenDensity(counts: RankCounts): number {
  const cardCount = sumRankCounts(counts);
  return cardCount === 0 ? 0 : (counts.T + counts.J + counts.Q + counts.K) / cardCount;
}

/** Returns every card of the shoe, unshuffled. */
export function buildShoe(config: ShoeConfig): SuitedCard[] {
  const deck = buildDeck(config.variant);
  return Array.from({ length: config.decks }, () => deck).flat();
}
