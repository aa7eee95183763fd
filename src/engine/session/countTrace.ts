import { getHiLoTag, getTrueCount, sumHiLoTags } from '../counting/counts';
import { getShoeSize } from '../shoe/shoe';
import type { LoadedSession } from './sessionState';
import { isErrorHand } from './summary';
import { isCostlyError } from './timeline';

/** The true count through a session. A position is a number of cards seen, over all its shoes. */
export interface CountTrace {
  /** Indexed by position, so it has one more entry than the session has cards. */
  readonly trueCounts: readonly number[];
  readonly shufflePositions: readonly number[];
  readonly errors: readonly TracedError[];
}

interface TracedError {
  readonly position: number;
  readonly trueCount: number;
  readonly isCostly: boolean;
}

export function traceTrueCount({ session, state }: LoadedSession): CountTrace {
  const shoeSize = getShoeSize(session.presetSnapshot);
  const errorHands = new Map(state.hands.filter(isErrorHand).map((hand) => [hand.stepIndex, hand]));
  const trueCounts = [0];
  const shufflePositions: number[] = [];
  const errors: TracedError[] = [];
  let runningCount = 0;
  let unseenCount = shoeSize;

  session.steps.forEach((step, stepIndex) => {
    const position = trueCounts.length - 1;
    const errorHand = errorHands.get(stepIndex);
    if (errorHand) {
      errors.push({
        position,
        trueCount: errorHand.trueCountAtDecision,
        isCostly: isCostlyError(errorHand),
      });
    } else if (step.kind === 'card') {
      runningCount += getHiLoTag(step.card);
      unseenCount -= 1;
      trueCounts.push(getTrueCount(runningCount, unseenCount));
    } else if (step.kind === 'shuffle') {
      runningCount = sumHiLoTags(step.cardsInPlay);
      unseenCount = shoeSize - step.cardsInPlay.length;
      shufflePositions.push(position);
    }
  });
  return { trueCounts, shufflePositions, errors };
}
