import type { Task } from '../../tasks/task';
import { ACE_VALUE, CARD_VALUES } from '../values';
import { runInBatches } from './batching';
import { getNoBlackjackChance } from './dealer';
import { canDrawExhaust, canHitExhaust, canStandExhaust, getMaxDealerPoints } from './exhaustion';
import { getPlay } from './play';
import { drawCard, type ShoeState } from './shoeState';
import { shouldDoubleAfterSplit, type Split } from './splitPlay';

/** A ten drawn to hard 20. */
const MAX_HAND_POINTS = 30;
const SEARCH_STEPS_PER_BATCH = 500;

/** The cards that one split hand draws to its pair card when it is played to the end. */
interface FinishedHand {
  readonly values: readonly number[];
  readonly pointCount: number;
}

/** Every hand that the split's strategy can reach. */
interface SplitHands {
  /** Sorted by descending `pointCount`. */
  readonly finishedHands: readonly FinishedHand[];
  /** The values drawn so far by each hand that takes another card. */
  readonly drawingHands: readonly (readonly number[])[];
}

function listSplitHands(split: Split, includesPairHands: boolean): SplitHands {
  const drawingHands: (readonly number[])[] = [];
  const hands = new Map<number, FinishedHand>();
  const hitKeys = new Set<number>();

  function visitDraws(shoe: ShoeState, values: readonly number[], isDoubled: boolean): void {
    drawingHands.push(values);
    for (const value of CARD_VALUES) {
      const isResplit = values.length === 0 && value === split.pairValue && !includesPairHands;
      if (shoe.counts[value] === 0 || isResplit) continue;
      visitHand(drawCard(shoe, value), [...values, value], isDoubled);
    }
  }

  function visitHand(shoe: ShoeState, values: readonly number[], isDoubled: boolean): void {
    const pointCount = split.shoe.pointCount - shoe.pointCount;
    const hardTotal = split.pairValue + pointCount;
    const hasAce = values.includes(ACE_VALUE);
    if (values.length === 1 && shouldDoubleAfterSplit(split, values[0])) {
      visitDraws(shoe, values, true);
    } else if (
      isDoubled ||
      hardTotal > 21 ||
      !getPlay(split.plays, shoe, hardTotal, hasAce).isHit
    ) {
      hands.set(shoe.key, { values, pointCount });
    } else if (!hitKeys.has(shoe.key)) {
      hitKeys.add(shoe.key);
      visitDraws(shoe, values, false);
    }
  }

  visitDraws(split.shoe, [], false);
  const finishedHands = [...hands.values()].sort(
    (left, right) => right.pointCount - left.pointCount,
  );
  return { finishedHands, drawingHands };
}

/** Returns null unless `shoe` holds all of `values` and a hole card besides. */
function drawCards(shoe: ShoeState, values: readonly number[]): ShoeState | null {
  let state = shoe;
  for (const value of values) {
    if (state.counts[value] === 0 || state.cardCount === 1) return null;
    state = drawCard(state, value);
  }
  return state;
}

/** Whether a hand can take every card of `shoe` but a playable hole card, and then draw again. */
function canNextHandExhaust(shoe: ShoeState, { drawingHands }: SplitHands): boolean {
  return (
    shoe.pointCount <= MAX_HAND_POINTS &&
    drawingHands.some((values) => {
      const holeShoe = values.length === shoe.cardCount - 1 ? drawCards(shoe, values) : null;
      return holeShoe !== null && getNoBlackjackChance(holeShoe) > 0;
    })
  );
}

/** Searches for finished hands that leave too few cards for the next hand or for the dealer. */
function* canHandsExhaust(split: Split, resplitCount: number): Task<boolean> {
  const { pairValue, maxResplitCount } = split;
  const maxDealerPoints = getMaxDealerPoints(split.shoe);
  const firstShoe = drawCards(split.shoe, new Array<number>(resplitCount).fill(pairValue));
  const maxPoints = (resplitCount + 2) * (MAX_HAND_POINTS - pairValue) + maxDealerPoints;
  if (firstShoe === null || firstShoe.pointCount > maxPoints) return false;

  const hands = yield* runInBatches(split.shoe.context, () =>
    listSplitHands(split, resplitCount === maxResplitCount),
  );
  const searchedIndexes = new Map<string, number>();
  let stepCount = 0;

  function* searchHands(
    shoe: ShoeState,
    openCount: number,
    firstIndex: number,
    isDealerNeeded: boolean,
  ): Task<boolean> {
    if (openCount === 0) return isDealerNeeded && canStandExhaust(shoe);

    // Other hands can leave the same cards, and then the hands from `endIndex` on are already done.
    const key = `${shoe.key}:${openCount}:${isDealerNeeded}`;
    if (!searchedIndexes.has(key) && canNextHandExhaust(shoe, hands)) return true;
    const endIndex = searchedIndexes.get(key) ?? hands.finishedHands.length;
    searchedIndexes.set(key, Math.min(firstIndex, endIndex));

    for (let index = firstIndex; index < endIndex; index++) {
      const { values, pointCount } = hands.finishedHands[index];
      if (shoe.pointCount > openCount * Math.max(pointCount, 21 - pairValue) + maxDealerPoints)
        break;
      if (++stepCount % SEARCH_STEPS_PER_BATCH === 0) yield 0;

      const nextShoe = drawCards(shoe, values);
      if (nextShoe === null) continue;
      const hasLiveHand = isDealerNeeded || pairValue + pointCount <= 21;
      if (yield* searchHands(nextShoe, openCount - 1, index, hasLiveHand)) return true;
    }
    return false;
  }

  return yield* searchHands(firstShoe, resplitCount + 2, 0, false);
}

export function* canSplitExhaust(split: Split): Task<boolean> {
  const { shoe, pairValue, maxResplitCount } = split;
  if (pairValue === ACE_VALUE) {
    return (
      shoe.pointCount <= 20 + getMaxDealerPoints(shoe) &&
      canDrawExhaust(shoe, (nextShoe) => canDrawExhaust(nextShoe, canStandExhaust))
    );
  }
  // The strategy of a split hand is defined only if one such hand always finishes.
  if (canHitExhaust(shoe, pairValue, false)) return true;

  for (let resplitCount = maxResplitCount; resplitCount >= 0; resplitCount--) {
    if (yield* canHandsExhaust(split, resplitCount)) return true;
  }
  return false;
}
