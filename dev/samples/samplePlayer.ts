import { getLegalActions, type Action } from '@/engine/blackjack/actions';
import type { BlackjackEvaluation, BlackjackInput } from '@/engine/blackjack/evaluation';
import { pickItem, type RandomSource } from '@/engine/random/random';
import { rankActionEvs } from '@/engine/text/chartExplanation';
import { createBlackjackServices } from '@/services/blackjackServices';

const MAX_ERROR_RATE = 0.25;
const MIN_ERROR_RATE = 0.05;

// A constant clock never times out, so the samples do not depend on the machine's speed.
const { blackjackEvaluator } = createBlackjackServices({
  getEpochMs: () => 0,
  getMonotonicMs: () => 0,
});

interface SamplePlay {
  readonly action: Action;
  readonly evaluation: BlackjackEvaluation;
}

/** `skill` is in [0, 1]. */
export function shouldMakeError(skill: number, random: RandomSource): boolean {
  return random() < MAX_ERROR_RATE - skill * (MAX_ERROR_RATE - MIN_ERROR_RATE);
}

export function pickEnteredCount(actualCount: number, skill: number, random: RandomSource): number {
  return actualCount + (shouldMakeError(skill, random) ? pickItem(random, [-2, -1, 1, 2]) : 0);
}

/** An error is the best action other than the chart's, as a learner's usually is. */
export function pickSamplePlay(
  input: BlackjackInput,
  skill: number,
  random: RandomSource,
): SamplePlay {
  const evaluation = blackjackEvaluator.evaluate(input);
  if (!shouldMakeError(skill, random)) return { action: evaluation.chartAction, evaluation };
  const actions =
    evaluation.kind === 'exact'
      ? rankActionEvs(evaluation.actionEvs).map(({ action }) => action)
      : getLegalActions(input.situation, input.rules);
  return { action: actions.filter((action) => action !== evaluation.chartAction)[0], evaluation };
}
