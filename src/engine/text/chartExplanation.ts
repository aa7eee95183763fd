import { ACTIONS, type Action } from '../blackjack/actions';
import type { ChartCell } from '../blackjack/chart';
import type { ActionEvs } from '../blackjack/evaluation';
import { canDealerHaveBlackjack } from '../blackjack/values';
import { CHOICE_LABELS } from './blackjackLabels';
import { formatEvDifference, formatPercent } from './numbers';

const ACTION_GERUNDS: Readonly<Record<Action, string>> = {
  hit: 'hitting',
  stand: 'standing',
  double: 'doubling',
  split: 'splitting',
  surrender: 'surrendering',
};

const ACTION_REASONS: Readonly<Record<Action, string>> = {
  hit: 'Another card helps this hand more than it hurts, and you can keep drawing.',
  stand: 'Drawing would spoil this hand more than it would help, so let the dealer play.',
  double: 'You are the favourite with just one more card, so a second bet pays.',
  split: 'Two hands that each start with this card do better than the pair does together.',
  surrender: 'Playing this hand out loses more than the half bet that surrender costs.',
};

/** Early surrender is compared before the peek, when the dealer may still have blackjack. */
const BEFORE_PEEK_REASONS: Readonly<Record<Action, string>> = {
  ...ACTION_REASONS,
  double:
    'If the dealer has no blackjack, you are the favourite with just one more card, so a second bet pays.',
  surrender:
    'With the risk of a dealer blackjack, playing on loses more than the half bet that surrender costs.',
};

/** Best first. */
export function rankActionEvs(actionEvs: ActionEvs): { action: Action; ev: number }[] {
  return ACTIONS.flatMap((action) => {
    const ev = actionEvs[action];
    return ev === undefined ? [] : [{ action, ev }];
  }).sort((left, right) => right.ev - left.ev);
}

/** Returns "Stand" or "Double if allowed, otherwise hit". */
export function describeCellAction({ action, fallback }: ChartCell): string {
  const label = CHOICE_LABELS[action];
  return fallback === null ? label : `${label} if allowed, otherwise ${fallback}`;
}

function describeDealerBust({ address, dealerBustChance }: ChartCell): string {
  const subject = canDealerHaveBlackjack(address.upValue)
    ? 'A dealer without blackjack'
    : 'The dealer';
  return `${subject} busts ${formatPercent(dealerBustChance)} of the time with this up card.`;
}

export function explainCell(cell: ChartCell): string {
  const [best, runnerUp] = rankActionEvs(cell.actionEvs);
  const reason = (cell.isBeforePeek ? BEFORE_PEEK_REASONS : ACTION_REASONS)[cell.action];
  const margin = formatEvDifference(best.ev - runnerUp.ev);
  const comparison = `It beats ${ACTION_GERUNDS[runnerUp.action]} by ${margin} of a bet.`;
  return `${reason} ${comparison} ${describeDealerBust(cell)}`;
}
