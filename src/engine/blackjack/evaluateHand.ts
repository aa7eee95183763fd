import type { Task } from '../tasks/task';
import { getLegalActions } from './actions';
import type { BlackjackEvaluation, BlackjackInput, ChartAdvice } from './evaluation';
import { getHandTotal } from './hand';
import { createUnseenState, findDealerEstimateReason } from './shoeOdds';
import { calculateActionEvs } from './solver/actionEvs';
import { getDealerDistribution, getNoBlackjackChance } from './solver/dealer';
import { addSurrenderEv, isSurrenderBeforePeek } from './surrender';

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
  const evsAfterPeek = yield* calculateActionEvs({
    rules,
    shoe,
    hardTotal: isSoft ? total - 10 : total,
    hasAce: isSoft,
    splitHandCount: situation.splitHandCount,
    actions,
    plays: new Map(),
  });
  const canSurrender = actions.includes('surrender');
  const isBeforePeek = canSurrender && isSurrenderBeforePeek(rules, shoe.context.upValue);
  const actionEvs = canSurrender
    ? addSurrenderEv(evsAfterPeek, isBeforePeek, getNoBlackjackChance(shoe))
    : evsAfterPeek;

  if (actions.some((action) => actionEvs[action] === undefined)) {
    const partial = { actionEvs, dealer };
    return { kind: 'estimated', reason: 'insufficientCards', partial, ...advice };
  }
  return { kind: 'exact', actionEvs, dealer, isBeforePeek, ...advice };
}
