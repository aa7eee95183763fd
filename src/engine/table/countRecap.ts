import type { Card } from '../cards/card';
import type { GradedCount, LoadedSession } from '../session/sessionState';

/** The cards between the last count that was known to be right and a count check. */
export interface CountRecap {
  readonly origin: 'shuffle' | 'correctCheck';
  readonly startCount: number;
  readonly cards: readonly Card[];
}

export function getCountRecap({ session, state }: LoadedSession, check: GradedCount): CountRecap {
  const correctCheck = state.countChecks.findLast(
    ({ isCorrect, stepIndex }) => isCorrect && stepIndex < check.stepIndex,
  );
  const cards: Card[] = [];
  for (let stepIndex = check.stepIndex - 1; stepIndex >= 0; stepIndex--) {
    if (stepIndex === correctCheck?.stepIndex) {
      return { origin: 'correctCheck', startCount: correctCheck.actualCount, cards };
    }
    const step = session.steps[stepIndex];
    if (step.kind === 'card') cards.unshift(step.card);
    if (step.kind === 'shuffle') {
      cards.unshift(...step.cardsInPlay);
      break;
    }
  }
  return { origin: 'shuffle', startCount: 0, cards };
}
