import { ACE_VALUE, getBestTotal, TEN_VALUE } from '../values';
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

/** An upper bound on the return of hitting a hard total: every card that does not bust it wins. */
function getHitReturnBound(shoe: ShoeState, hardTotal: number): number {
  let safeCount = 0;
  for (let value = 21 - hardTotal; value >= ACE_VALUE; value--) {
    safeCount += shoe.counts[value];
  }
  return (2 * safeCount) / shoe.cardCount;
}

function choosePlay(plays: PlayMemo, shoe: ShoeState, hardTotal: number, hasAce: boolean): Play {
  const total = getBestTotal(hardTotal, hasAce);
  const canDraw = total < 21 && shoe.cardCount > 1;
  const canBust = hardTotal > 11;
  if (canDraw && !canBust && total < 17) {
    // Every total below 17 stands equally badly, so a free card cannot lose anything.
    return { isHit: true, bestReturn: getHitReturn(plays, shoe, hardTotal, hasAce) };
  }

  const standReturn = getStandReturn(shoe, total);
  if (canDraw && (!canBust || getHitReturnBound(shoe, hardTotal) > standReturn)) {
    const hitReturn = getHitReturn(plays, shoe, hardTotal, hasAce);
    if (hitReturn > standReturn + TIE_TOLERANCE) return { isHit: true, bestReturn: hitReturn };
  }
  return { isHit: false, bestReturn: standReturn };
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
