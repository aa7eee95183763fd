import { ACE_VALUE } from '../values';
import { getNoBlackjackChance } from './dealer';
import { getOneCardReturn, getPlay, TIE_TOLERANCE, type PlayMemo } from './play';
import { drawCard, type ShoeState } from './shoeState';

/** Each hand of a split is played knowing its own cards and the other pair card only. */
export interface Split {
  /** The shoe with both pair cards removed. */
  readonly shoe: ShoeState;
  readonly pairValue: number;
  readonly das: boolean;
  /** How many more hands resplitting may add to the first two. */
  readonly maxResplitCount: number;
  readonly plays: PlayMemo;
}

/** Whether a split hand that is not an ace doubles after receiving `secondValue`. */
export function shouldDoubleAfterSplit(split: Split, secondValue: number): boolean {
  const shoe = drawCard(split.shoe, secondValue);
  if (!split.das || shoe.cardCount === 1) return false;

  const hardTotal = split.pairValue + secondValue;
  const hasAce = secondValue === ACE_VALUE;
  const doubleReturn = 2 * getOneCardReturn(shoe, hardTotal, hasAce) - getNoBlackjackChance(shoe);
  return doubleReturn > getPlay(split.plays, shoe, hardTotal, hasAce).bestReturn + TIE_TOLERANCE;
}
