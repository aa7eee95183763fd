import { RANK_COUNT } from './cardSet';

/** Weakest first. */
export const HAND_CATEGORIES = [
  'highCard',
  'pair',
  'twoPair',
  'threeOfAKind',
  'straight',
  'flush',
  'fullHouse',
  'fourOfAKind',
  'straightFlush',
] as const;
export type HandCategory = (typeof HAND_CATEGORIES)[number];

/** A score is the category's index above a 12-bit tie-break. It is never 0, and higher wins. */
export const CATEGORY_SHIFT = 12;
export const SCORE_LIMIT = HAND_CATEGORIES.length << CATEGORY_SHIFT;

const RANK_MASK_COUNT = 1 << RANK_COUNT;
const RANK_PAIR_COUNT = 78;
const RANK_TRIPLE_COUNT = 286;

const [, PAIR, TWO_PAIR, TRIPS, STRAIGHT, FLUSH, FULL_HOUSE, QUADS, STRAIGHT_FLUSH] =
  HAND_CATEGORIES.map((_, index) => index << CATEGORY_SHIFT);

export interface ScoringRules {
  /** Indexed by the mask of ranks held in one suit; 0 for fewer than five. */
  readonly flushScores: Uint16Array;
  /** Ignores suits. The masks hold the ranks that occur at least 1, 2, 3 and 4 times. */
  scoreRanks(ranks: number, pairs: number, trips: number, quads: number): number;
}

/** Returns 1 for a five-high straight up to 10 for an ace-high one, or 0 if there is none. */
function getStraightHeight(ranks: number): number {
  const withLowAce = (ranks << 1) | (ranks >> (RANK_COUNT - 1));
  const runsOfTwo = withLowAce & (withLowAce >> 1);
  const runsOfFive = runsOfTwo & (runsOfTwo >> 2) & (withLowAce >> 4);
  return runsOfFive === 0 ? 0 : 32 - Math.clz32(runsOfFive);
}

export function createScoringRules(): ScoringRules {
  const bitCounts = new Uint8Array(RANK_MASK_COUNT);
  // A mask's position among masks of its size. Numeric order is poker's kicker order.
  const ordinals = new Uint16Array(RANK_MASK_COUNT);
  const flushScores = new Uint16Array(RANK_MASK_COUNT);
  const nextOrdinals = new Uint16Array(RANK_COUNT + 1);

  function keepHighestRanks(ranks: number, count: number): number {
    let kept = ranks;
    for (let excess = bitCounts[ranks] - count; excess > 0; excess--) kept &= kept - 1;
    return kept;
  }

  for (let ranks = 1; ranks < RANK_MASK_COUNT; ranks++) {
    const bitCount = bitCounts[ranks & (ranks - 1)] + 1;
    bitCounts[ranks] = bitCount;
    ordinals[ranks] = nextOrdinals[bitCount]++;
    if (bitCount >= 5 && bitCount <= 7) {
      const height = getStraightHeight(ranks);
      flushScores[ranks] =
        height > 0 ? STRAIGHT_FLUSH + height : FLUSH + ordinals[keepHighestRanks(ranks, 5)];
    }
  }

  function scoreRanks(ranks: number, pairs: number, trips: number, quads: number): number {
    if (quads !== 0) {
      return QUADS + ordinals[quads] * RANK_COUNT + ordinals[keepHighestRanks(ranks - quads, 1)];
    }
    if (trips !== 0 && bitCounts[pairs] > 1) {
      const topTrips = keepHighestRanks(trips, 1);
      const topPair = keepHighestRanks(pairs - topTrips, 1);
      return FULL_HOUSE + ordinals[topTrips] * RANK_COUNT + ordinals[topPair];
    }
    const height = getStraightHeight(ranks);
    if (height > 0) return STRAIGHT + height;
    if (trips !== 0) {
      return (
        TRIPS + ordinals[trips] * RANK_PAIR_COUNT + ordinals[keepHighestRanks(ranks - trips, 2)]
      );
    }
    if (bitCounts[pairs] > 1) {
      const topPairs = keepHighestRanks(pairs, 2);
      const kicker = keepHighestRanks(ranks - topPairs, 1);
      return TWO_PAIR + ordinals[topPairs] * RANK_COUNT + ordinals[kicker];
    }
    if (pairs !== 0) {
      return (
        PAIR + ordinals[pairs] * RANK_TRIPLE_COUNT + ordinals[keepHighestRanks(ranks - pairs, 3)]
      );
    }
    return ordinals[keepHighestRanks(ranks, 5)];
  }

  return { flushScores, scoreRanks };
}
