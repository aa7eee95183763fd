import { pickSeed, type RandomSource } from '@/engine/random/random';
import type { Task } from '@/engine/tasks/task';

import { getRankIndex, RANK_COUNT } from '../evaluator/cardSet';
import { createCardDrawer, type DealPlan, type Draw } from './cardDrawer';
import { buildDealGraph, FINAL_NODE } from './dealGraph';
import { groupByRanks } from './rankGroups';

const PILOT_ATTEMPT_COUNT = 600;
/** From this acceptance rate up, plain rejection sampling is faster than the graph. */
const MIN_PLAIN_ACCEPTANCE_RATE = 0.1;
/** A rank that causes fewer rejections per accepted deal is not worth tracking. */
const MIN_REJECTION_RATE = 0.5;
/** The cost of tracking one more rank, in rejected deals per edge of the current graph. */
const GROWTH_COST_PER_EDGE = 10;
const MAX_GROWABLE_EDGE_COUNT = 25_000;

interface PilotResult {
  readonly acceptedCount: number;
  /** For each rank, the number of rejected combos that had it. */
  readonly rejectionCounts: readonly number[];
}

function runPilot(plan: DealPlan, random: RandomSource): PilotResult {
  const tryDeal = createCardDrawer(plan, pickSeed(random));
  const rejectionCounts = Array<number>(RANK_COUNT).fill(0);
  let acceptedCount = 0;
  for (let attempt = 0; attempt < PILOT_ATTEMPT_COUNT; attempt++) {
    const blockedCombo = tryDeal();
    if (blockedCombo === null) {
      acceptedCount++;
      continue;
    }
    const [lowRank, highRank] = blockedCombo.cardIds.map(getRankIndex);
    rejectionCounts[highRank]++;
    if (lowRank !== highRank) rejectionCounts[lowRank]++;
  }
  return { acceptedCount, rejectionCounts };
}

/**
 * Chooses how to make `draws`, which affects the speed and never the distribution. If ranges clash
 * often, it tracks the most contested ranks, one more at a time, while that saves time.
 */
export function* chooseDealPlan(
  draws: readonly Draw[],
  rankSupplies: readonly number[],
  dealCount: number,
  random: RandomSource,
): Task<DealPlan> {
  // Narrow ranges clash most, and an early clash wastes fewer draws.
  const rangeDraws = draws
    .filter((draw) => !draw.canRepeat)
    .sort(
      (left, right) =>
        left.candidates.length - right.candidates.length ||
        draws.indexOf(left) - draws.indexOf(right),
    );
  const repeatableDraws = draws.filter((draw) => draw.canRepeat);
  let plan: DealPlan = {
    graphSeats: [],
    root: FINAL_NODE,
    draws: [...rangeDraws, ...repeatableDraws],
  };
  let pilot = runPilot(plan, random);
  if (pilot.acceptedCount >= MIN_PLAIN_ACCEPTANCE_RATE * PILOT_ATTEMPT_COUNT) return plan;

  yield 0;
  const graphSeats = rangeDraws.map((draw) => draw.target);
  const groupsBySeat = rangeDraws.map((draw) => groupByRanks(draw.candidates));
  const trackedRanks: number[] = [];
  for (let edgeCount = 0; edgeCount <= MAX_GROWABLE_EDGE_COUNT;) {
    const counts = pilot.rejectionCounts.map((count, rank) =>
      trackedRanks.includes(rank) ? 0 : count,
    );
    const highestCount = Math.max(...counts);
    const rejectionRate = highestCount / Math.max(1, pilot.acceptedCount);
    const breakEvenRate = (edgeCount * GROWTH_COST_PER_EDGE) / dealCount;
    if (rejectionRate < Math.max(MIN_REJECTION_RATE, breakEvenRate)) break;

    trackedRanks.push(counts.indexOf(highestCount));
    const graph = yield* buildDealGraph(groupsBySeat, rankSupplies, trackedRanks);
    edgeCount = graph.edgeCount;
    plan = { graphSeats, root: graph.root, draws: repeatableDraws };
    yield 0;
    pilot = runPilot(plan, random);
  }
  return plan;
}
