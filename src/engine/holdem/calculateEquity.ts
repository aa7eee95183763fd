import { createSeededRandom } from '../random/random';
import type { Task } from '../tasks/task';
import { enumerateDeals } from './enumeration/enumerateDeals';
import type { EquityInput, EquityResult } from './equity';
import { getDefaultMethod, SAMPLE_SIZES, type EquityMethod } from './methods';
import { getScenarioSeed, sampleDeals } from './sampling/sampleDeals';
import { buildScenario, type Scenario } from './scenario';
import {
  countDeals,
  createTally,
  getCategoryShares,
  getSeatEquities,
  type CategoryShares,
  type Tally,
} from './tally';
import { assertValidInput } from './validation';

export interface EquityReport {
  /** The part that a saved hand stores. */
  readonly result: EquityResult;
  /** One entry per seat, from the same deals as `result`. */
  readonly categories: readonly CategoryShares[];
}

function* prepareTally({ combosBySeat }: Scenario): Task<Tally> {
  // The first tally builds the evaluator's tables, which is a batch of its own.
  yield 0;
  const tally = createTally(combosBySeat.length);
  yield 0;
  return tally;
}

function buildReport(
  tally: Tally,
  precision: Pick<EquityResult, 'exact' | 'margin'>,
): EquityReport {
  return {
    result: { perSeat: getSeatEquities(tally), iterations: countDeals(tally), ...precision },
    categories: getCategoryShares(tally),
  };
}

export function buildExactReport(tally: Tally): EquityReport {
  return buildReport(tally, { exact: true, margin: 0 });
}

/** `scenario` must come from a valid input. */
export function* enumerateEquity(scenario: Scenario): Task<EquityReport> {
  const tally = yield* prepareTally(scenario);
  yield* enumerateDeals(scenario, tally);
  return buildExactReport(tally);
}

/** `scenario` must come from a valid input. */
export function* sampleEquity(
  scenario: Scenario,
  dealCount: number,
  seed: number = getScenarioSeed(scenario),
): Task<EquityReport> {
  const tally = yield* prepareTally(scenario);
  const margin = yield* sampleDeals(scenario, tally, dealCount, createSeededRandom(seed));
  return buildReport(tally, { exact: false, margin });
}

/** Throws if `findInputProblems` finds any. Equal arguments give equal results. */
export function* calculateEquity(
  input: EquityInput,
  method: EquityMethod = getDefaultMethod(input),
): Task<EquityReport> {
  assertValidInput(input);
  yield 0;
  const scenario = buildScenario(input);
  if (method === 'exact') return yield* enumerateEquity(scenario);
  return yield* sampleEquity(scenario, SAMPLE_SIZES[method]);
}
