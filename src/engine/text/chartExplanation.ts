import { ACTIONS, type Action } from '../blackjack/actions';
import type { ChartCell } from '../blackjack/chart';
import type { ActionEvs } from '../blackjack/evaluation';
import { CHOICE_LABELS } from './blackjackLabels';
import { formatEvMagnitude, formatPercent } from './numbers';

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

export function explainCell(cell: ChartCell): string {
  const [best, runnerUp] = rankActionEvs(cell.actionEvs);
  const margin = formatEvMagnitude(best.ev - runnerUp.ev);
  return (
    `${ACTION_REASONS[cell.action]} It beats ${ACTION_GERUNDS[runnerUp.action]} by ${margin} of a bet. ` +
    `The dealer busts ${formatPercent(cell.dealerBustChance)} of the time with this up card.`
  );
}
