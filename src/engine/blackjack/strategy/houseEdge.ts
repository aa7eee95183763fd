import type { Task } from '../../tasks/task';
import { getEvBeforePeek, isSurrenderBeforePeek } from '../surrender';
import { ACE_VALUE, TEN_VALUE } from '../values';
import {
  evaluateOpeningHand,
  getOfferedEvs,
  listTwoCardHands,
  mapColumns,
  type Column,
} from './openingHands';
import type { StrategyCache } from './strategyCache';

/** The EV of one deal under its best action, times the probability of that deal. */
function* calculateDealShare(column: Column, values: readonly number[]): Task<number> {
  const { cache, shoe, upValue } = column;
  const hand = yield* evaluateOpeningHand(column, values);
  const { dealChance, noBlackjackChance } = hand;
  const upChance = (shoe.counts[upValue] + 1) / (shoe.cardCount + 1);
  const chance = upChance * dealChance;
  if (values[0] === ACE_VALUE && values[1] === TEN_VALUE) {
    return chance * noBlackjackChance * cache.rules.bjPayout;
  }

  const bestEv = Math.max(...Object.values(getOfferedEvs(column, hand)));
  const isBeforePeek = isSurrenderBeforePeek(cache.rules, upValue);
  return chance * (isBeforePeek ? bestEv : getEvBeforePeek(bestEv, noBlackjackChance));
}

/**
 * The player's mean loss as a fraction of the initial bet, off the top of a fresh shoe, with the
 * best play for the exact cards of each hand. It is negative when the rules favour the player.
 */
export function* deriveHouseEdge(cache: StrategyCache): Task<number> {
  const shares = yield* mapColumns(cache, listTwoCardHands(), calculateDealShare);
  return -shares.reduce((sum, share) => sum + share);
}
