import { getLegalActions } from '@/engine/blackjack/actions';
import { evaluateHand } from '@/engine/blackjack/evaluateHand';
import type {
  BlackjackEvaluation,
  BlackjackInput,
  ChartAdvice,
} from '@/engine/blackjack/evaluation';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { getBustChance } from '@/engine/blackjack/shoeOdds';
import { deriveChartAction } from '@/engine/blackjack/strategy/deriveChart';
import { formatRulesKey, type StrategyCache } from '@/engine/blackjack/strategy/strategyCache';
import { getValueCounts } from '@/engine/blackjack/values';
import { formatCardCode, formatCardCodes } from '@/engine/cards/card';
import { runTaskToCompletion, type Task } from '@/engine/tasks/task';

import type { Clock } from './clock';
import { memoizeByKey } from './memoizeByKey';
import { createSharedTask, type SharedTask } from './sharedTask';
import { runTaskInSlices } from './taskRunner';

const TIME_LIMIT_MS = 500;
const MAX_CACHED_INPUTS = 16;

interface BackgroundEvaluationOptions {
  readonly signal?: AbortSignal;
  /** Defaults to 500 ms of calculation. `Infinity` never times out. */
  readonly timeLimitMs?: number;
}

export interface BlackjackEvaluator {
  /** Synchronous, so that a decision is graded and stored within the press that chose it. */
  evaluateHand(input: BlackjackInput): BlackjackEvaluation;
  /** Calculates in time slices. A later `evaluateHand` of an equal input reuses the work done. */
  evaluateHandInBackground(
    input: BlackjackInput,
    options?: BackgroundEvaluationOptions,
  ): Promise<BlackjackEvaluation>;
}

interface HandCalculation {
  readonly advice: SharedTask<ChartAdvice>;
  readonly evaluation: SharedTask<BlackjackEvaluation>;
}

function formatInputKey({ rules, situation, unseen }: BlackjackInput): string {
  return [
    formatRulesKey(rules),
    formatCardCodes(situation.playerCards),
    formatCardCode(situation.dealerUp),
    situation.splitHandCount,
    situation.isSurrenderClosed,
    getValueCounts(unseen),
  ].join('|');
}

function createCalculation(input: BlackjackInput, cache: StrategyCache): HandCalculation {
  const { rules, situation, unseen } = input;
  if (getLegalActions(situation, rules).length === 0) {
    const cardCodes = formatCardCodes(situation.playerCards);
    throw new RangeError(`situation must have a legal action, received playerCards "${cardCodes}"`);
  }
  const advice = createSharedTask(function* () {
    const chartAction = yield* deriveChartAction(cache, situation);
    return { chartAction, bustChance: getBustChance(situation.playerCards, unseen) };
  });
  const evaluation = createSharedTask(function* () {
    return yield* evaluateHand(input, yield* advice.resumeTask());
  });
  return { advice, evaluation };
}

/** Counts the time spent inside batches only, not the time that the UI takes between them. */
function* evaluateWithinLimit(
  { advice, evaluation }: HandCalculation,
  clock: Clock,
  timeLimitMs: number,
): Task<BlackjackEvaluation> {
  const task = evaluation.resumeTask();
  let elapsedMs = 0;
  do {
    const startMs = clock.getMonotonicMs();
    const step = task.next();
    if (step.done) return step.value;
    elapsedMs += clock.getMonotonicMs() - startMs;
    yield step.value;
  } while (elapsedMs < timeLimitMs);
  // Every result has a chart action, so its cell is finished even after the limit.
  return { kind: 'estimated', reason: 'timeout', ...(yield* advice.resumeTask()) };
}

export function createBlackjackEvaluator(
  clock: Clock,
  getStrategyCache: (rules: BlackjackRules) => StrategyCache,
): BlackjackEvaluator {
  const getCalculation = memoizeByKey(
    formatInputKey,
    (input) => createCalculation(input, getStrategyCache(input.rules)),
    MAX_CACHED_INPUTS,
  );
  return {
    evaluateHand(input) {
      return runTaskToCompletion(evaluateWithinLimit(getCalculation(input), clock, TIME_LIMIT_MS));
    },
    async evaluateHandInBackground(input, { signal, timeLimitMs = TIME_LIMIT_MS } = {}) {
      const task = evaluateWithinLimit(getCalculation(input), clock, timeLimitMs);
      return runTaskInSlices(task, clock, { signal });
    },
  };
}
