import type { BlackjackEvaluation } from '../blackjack/evaluation';
import { createDecisionStep } from './hand';
import type { Session } from './session';

/** Grades again each timed-out decision that has an entry in `evaluations`, keyed by step index. */
export function regradeTimedOutDecisions(
  session: Session,
  evaluations: ReadonlyMap<number, BlackjackEvaluation>,
): Session {
  const steps = session.steps.map((step, stepIndex) => {
    const evaluation = evaluations.get(stepIndex);
    if (!evaluation || step.kind !== 'decision' || step.estimateReason !== 'timeout') return step;
    const { isHinted, isDeleted } = step;
    return { ...createDecisionStep(step.situation, step.action, evaluation), isHinted, isDeleted };
  });
  return { ...session, steps };
}
