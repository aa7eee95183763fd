import type { CellKey } from '../blackjack/chartCell';
import type { Card } from '../cards/card';

export const DRILL_KINDS = [
  'countdeck',
  'pairs',
  'chartquiz',
  'truecount',
  'indexplays',
  'recall',
  'equityguess',
] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

export const DRILL_NAMES: Readonly<Record<DrillKind, string>> = {
  countdeck: 'Count a deck',
  pairs: 'Pairs count',
  chartquiz: 'Chart quiz',
  truecount: 'True count',
  indexplays: 'Index plays',
  recall: 'Card recall',
  equityguess: 'Guess the equity',
};

/** One graded question, as display text, so that one view can list the answers of every drill. */
export interface DrillAnswer {
  readonly prompt: string;
  readonly given: string;
  readonly expected: string;
  readonly isCorrect: boolean;
  /** The basic-strategy cell that the question tested, if any. */
  readonly cellKey: CellKey | null;
  readonly evLoss: number | null;
  /** The user's cards, the opposing cards and any board, for example "AsKd QhQc 2c7d9h". */
  readonly cardCodes?: string;
}

export interface DrillTotals {
  readonly kind: DrillKind;
  /** Seconds per flash, or 0 when the user set the pace. */
  readonly speedSec: number;
  /** The number of questions asked. */
  readonly items: number;
  readonly correctCount: number;
  /** The final count of a count drill; null in other drills. */
  readonly enteredCount: number | null;
  readonly actualCount: number | null;
  /** The time for which cards or questions were shown. Excludes pauses and feedback. */
  readonly durationMs: number;
  /**
   * The span in Card recall, the mean error in points in Guess the equity, and the mean seconds
   * per flash in a self-paced count drill; otherwise null.
   */
  readonly score: number | null;
}

export interface DrillResult extends DrillTotals {
  /** One per question, so `answers.length` is `items`. */
  readonly answers: readonly DrillAnswer[];
  /** The cards that a count drill did not deal. */
  readonly heldBackCards?: readonly Card[];
}

export function countCorrectAnswers(answers: readonly DrillAnswer[]): number {
  return answers.filter((answer) => answer.isCorrect).length;
}
