import type { SeatEquity } from './equity';
import { EMPTY_CARD_SET, SUIT_KEY_BITS, type CardSet } from './evaluator/cardSet';
import { getEvaluator, NO_FLUSH_SUIT } from './evaluator/evaluator';
import { CATEGORY_SHIFT, HAND_CATEGORIES, type HandCategory } from './evaluator/handScore';

/** The fraction of deals in which a seat ends with each category. */
export type CategoryShares = Readonly<Record<HandCategory, number>>;

export interface TallySeat {
  /** The cards that the seat holds in the showdowns recorded next. */
  hole: CardSet;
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
  /** Records one deal in which three disjoint sets, possibly empty, complete the board. */
  recordRunout(first: CardSet, second: CardSet, third: CardSet): void;
}

/** Returns the suit that five cards with this `suitKey` hold three or more of, if any. */
export function getFlushSuit(suitKey: number): number {
  // Adding 1 to each 3-bit count sets its top bit exactly when the count is 3 or more.
  const topBit = (suitKey + 0o1111) & 0o4444;
  return topBit === 0 ? NO_FLUSH_SUIT : (29 - Math.clz32(topBit)) / SUIT_KEY_BITS;
}

export function createTally(seatCount: number, board: CardSet): Tally {
  const { scoreHand } = getEvaluator();
  const categoryShift = CATEGORY_SHIFT;
  const winnerCounts = new Float64Array(1 << seatCount);
  const seats: TallySeat[] = [];
  for (let seatIndex = seatCount - 1; seatIndex >= 0; seatIndex--) {
    const categoryCounts = new Float64Array(HAND_CATEGORIES.length);
    seats.unshift({
      hole: EMPTY_CARD_SET,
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
    for (let seat: TallySeat | undefined = firstSeat; seat; seat = seat.next) {
      const score = scoreHand(seat.hole, lowKey, highKey, flushSuit, flushRanks);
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

  function recordRunout(first: CardSet, second: CardSet, third: CardSet): void {
    const flushSuit = getFlushSuit(board.suitKey + first.suitKey + second.suitKey + third.suitKey);
    const flushRanks =
      flushSuit < 0
        ? 0
        : board.ranksBySuit[flushSuit] +
          first.ranksBySuit[flushSuit] +
          second.ranksBySuit[flushSuit] +
          third.ranksBySuit[flushSuit];
    const lowKey = board.lowKey + first.lowKey + second.lowKey + third.lowKey;
    const highKey = board.highKey + first.highKey + second.highKey + third.highKey;
    recordShowdown(lowKey, highKey, flushSuit, flushRanks, 1);
  }

  return { seats, winnerCounts, recordShowdown, recordRunout };
}

export function setHoleCards(tally: Tally, holes: readonly CardSet[]): void {
  tally.seats.forEach((seat, seatIndex) => {
    seat.hole = holes[seatIndex];
  });
}

export function countDeals(tally: Tally): number {
  return tally.winnerCounts.reduce((total, count) => total + count, 0);
}

export function getSeatEquities(tally: Tally): SeatEquity[] {
  const { seats, winnerCounts } = tally;
  const dealCount = countDeals(tally);
  const tiedPots = seats.map(() => 0);
  winnerCounts.forEach((count, winners) => {
    if (count === 0) return;
    const winningSeats = seats.filter((seat) => (seat.winnerBit & winners) !== 0);
    if (winningSeats.length === 1) return;
    for (const seat of winningSeats) tiedPots[seats.indexOf(seat)] += count / winningSeats.length;
  });
  return seats.map((seat, seatIndex) => {
    const win = winnerCounts[seat.winnerBit] / dealCount;
    const tie = tiedPots[seatIndex] / dealCount;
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
