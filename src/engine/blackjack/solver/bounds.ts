import { ACE_VALUE } from '../values';
import { getDealerChances, getNoBlackjackChance, getStandReturn } from './dealer';
import type { ShoeState } from './shoeState';

// Upper bounds that rule an action out without calculating it, so they change no result.
// docs/blackjack-maths.md proves them.

/** A ten drawn to hard 16. */
const MAX_DEALER_TOTAL = 26;

/** The most that removing one card can add to a return, if it leaves at least `pointCount`. */
function getMaxRemovalGain(upValue: number, pointCount: number): number {
  return (2 * (MAX_DEALER_TOTAL - upValue)) / pointCount;
}

/** Bounds the return of standing on a total below 17, from the first state of the calculation. */
export function getStiffStandBound(shoe: ShoeState): number {
  const { upValue, states } = shoe.context;
  const firstShoe = states.get(0)!;
  const removedCount = firstShoe.cardCount - shoe.cardCount;
  return getStandReturn(firstShoe, 16) + removedCount * getMaxRemovalGain(upValue, shoe.pointCount);
}

/** Assumes that every card that does not bust the hand wins it. */
function getLooseHitBound(shoe: ShoeState, hardTotal: number): number {
  let safeCount = 0;
  for (let value = 21 - hardTotal; value >= ACE_VALUE; value--) {
    safeCount += shoe.counts[value];
  }
  return (2 * safeCount) / shoe.cardCount;
}

/** Plays on against this shoe's dealer chances, with an allowance for each card removed. */
function getTightHitBound(shoe: ShoeState, hardTotal: number): number {
  const { counts } = shoe;
  const minCardCount = shoe.cardCount - (20 - hardTotal);
  if (minCardCount < 2) return Infinity;

  const removalGain = getMaxRemovalGain(shoe.context.upValue, shoe.pointCount - (21 - hardTotal));
  const dealerChances = getDealerChances(shoe, hardTotal > 17 ? hardTotal : 17);
  // Bounds on the best return after one more card, indexed by 21 less the total reached.
  const bounds = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  let winBound = 2 * getNoBlackjackChance(shoe);
  let hitBound = 0;
  for (let total = 21; total > hardTotal; total--) {
    const pushChance = total >= 17 ? dealerChances[total - 17] : 0;
    const standBound = winBound - pushChance;
    winBound -= 2 * pushChance;
    bounds[21 - total] = (hitBound > standBound ? hitBound : standBound) + removalGain;

    // From here on, `hitBound` is for the next lower total.
    const maxValue = 22 - total;
    let sum = 0;
    for (let value = ACE_VALUE; value <= maxValue; value++) {
      sum += counts[value] * bounds[maxValue - value];
    }
    hitBound = sum / minCardCount;
  }
  return hitBound;
}

/** Returns false only if hitting `hardTotal` (12 to 20) is provably no better than standing. */
export function canHitBeatStand(shoe: ShoeState, hardTotal: number, standReturn: number): boolean {
  return (
    getLooseHitBound(shoe, hardTotal) > standReturn &&
    getTightHitBound(shoe, hardTotal) > standReturn
  );
}
