import { isEnumerationFeasible } from './enumeration/enumerateDeals';
import type { EquityInput } from './equity';
import { buildScenario, FLOP_SIZE, hasOnlyKnownHands } from './scenario';

export const EQUITY_METHODS = ['sample20k', 'sample100k', 'exact'] as const;
export type EquityMethod = (typeof EQUITY_METHODS)[number];

export const SAMPLE_SIZES = { sample20k: 20_000, sample100k: 100_000 } as const;

/** Exact for two known hands from the flop on; 20,000 random deals otherwise. */
export function getDefaultMethod(input: EquityInput): EquityMethod {
  const isHeadsUpPostflop = input.seats.length === 2 && input.board.length >= FLOP_SIZE;
  return isHeadsUpPostflop && hasOnlyKnownHands(input) ? 'exact' : 'sample20k';
}

/** Accepts unfinished input. Sampling is not offered where the default is already exact. */
export function listOfferedMethods(input: EquityInput): readonly EquityMethod[] {
  if (getDefaultMethod(input) === 'exact') return ['exact'];
  if (hasOnlyKnownHands(input) || isEnumerationFeasible(buildScenario(input))) {
    return EQUITY_METHODS;
  }
  return ['sample20k', 'sample100k'];
}

/** Returns `preferred` if it is offered for `input`, and the default method otherwise. */
export function resolveMethod(input: EquityInput, preferred?: EquityMethod): EquityMethod {
  const isOffered = preferred !== undefined && listOfferedMethods(input).includes(preferred);
  return isOffered ? preferred : getDefaultMethod(input);
}
