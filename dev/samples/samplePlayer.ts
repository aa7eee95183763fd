import type { Action } from '@/engine/blackjack/actions';
import type { BlackjackEvaluation, BlackjackInput } from '@/engine/blackjack/evaluation';
import { pickItem, type RandomSource } from '@/engine/random/random';
import { rankActionEvs } from '@/engine/text/chartExplanation';
import { createBlackjackServices } from '@/services/blackjackServices';

import { createSteppingClock } from '../../test/standIns/steppingClock';

const MAX_ERROR_RATE = 0.25;
const MIN_ERROR_RATE = 0.05;
/** The difficulty of two actions of equal EV. It falls by a factor of e per `EV_GAP_SCALE` bets. */
const MAX_DIFFICULTY = 2.5;
const EV_GAP_SCALE = 0.2;

// A constant clock never times out, so the samples do not depend on the machine's speed.
const { blackjackEvaluator } = createBlackjackServices(createSteppingClock(0));

interface SamplePlay {
  readonly action: Action;
  readonly evaluation: BlackjackEvaluation;
}

/** `skill` is in [0, 1]. `difficulty` multiplies the error rate. */
export function shouldMakeError(skill: number, random: RandomSource, difficulty = 1): boolean {
  return random() < difficulty * (MAX_ERROR_RATE - skill * (MAX_ERROR_RATE - MIN_ERROR_RATE));
}

export function pickEnteredCount(actualCount: number, skill: number, random: RandomSource): number {
  return actualCount + (shouldMakeError(skill, random) ? pickItem(random, [-2, -1, 1, 2]) : 0);
}

/** An error is the best action off the chart, and likelier when it is close. */
export function pickSamplePlay(
  input: BlackjackInput,
  skill: number,
  random: RandomSource,
): SamplePlay {
  const evaluation = blackjackEvaluator.evaluateHand(input);
  const { chartAction } = evaluation;
  if (evaluation.kind === 'estimated') return { action: chartAction, evaluation };
  const ranking = rankActionEvs(evaluation.actionEvs);
  const [alternative] = ranking.filter(({ action }) => action !== chartAction);
  const difficulty = MAX_DIFFICULTY * Math.exp((alternative.ev - ranking[0].ev) / EV_GAP_SCALE);
  const isError = shouldMakeError(skill, random, difficulty);
  return { action: isError ? alternative.action : chartAction, evaluation };
}
