import { sumValues } from '@/engine/math/arithmetic';
import type { RandomSource } from '@/engine/random/random';
import type { Task } from '@/engine/tasks/task';

import type { Scenario } from '../scenario';
import { getSeatEquities, type Tally } from '../tally';
import { createKnownHandsDealer } from './knownHandsDealer';
import { createRangeDealer } from './rangeDealer';

const DEALS_PER_BATCH = 500;
const MIN_BATCH_COUNT = 8;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Approximates the 97.5th percentile of Student's t, within 0.01 from 7 degrees of freedom up. */
function getStudentQuantile(degreesOfFreedom: number): number {
  return 1.96 + 2.38 / degreesOfFreedom + 3.2 / degreesOfFreedom ** 2;
}

/** `runningMeans[n]` is a seat's equity after n + 1 independent batches of equal size. */
function getMargin(runningMeans: readonly number[]): number {
  const batchCount = runningMeans.length;
  const overallMean = runningMeans[batchCount - 1];
  const squaredErrors = runningMeans.map((mean, index) => {
    const batchMean = index === 0 ? mean : mean * (index + 1) - runningMeans[index - 1] * index;
    return (batchMean - overallMean) ** 2;
  });
  const variance = sumValues(squaredErrors) / (batchCount - 1);
  return getStudentQuantile(batchCount - 1) * Math.sqrt(variance / batchCount);
}

/** Hashes the question itself, so the order of a seat's cards or hand codes makes no difference. */
export function getScenarioSeed({ board, unseen, combosBySeat }: Scenario): number {
  let hash = FNV_OFFSET_BASIS;
  for (const cardSets of [[board], [unseen], ...combosBySeat]) {
    hash = Math.imul(hash ^ sumValues(cardSets.map((cards) => cards.lowMask)), FNV_PRIME);
    hash = Math.imul(hash ^ sumValues(cardSets.map((cards) => cards.highMask)), FNV_PRIME);
  }
  return hash >>> 0;
}

/** Records `dealCount` random deals and returns the widest seat's 95% margin. */
export function* sampleDeals(
  scenario: Scenario,
  tally: Tally,
  dealCount: number,
  random: RandomSource,
): Task<number> {
  const batchCount = dealCount / DEALS_PER_BATCH;
  if (!Number.isInteger(batchCount) || batchCount < MIN_BATCH_COUNT) {
    throw new RangeError(
      `dealCount must be ${MIN_BATCH_COUNT} or more times ${DEALS_PER_BATCH}, received ${dealCount}`,
    );
  }
  const recordDeals = scenario.combosBySeat.every((combos) => combos.length === 1)
    ? createKnownHandsDealer(scenario, tally, random)
    : yield* createRangeDealer(scenario, tally, random, dealCount);

  const runningMeansBySeat = tally.seats.map((): number[] => []);
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    yield batchIndex / batchCount;
    recordDeals(DEALS_PER_BATCH);
    getSeatEquities(tally).forEach(({ equity }, seatIndex) => {
      runningMeansBySeat[seatIndex].push(equity);
    });
  }
  // The rule of three: an outcome that n deals never showed can still have a probability of 3 / n.
  return Math.max(3 / dealCount, ...runningMeansBySeat.map(getMargin));
}
