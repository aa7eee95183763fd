import { ACE_VALUE, getBestTotal, TEN_VALUE } from '../values';
import { canHitBeatStand, getStiffStandBound } from './bounds';
import { getStandReturn } from './dealer';
import { averageOverDraws, drawCard, KEY_INCREMENTS, type ShoeState } from './shoeState';

/** A smaller difference between two actions is rounding error, and the simpler action is kept. */
export const TIE_TOLERANCE = 1e-13;

/** The better of hitting and standing. */
export interface Play {
  readonly isHit: boolean;
  readonly bestReturn: number;
}

/** Keyed by `ShoeState.key`. Within one memo, a shoe state must always imply the same hand. */
export type PlayMemo = Map<number, Play>;

function choosePlay(plays: PlayMemo, shoe: ShoeState, hardTotal: number, hasAce: boolean): Play {
  const total = getBestTotal(hardTotal, hasAce);
  if (total === 21 || shoe.cardCount === 1) {
    return { isHit: false, bestReturn: getStandReturn(shoe, total) };
  }

  // The action that is usually better is calculated first, so that a bound can rule out the other.
  const { upValue } = shoe.context;
  const canBust = hardTotal > 11;
  if (canBust && (total >= 17 || (upValue >= 2 && upValue <= 6))) {
    const bestReturn = getStandReturn(shoe, total);
    if (!canHitBeatStand(shoe, hardTotal, bestReturn)) return { isHit: false, bestReturn };
  }

  const hitReturn = getHitReturn(plays, shoe, hardTotal, hasAce);
  // Every total below 17 stands equally badly, so a card that cannot bust it loses nothing.
  if (total < 17 && (!canBust || hitReturn > getStiffStandBound(shoe))) {
    return { isHit: true, bestReturn: hitReturn };
  }

  const standReturn = getStandReturn(shoe, total);
  const isHit = hitReturn > standReturn + TIE_TOLERANCE;
  return { isHit, bestReturn: isHit ? hitReturn : standReturn };
}

export function getPlay(
  plays: PlayMemo,
  shoe: ShoeState,
  hardTotal: number,
  hasAce: boolean,
): Play {
  let play = plays.get(shoe.key);
  if (play === undefined) {
    play = choosePlay(plays, shoe, hardTotal, hasAce);
    plays.set(shoe.key, play);
  }
  return play;
}

/** One card, then the best play. This is the inner loop, so it avoids `averageOverDraws`. */
export function getHitReturn(
  plays: PlayMemo,
  shoe: ShoeState,
  hardTotal: number,
  hasAce: boolean,
): number {
  const { counts, key } = shoe;
  const maxValue = hardTotal > 11 ? 21 - hardTotal : TEN_VALUE;
  let sum = 0;
  for (let value = ACE_VALUE; value <= maxValue; value++) {
    const count = counts[value];
    if (count === 0) continue;
    const play =
      plays.get(key + KEY_INCREMENTS[value]) ??
      getPlay(plays, drawCard(shoe, value), hardTotal + value, hasAce || value === ACE_VALUE);
    sum += count * play.bestReturn;
  }
  return sum / shoe.cardCount;
}

/** One card, then stand: a doubled hand per unit staked. */
export function getOneCardReturn(
  shoe: ShoeState,
  hardTotal: number,
  hasAce: boolean,
  getFinalReturn: typeof getStandReturn = getStandReturn,
): number {
  return averageOverDraws(shoe, 21 - hardTotal, (nextShoe, value) =>
    getFinalReturn(nextShoe, getBestTotal(hardTotal + value, hasAce || value === ACE_VALUE)),
  );
}
