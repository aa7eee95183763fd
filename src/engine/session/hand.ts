import type { Situation } from '../blackjack/actions';
import { formatCellKey, getCellAddress, type CellKey } from '../blackjack/chartCell';
import type { ActionEvs, BlackjackEvaluation, EstimateReason } from '../blackjack/evaluation';
import { getTenDensity, type RankCounts } from '../shoe/shoe';
import type { DecisionChoice, DecisionStep, InsuranceStep } from './step';

/** `evLoss` is rounded to this precision, which keeps records compact and drops float noise. */
const EV_LOSS_SCALE = 1e9;

export type Choice = DecisionChoice | 'insure' | 'declineInsurance';

/** "betterForShoe" is off the chart with a negative `evLoss`. It is not an error. */
export type Verdict = 'correct' | 'error' | 'betterForShoe';

export interface HandContext {
  readonly stepIndex: number;
  readonly trueCountAtDecision: number;
  /** The shoe as it stood at the decision. */
  readonly unseen: RankCounts;
}

interface Grade {
  readonly action: Choice;
  readonly correctAction: Choice;
  readonly evLoss: number | null;
  readonly estimateReason: EstimateReason | null;
}

/** One graded decision. */
export interface Hand extends HandContext, Grade {
  readonly kind: 'decision' | 'insurance';
  readonly situation: Situation;
  readonly verdict: Verdict;
  readonly isHinted: boolean;
  /** Null for insurance, which is not on the chart. */
  readonly cellKey: CellKey | null;
}

function roundEvLoss(evLoss: number): number {
  return Math.round(evLoss * EV_LOSS_SCALE) / EV_LOSS_SCALE || 0;
}

function getActionEv(actionEvs: ActionEvs, action: DecisionChoice): number {
  if (action === 'playOn') {
    const { surrender, ...playEvs } = actionEvs;
    return Math.max(...Object.values(playEvs));
  }
  const ev = actionEvs[action];
  if (ev === undefined) throw new RangeError(`actionEvs has no entry for action "${action}"`);
  return ev;
}

/** Grades `action` against `evaluation`, which must be the evaluation of `situation`. */
export function createDecisionStep(
  situation: Situation,
  action: DecisionChoice,
  evaluation: BlackjackEvaluation,
): DecisionStep {
  const { chartAction } = evaluation;
  const correctAction = action === 'playOn' && chartAction !== 'surrender' ? action : chartAction;
  const step = { situation, action, correctAction, isHinted: false, isDeleted: false };
  if (evaluation.kind === 'estimated') {
    return { kind: 'decision', ...step, evLoss: null, estimateReason: evaluation.reason };
  }
  const { actionEvs } = evaluation;
  const evLoss = roundEvLoss(
    getActionEv(actionEvs, correctAction) - getActionEv(actionEvs, action),
  );
  return { kind: 'decision', ...step, evLoss, estimateReason: null };
}

/** In units of the initial bet: insurance costs half a bet and pays 2:1. */
export function getInsuranceEv(unseen: RankCounts): number {
  return roundEvLoss((3 * getTenDensity(unseen) - 1) / 2);
}

function gradeInsurance({ isTaken }: InsuranceStep, unseen: RankCounts): Grade {
  const insuranceEv = getInsuranceEv(unseen);
  const evLoss = Math.max(0, isTaken ? -insuranceEv : insuranceEv);
  const action = isTaken ? 'insure' : 'declineInsurance';
  const otherAction = isTaken ? 'declineInsurance' : 'insure';
  return { action, correctAction: evLoss > 0 ? otherAction : action, evLoss, estimateReason: null };
}

function getVerdict({ action, correctAction, evLoss }: Grade): Verdict {
  if (action === correctAction) return 'correct';
  return evLoss !== null && evLoss < 0 ? 'betterForShoe' : 'error';
}

export function createHand(step: DecisionStep | InsuranceStep, context: HandContext): Hand {
  const grade = step.kind === 'decision' ? step : gradeInsurance(step, context.unseen);
  return {
    ...context,
    kind: step.kind,
    situation: step.situation,
    action: grade.action,
    correctAction: grade.correctAction,
    evLoss: grade.evLoss,
    estimateReason: grade.estimateReason,
    verdict: getVerdict(grade),
    isHinted: step.isHinted,
    cellKey: step.kind === 'decision' ? formatCellKey(getCellAddress(step.situation)) : null,
  };
}
