import type { BlackjackEvaluation, BlackjackInput } from '@/engine/blackjack/evaluation';

export interface BackgroundEvaluationOptions {
  readonly signal?: AbortSignal;
  /** Defaults to 500 ms of calculation. `Infinity` never times out. */
  readonly timeLimitMs?: number;
}

export interface BlackjackEvaluator {
  /** Synchronous, so that a decision is graded and stored within the press that chose it. */
  evaluate(input: BlackjackInput): BlackjackEvaluation;
  /** Calculates in time slices. A later `evaluate` of an equal input reuses the work done. */
  evaluateInBackground(
    input: BlackjackInput,
    options?: BackgroundEvaluationOptions,
  ): Promise<BlackjackEvaluation>;
}
