import type { Task } from '../tasks/task';
import { getLegalActions } from './actions';
import type { BlackjackEvaluation, BlackjackInput, ChartAdvice } from './evaluation';
import { getHandTotal } from './hand';
import { createUnseenState, findDealerEstimateReason } from './shoeOdds';
import { calculateActionEvs, isDecisionBeforePeek } from './solver/actionEvs';
import { getDealerDistribution } from './solver/dealer';

/** Adds to `advice` the exact figures for this shoe, or the reason that there are none. */
export function* evaluateHand(
  { rules, situation, unseen }: BlackjackInput,
  advice: ChartAdvice,
): Task<BlackjackEvaluation> {
  const shoe = createUnseenState({ rules, dealerUp: situation.dealerUp, unseen });
  const reason = findDealerEstimateReason(shoe);
  if (reason !== null) return { kind: 'estimated', reason, ...advice };

  const dealer = getDealerDistribution(shoe);
  const actions = getLegalActions(situation, rules);
  const { total, isSoft } = getHandTotal(situation.playerCards);
  const actionEvs = yield* calculateActionEvs({
    rules,
    shoe,
    hardTotal: isSoft ? total - 10 : total,
    hasAce: isSoft,
    splitHandCount: situation.splitHandCount,
    actions,
    plays: new Map(),
  });
  if (actions.some((action) => actionEvs[action] === undefined)) {
    const partial = { actionEvs, dealer };
    return { kind: 'estimated', reason: 'insufficientCards', partial, ...advice };
  }

  const isBeforePeek = isDecisionBeforePeek(rules, shoe.context.upValue, actions);
  return { kind: 'exact', actionEvs, dealer, isBeforePeek, ...advice };
}
