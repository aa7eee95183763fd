import { ACE_VALUE, CARD_VALUES, getBestTotal, shouldDealerDraw, TEN_VALUE } from '../values';
import { getNoBlackjackChance } from './dealer';
import { drawCard, type ShoeState } from './shoeState';

// Each check asks whether some order of the unseen cards leaves someone in need of a card when
// none is left. That needs every card to be used, so a shoe with enough points is cleared at once.

/** The most points that the dealer can hold, as a hole card or as a hand that must still draw. */
export function getMaxDealerPoints(shoe: ShoeState): number {
  return Math.max(16 - shoe.context.upValue, TEN_VALUE);
}

function canDealerExhaust(shoe: ShoeState, hardTotal: number, hasAce: boolean): boolean {
  if (hardTotal + shoe.pointCount > 16) return false;
  if (!shouldDealerDraw(hardTotal, hasAce, shoe.context.h17)) return false;
  return (
    shoe.cardCount === 0 ||
    CARD_VALUES.some(
      (value) =>
        shoe.counts[value] > 0 &&
        canDealerExhaust(drawCard(shoe, value), hardTotal + value, hasAce || value === ACE_VALUE),
    )
  );
}

/** The player draws one card, which cannot be the hole card, and `canRestExhaust` goes on. */
export function canDrawExhaust(
  shoe: ShoeState,
  canRestExhaust: (nextShoe: ShoeState, value: number) => boolean,
): boolean {
  // If only blackjack cards are left, the hole card is one, and the hand is never played.
  if (getNoBlackjackChance(shoe) === 0) return false;
  return (
    shoe.cardCount === 1 ||
    CARD_VALUES.some(
      (value) => shoe.counts[value] > 0 && canRestExhaust(drawCard(shoe, value), value),
    )
  );
}

function hasPointsForHand(shoe: ShoeState, hardTotal: number): boolean {
  return shoe.pointCount > 21 - hardTotal + getMaxDealerPoints(shoe);
}

export function canStandExhaust(shoe: ShoeState): boolean {
  const { upValue } = shoe.context;
  return canDealerExhaust(shoe, upValue, upValue === ACE_VALUE);
}

export function canDoubleExhaust(shoe: ShoeState, hardTotal: number): boolean {
  return (
    !hasPointsForHand(shoe, hardTotal) &&
    canDrawExhaust(shoe, (nextShoe, value) => hardTotal + value <= 21 && canStandExhaust(nextShoe))
  );
}

/** Covers every later choice to hit or stand, since the best play is found by comparing them. */
export function canHitExhaust(
  shoe: ShoeState,
  hardTotal: number,
  hasAce: boolean,
  visitedKeys = new Set<number>(),
): boolean {
  if (hasPointsForHand(shoe, hardTotal) || visitedKeys.has(shoe.key)) return false;
  visitedKeys.add(shoe.key);
  return canDrawExhaust(shoe, (nextShoe, value) => {
    const nextHasAce = hasAce || value === ACE_VALUE;
    const total = getBestTotal(hardTotal + value, nextHasAce);
    return (
      (total <= 21 && canStandExhaust(nextShoe)) ||
      (total < 21 && canHitExhaust(nextShoe, hardTotal + value, nextHasAce, visitedKeys))
    );
  });
}
