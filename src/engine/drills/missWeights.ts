import type { CellKey } from '../blackjack/chartCell';
import type { SessionSummary } from '../session/summary';

/** A miss adds 1 to a cell's weight, and a right answer multiplies it by this. */
export const WEIGHT_DECAY = 0.5;
const MAX_WEIGHT = 4;
/** Three right answers bring one miss below this. */
const MIN_WEIGHT = 0.2;

/** The cells that the user has missed and not yet relearned. `summaries` is newest first. */
export function getMissWeights(
  summaries: readonly Pick<SessionSummary, 'cellAttempts'>[],
): Map<CellKey, number> {
  const weights = new Map<CellKey, number>();
  for (const { cellAttempts } of [...summaries].reverse()) {
    for (const { cellKey, isCorrect } of cellAttempts) {
      const weight = weights.get(cellKey) ?? 0;
      const nextWeight = isCorrect ? weight * WEIGHT_DECAY : Math.min(weight + 1, MAX_WEIGHT);
      if (nextWeight < MIN_WEIGHT) weights.delete(cellKey);
      else weights.set(cellKey, nextWeight);
    }
  }
  return weights;
}
