import type { ActionEvs } from './evaluation';
import type { BlackjackRules } from './rules';
import { canDealerHaveBlackjack } from './values';

const SURRENDER_EV = -0.5;

/** Whether surrender is offered while the dealer may still have a blackjack. */
export function isSurrenderBeforePeek(rules: BlackjackRules, upValue: number): boolean {
  return rules.surrender === 'early' && canDealerHaveBlackjack(upValue);
}

/** A dealer blackjack takes the initial bet only. */
export function getEvBeforePeek(evAfterPeek: number, noBlackjackChance: number): number {
  return noBlackjackChance * evAfterPeek - (1 - noBlackjackChance);
}

/** Adds surrender to `evsAfterPeek`, with every action valued at the moment of that choice. */
export function addSurrenderEv(
  evsAfterPeek: ActionEvs,
  isBeforePeek: boolean,
  noBlackjackChance: number,
): ActionEvs {
  const entries = Object.entries(evsAfterPeek).map(([action, ev]) => [
    action,
    isBeforePeek ? getEvBeforePeek(ev, noBlackjackChance) : ev,
  ]);
  return { ...Object.fromEntries(entries), surrender: SURRENDER_EV };
}
