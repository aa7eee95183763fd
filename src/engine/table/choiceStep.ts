import type { Situation } from '../blackjack/actions';
import type { BlackjackEvaluation } from '../blackjack/evaluation';
import { createDecisionStep, type Choice } from '../session/hand';
import { createInsuranceStep, type DecisionStep, type InsuranceStep } from '../session/step';

/** Insurance is graded from the unseen cards alone, so it does not call `evaluateSituation`. */
export function createChoiceStep(
  situation: Situation,
  choice: Choice,
  evaluateSituation: () => BlackjackEvaluation,
): DecisionStep | InsuranceStep {
  if (choice === 'insure' || choice === 'declineInsurance') {
    return createInsuranceStep(situation, choice === 'insure');
  }
  return createDecisionStep(situation, choice, evaluateSituation());
}
