import { sampleEquity } from '@/engine/holdem/calculateEquity';
import { HAND_CODES } from '@/engine/holdem/ranges/handCodes';
import { buildScenario } from '@/engine/holdem/scenario';
import { runTaskToCompletion } from '@/engine/tasks/task';

/** Samples the all-in equity of the starting hand `code` against three random hands. */
export function measureHandStrength(code: string, dealCount: number): number {
  const seats = [[code], HAND_CODES, HAND_CODES, HAND_CODES].map((range) => ({
    cards: null,
    range,
  }));
  const scenario = buildScenario({ seats, board: [], dead: [], variant: 'std52' });
  return runTaskToCompletion(sampleEquity(scenario, dealCount)).result.perSeat[0].equity;
}
