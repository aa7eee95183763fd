import type { SeatEquity } from './equity';
import { EMPTY_CARD_SET, type CardSet } from './evaluator/cardSet';
import { getEvaluator } from './evaluator/evaluator';
import { CATEGORY_SHIFT, HAND_CATEGORIES, type HandCategory } from './evaluator/handScore';

/** The fraction of deals in which a seat ends with each category. */
export type CategoryShares = Readonly<Record<HandCategory, number>>;

export interface TallySeat {
  /** The cards that the seat holds in the showdowns recorded next. */
  cards: CardSet;
  readonly categoryCounts: Float64Array;
  readonly winnerBit: number;
  /** Following a link is faster than indexing an array on Hermes. */
  readonly next: TallySeat | undefined;
}

/** Counts the outcomes of showdowns. Every method of calculation records into one. */
export interface Tally {
  readonly seats: readonly TallySeat[];
  /** Indexed by the sum of the `winnerBit` of the seats that share the pot. */
  readonly winnerCounts: Float64Array;
  /** Records `weight` deals with a complete board, given as for `Evaluator.scoreHand`. */
  recordShowdown(
    lowKey: number,
    highKey: number,
    flushSuit: number,
    flushRanks: number,
    weight: number,
  ): void;
  /** Records one deal whose board is the union of three disjoint sets, any of which may be empty. */
  recordBoard(first: CardSet, second: CardSet, third: CardSet): void;
}

export function createTally(seatCount: number): Tally {
  const { scoreHand, flushSuits, flushScores, rankScores, rowOffsets, columns } = getEvaluator();
  const categoryShift = CATEGORY_SHIFT;
  const winnerCounts = new Float64Array(1 << seatCount);
  const seats: TallySeat[] = [];
  for (let seatIndex = seatCount - 1; seatIndex >= 0; seatIndex--) {
    const categoryCounts = new Float64Array(HAND_CATEGORIES.length);
    seats.unshift({
      cards: EMPTY_CARD_SET,
      categoryCounts,
      winnerBit: 1 << seatIndex,
      next: seats[0],
    });
  }
  const firstSeat = seats[0];

  const recordShowdown: Tally['recordShowdown'] = (
    lowKey,
    highKey,
    flushSuit,
    flushRanks,
    weight,
  ) => {
    let bestScore = 0;
    let winners = 0;
    for (let seat: TallySeat | undefined = firstSeat; seat !== undefined; seat = seat.next) {
      const { cards } = seat;
      // The table reads of `scoreHand`, inlined for speed. It is called only to fill an entry.
      const score =
        (flushSuit >= 0 && flushScores[flushRanks + cards.ranksBySuit[flushSuit]]) ||
        rankScores[rowOffsets[lowKey + cards.lowKey] + columns[highKey + cards.highKey]] ||
        scoreHand(cards, lowKey, highKey, flushSuit, flushRanks);
      seat.categoryCounts[score >> categoryShift] += weight;
      if (score > bestScore) {
        bestScore = score;
        winners = seat.winnerBit;
      } else if (score === bestScore) {
        winners += seat.winnerBit;
      }
    }
    winnerCounts[winners] += weight;
  };

  function recordBoard(first: CardSet, second: CardSet, third: CardSet): void {
    const flushSuit = flushSuits[first.suitKey + second.suitKey + third.suitKey];
    const flushRanks =
      flushSuit < 0
        ? 0
        : first.ranksBySuit[flushSuit] +
          second.ranksBySuit[flushSuit] +
          third.ranksBySuit[flushSuit];
    const lowKey = first.lowKey + second.lowKey + third.lowKey;
    const highKey = first.highKey + second.highKey + third.highKey;
    recordShowdown(lowKey, highKey, flushSuit, flushRanks, 1);
  }

  return { seats, winnerCounts, recordShowdown, recordBoard };
}

export function setHoleCards(tally: Tally, holes: readonly CardSet[]): void {
  tally.seats.forEach((seat, seatIndex) => {
    seat.cards = holes[seatIndex];
  });
}

export function countDeals(tally: Tally): number {
  return tally.winnerCounts.reduce((total, count) => total + count, 0);
}

export function getSeatEquities(tally: Tally): SeatEquity[] {
  const { seats, winnerCounts } = tally;
  const dealCount = countDeals(tally);
  const splitSizes = [0];
  for (let winners = 1; winners < winnerCounts.length; winners++) {
    splitSizes.push(splitSizes[winners >> 1] + (winners & 1));
  }
  return seats.map(({ winnerBit }) => {
    let tiedPots = 0;
    for (let winners = splitSizes.length - 1; winners > winnerBit; winners--) {
      if (winners & winnerBit) tiedPots += winnerCounts[winners] / splitSizes[winners];
    }
    const win = winnerCounts[winnerBit] / dealCount;
    const tie = tiedPots / dealCount;
    return { win, tie, equity: win + tie };
  });
}

export function getCategoryShares(tally: Tally): CategoryShares[] {
  const dealCount = countDeals(tally);
  return tally.seats.map(({ categoryCounts }) => {
    const entries = HAND_CATEGORIES.map((category, index) => [
      category,
      categoryCounts[index] / dealCount,
    ]);
    return Object.fromEntries(entries) as CategoryShares;
  });
}

function addCounts(target: Float64Array, source: Float64Array, weight: number): void {
  source.forEach((count, index) => {
    target[index] += count * weight;
  });
}

/** Adds `weight` copies of everything in `source` to `target`. */
export function addTally(target: Tally, source: Tally, weight: number): void {
  addCounts(target.winnerCounts, source.winnerCounts, weight);
  target.seats.forEach((seat, seatIndex) => {
    addCounts(seat.categoryCounts, source.seats[seatIndex].categoryCounts, weight);
  });
}
