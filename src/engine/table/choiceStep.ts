import type { Situation } from '../blackjack/actions';
import type { BlackjackEvaluation } from '../blackjack/evaluation';
import { createDecisionStep, type Choice } from '../session/hand';
import type { DecisionStep, InsuranceStep } from '../session/step';

/** Insurance is graded from the unseen cards alone, so it does not call `evaluateSituation`. */
export function createChoiceStep(
  situation: Situation,
  choice: Choice,
  evaluateSituation: () => BlackjackEvaluation,
): DecisionStep | InsuranceStep {
  if (choice === 'insure' || choice === 'declineInsurance') {
    const isTaken = choice === 'insure';
    return { kind: 'insurance', situation, isTaken, isHinted: false, isDeleted: false };
  }
  return createDecisionStep(situation, choice, evaluateSituation());
}
