import { calculateEquity, type EquityReport } from '@/engine/holdem/calculateEquity';
import type { EquityInput } from '@/engine/holdem/equity';
import { resolveMethod, type EquityMethod } from '@/engine/holdem/methods';
import { calculateNextCards, type NextCardReport } from '@/engine/holdem/nextCards';

import type { Clock } from './clock';
import { runTaskInSlices, type TaskOptions } from './taskRunner';

export interface EquityOptions extends TaskOptions {
  /** The default method is used if this is omitted or not offered for the input. */
  readonly method?: EquityMethod;
}

/** Both calls work in time slices, and reject if the input has a problem or `signal` aborts. */
export interface EquityEvaluator {
  evaluateEquity(input: EquityInput, options?: EquityOptions): Promise<EquityReport>;
  /** For a flop or a turn. */
  evaluateNextCards(input: EquityInput, options?: TaskOptions): Promise<NextCardReport>;
}

export function createEquityEvaluator(clock: Clock): EquityEvaluator {
  return {
    evaluateEquity(input, options) {
      const method = resolveMethod(input, options?.method);
      return runTaskInSlices(calculateEquity(input, method), clock, options);
    },
    evaluateNextCards(input, options) {
      return runTaskInSlices(calculateNextCards(input), clock, options);
    },
  };
}
