import type { RandomSource } from '@/engine/random/random';
import type { Task } from '@/engine/tasks/task';

import { countCardsByRank, EMPTY_CARD_SET, hasOverlap, type CardSet } from '../evaluator/cardSet';
import { FULL_BOARD_SIZE, listRunouts, type Scenario } from '../scenario';
import type { Tally, TallySeat } from '../tally';
import { createCardDrawer, type CardDrawer } from './cardDrawer';
import { buildDealGraph, type DealNode } from './dealGraph';
import type { Dealer } from './knownHandsDealer';
import { groupByRanks, type RankGroup } from './rankGroups';

const PILOT_ATTEMPT_COUNT = 400;
/** Tracking one more rank multiplies the number of edges by about this much. */
const GRAPH_GROWTH = 4;
const MAX_EDGE_COUNT = 100_000;
/** A rank that causes fewer rejections per accepted deal is not worth tracking. */
const MIN_REJECTION_RATE = 0.25;

/** Estimates, for each rank, the rejections per accepted deal at a group with that rank. */
function measureRejectionRates(drawer: CardDrawer, root: DealNode): number[] {
  const rejectionCounts = countCardsByRank([]);
  let acceptedCount = 0;
  for (let attempt = 0; attempt < PILOT_ATTEMPT_COUNT; attempt++) {
    const blockedGroup = drawer.tryDealRanges(root);
    if (blockedGroup === null) {
      acceptedCount++;
    } else {
      rejectionCounts[blockedGroup.highRank]++;
      if (blockedGroup.lowRank !== blockedGroup.highRank) rejectionCounts[blockedGroup.lowRank]++;
    }
  }
  return rejectionCounts.map((count) => count / Math.max(1, acceptedCount));
}

/** Tracks the most contested ranks, one more at a time, while that saves more than it costs. */
function* chooseDealGraph(
  groupsBySeat: readonly (readonly RankGroup[])[],
  supplies: readonly number[],
  drawer: CardDrawer,
  totalDealCount: number,
): Task<DealNode> {
  const trackedRanks: number[] = [];
  for (;;) {
    const { root, edgeCount } = yield* buildDealGraph(groupsBySeat, supplies, trackedRanks);
    yield 0;
    const rates = measureRejectionRates(drawer, root).map((rate, rank) =>
      trackedRanks.includes(rank) ? 0 : rate,
    );
    const highestRate = Math.max(...rates);
    // Building an edge costs about as much as one rejected deal.
    const edgeBudget = Math.min(MAX_EDGE_COUNT, highestRate * totalDealCount);
    if (highestRate < MIN_REJECTION_RATE || edgeCount * GRAPH_GROWTH > edgeBudget) return root;
    trackedRanks.push(rates.indexOf(highestRate));
  }
}

/** Every deal has new hole cards and a new runout, and all legal deals are equally likely. */
export function* createRangeDealer(
  scenario: Scenario,
  tally: Tally,
  random: RandomSource,
  totalDealCount: number,
): Task<Dealer> {
  const { unseen, runoutSize } = scenario;
  const singles = listRunouts(unseen.cardIds, 1);
  const pairs = listRunouts(unseen.cardIds, 2);
  const rangeSeats: TallySeat[] = [];
  const groupsBySeat: RankGroup[][] = [];
  // These have as many free combos after any deal of the others, so they can be redrawn alone.
  const anyTwoSeats: TallySeat[] = [];
  for (const [seatIndex, combos] of scenario.combosBySeat.entries()) {
    yield 0;
    const seat = tally.seats[seatIndex];
    const isKnownHand = !hasOverlap(combos[0], unseen.lowMask, unseen.highMask);
    if (isKnownHand) {
      seat.hole = combos[0];
    } else if (combos.length === pairs.length) {
      anyTwoSeats.push(seat);
    } else {
      rangeSeats.push(seat);
      groupsBySeat.push(groupByRanks(combos));
    }
  }

  const drawer = createCardDrawer(rangeSeats, random);
  const supplies = countCardsByRank(unseen.cardIds);
  const root = yield* chooseDealGraph(groupsBySeat, supplies, drawer, totalDealCount);
  const { tryDealRanges, drawFreeCards } = drawer;
  const { recordRunout } = tally;
  const anyTwoCount = anyTwoSeats.length;
  const runouts: CardSet[] | null =
    runoutSize === FULL_BOARD_SIZE ? null : listRunouts(unseen.cardIds, runoutSize);

  return (dealCount) => {
    let dealtCount = 0;
    while (dealtCount < dealCount) {
      if (tryDealRanges(root) !== null) continue;
      for (let index = 0; index < anyTwoCount; index++) {
        anyTwoSeats[index].hole = drawFreeCards(pairs);
      }
      if (runouts) recordRunout(drawFreeCards(runouts), EMPTY_CARD_SET, EMPTY_CARD_SET);
      else recordRunout(drawFreeCards(pairs), drawFreeCards(pairs), drawFreeCards(singles));
      dealtCount++;
    }
  };
}
