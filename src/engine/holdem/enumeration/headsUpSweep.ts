import type { Task } from '@/engine/tasks/task';

import { CARD_COUNT, type CardSet } from '../evaluator/cardSet';
import { getEvaluator } from '../evaluator/evaluator';
import { CATEGORY_SHIFT, SCORE_LIMIT } from '../evaluator/handScore';
import { listRunouts, type Scenario } from '../scenario';
import type { Tally } from '../tally';

/** A combo that either seat can hold. */
interface Holding {
  readonly combo: CardSet;
  readonly lowCardId: number;
  readonly highCardId: number;
  readonly isInFirstRange: boolean;
  readonly isInSecondRange: boolean;
  /** The next holding with the same score on the current board. */
  nextEqual: Holding | undefined;
}

interface ScoreGroup {
  readonly score: number;
  firstHolding: Holding | undefined;
}

/** The holdings of one seat that the sweep has passed. */
interface HoldingCounts {
  total: number;
  readonly byCard: Int32Array;
}

function listHoldings({ combosBySeat }: Scenario): Holding[] {
  const [firstRange, secondRange] = combosBySeat.map((combos) => new Set(combos));
  return [...new Set(combosBySeat.flat())].map((combo) => ({
    combo,
    lowCardId: combo.cardIds[0],
    highCardId: combo.cardIds[1],
    isInFirstRange: firstRange.has(combo),
    isInSecondRange: secondRange.has(combo),
    nextEqual: undefined,
  }));
}

function addHolding(counts: HoldingCounts, holding: Holding): void {
  counts.total++;
  counts.byCard[holding.lowCardId]++;
  counts.byCard[holding.highCardId]++;
}

/** If `holding` itself `isCounted`, it is subtracted for both cards and must be added back once. */
function countOpponents(counts: HoldingCounts, holding: Holding, isCounted: boolean): number {
  const { total, byCard } = counts;
  return total - byCard[holding.lowCardId] - byCard[holding.highCardId] + (isCounted ? 1 : 0);
}

function recordMatchups(tallies: readonly Tally[], ascendingGroups: readonly ScoreGroup[]): void {
  const firstCounts = { total: 0, byCard: new Int32Array(CARD_COUNT) };
  const secondCounts = { total: 0, byCard: new Int32Array(CARD_COUNT) };
  let winCount = 0;
  let winOrTieCount = 0;
  let matchupCount = 0;

  for (const { firstHolding } of ascendingGroups) {
    for (let holding = firstHolding; holding; holding = holding.nextEqual) {
      if (holding.isInFirstRange) winCount += countOpponents(secondCounts, holding, false);
    }
    for (let holding = firstHolding; holding; holding = holding.nextEqual) {
      if (holding.isInSecondRange) addHolding(secondCounts, holding);
    }
    for (let holding = firstHolding; holding; holding = holding.nextEqual) {
      if (!holding.isInFirstRange) continue;
      winOrTieCount += countOpponents(secondCounts, holding, holding.isInSecondRange);
      addHolding(firstCounts, holding);
    }
  }
  for (const { score, firstHolding } of ascendingGroups) {
    let firstSeatCount = 0;
    let secondSeatCount = 0;
    for (let holding = firstHolding; holding; holding = holding.nextEqual) {
      const { isInFirstRange, isInSecondRange } = holding;
      if (isInFirstRange) firstSeatCount += countOpponents(secondCounts, holding, isInSecondRange);
      if (isInSecondRange) secondSeatCount += countOpponents(firstCounts, holding, isInFirstRange);
    }
    for (const { seats } of tallies) {
      seats[0].categoryCounts[score >> CATEGORY_SHIFT] += firstSeatCount;
      seats[1].categoryCounts[score >> CATEGORY_SHIFT] += secondSeatCount;
    }
    matchupCount += firstSeatCount;
  }
  for (const { seats, winnerCounts } of tallies) {
    winnerCounts[seats[0].winnerBit] += winCount;
    winnerCounts[seats[1].winnerBit] += matchupCount - winOrTieCount;
    winnerCounts[seats[0].winnerBit + seats[1].winnerBit] += winOrTieCount - winCount;
  }
}

/**
 * Records every deal of two seats from the flop on. Each runout scores each combo once and sweeps
 * the combos in score order, so the work grows with the sum of the range sizes, not their product.
 * A runout's deals are recorded in each of the tallies that `getTallies` returns for it.
 */
export function* sweepHeadsUp(
  scenario: Scenario,
  getTallies: (runout: CardSet) => readonly Tally[],
): Task<void> {
  const { board, unseen, runoutSize } = scenario;
  const { scoreHand, flushSuits } = getEvaluator();
  const holdings = listHoldings(scenario);
  // One more than the index of each score's group on the current board; 0 for no group.
  const groupNumbers = new Uint16Array(SCORE_LIMIT);

  function groupByScore(runout: CardSet): ScoreGroup[] {
    const { lowMask, highMask } = runout;
    const lowKey = board.lowKey + runout.lowKey;
    const highKey = board.highKey + runout.highKey;
    const flushSuit = flushSuits[board.suitKey + runout.suitKey];
    const flushRanks =
      flushSuit < 0 ? 0 : board.ranksBySuit[flushSuit] + runout.ranksBySuit[flushSuit];
    const groups: ScoreGroup[] = [];
    for (let index = holdings.length - 1; index >= 0; index--) {
      const holding = holdings[index];
      const { combo } = holding;
      if (combo.lowMask & lowMask || combo.highMask & highMask) continue;
      const score = scoreHand(combo, lowKey, highKey, flushSuit, flushRanks);
      groupNumbers[score] ||= groups.push({ score, firstHolding: undefined });
      const group = groups[groupNumbers[score] - 1];
      holding.nextEqual = group.firstHolding;
      group.firstHolding = holding;
    }
    for (const { score } of groups) groupNumbers[score] = 0;
    return groups.sort((left, right) => left.score - right.score);
  }

  yield 0;
  const runouts = listRunouts(unseen.cardIds, runoutSize);
  for (let index = 0; index < runouts.length; index++) {
    yield index / runouts.length;
    recordMatchups(getTallies(runouts[index]), groupByScore(runouts[index]));
  }
}
