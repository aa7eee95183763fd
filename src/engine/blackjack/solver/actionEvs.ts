import type { Task } from '../../tasks/task';
import type { Action } from '../actions';
import type { ActionEvs } from '../evaluation';
import { MAX_SPLIT_HANDS, type BlackjackRules } from '../rules';
import { ACE_VALUE, getBestTotal } from '../values';
import { runInBatches } from './batching';
import { getNoBlackjackChance, getStandReturn } from './dealer';
import { canDoubleExhaust, canHitExhaust, canStandExhaust } from './exhaustion';
import { getHitReturn, getOneCardReturn, type PlayMemo } from './play';
import type { ShoeState } from './shoeState';
import { calculateSplitEv } from './splitEv';
import { canSplitExhaust } from './splitExhaustion';
import type { Split } from './splitPlay';

export interface Decision {
  readonly rules: BlackjackRules;
  /** The shoe with the hand removed. Some hole card in it must not make a blackjack. */
  readonly shoe: ShoeState;
  readonly hardTotal: number;
  readonly hasAce: boolean;
  readonly splitHandCount: number;
  readonly actions: readonly Action[];
  readonly plays: PlayMemo;
}

/** Returns null if the cards might run out. */
function getSingleHandEv(decision: Decision, action: 'hit' | 'stand' | 'double'): number | null {
  const { shoe, hardTotal, hasAce, plays } = decision;
  const noBlackjackChance = getNoBlackjackChance(shoe);
  switch (action) {
    case 'hit':
      if (canHitExhaust(shoe, hardTotal, hasAce)) return null;
      return getHitReturn(plays, shoe, hardTotal, hasAce) / noBlackjackChance - 1;
    case 'stand':
      if (canStandExhaust(shoe)) return null;
      return getStandReturn(shoe, getBestTotal(hardTotal, hasAce)) / noBlackjackChance - 1;
    case 'double':
      if (canDoubleExhaust(shoe, hardTotal)) return null;
      return 2 * (getOneCardReturn(shoe, hardTotal, hasAce) / noBlackjackChance - 1);
  }
}

/** Returns null if the cards might run out. */
function* calculatePairEv(decision: Decision): Task<number | null> {
  const pairValue = decision.hardTotal / 2;
  const split: Split = {
    shoe: decision.shoe,
    pairValue,
    das: decision.rules.das,
    maxResplitCount: pairValue === ACE_VALUE ? 0 : MAX_SPLIT_HANDS - decision.splitHandCount - 1,
    plays: new Map(),
  };
  return (yield* canSplitExhaust(split)) ? null : yield* calculateSplitEv(split);
}

/** Given no dealer blackjack. Leaves out surrender, and actions after which cards might run out. */
export function* calculateActionEvs(decision: Decision): Task<ActionEvs> {
  const actionEvs: Partial<Record<Action, number>> = {};
  for (const action of decision.actions) {
    if (action === 'surrender') continue;
    const ev =
      action === 'split'
        ? yield* calculatePairEv(decision)
        : yield* runInBatches(decision.shoe.context, () => getSingleHandEv(decision, action));
    if (ev !== null) actionEvs[action] = ev;
  }
  return actionEvs;
}
