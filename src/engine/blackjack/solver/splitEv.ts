import type { Task } from '../../tasks/task';
import { ACE_VALUE, getBestTotal, TEN_VALUE } from '../values';
import { runInBatches } from './batching';
import { getNoBlackjackChance, getStandReturn } from './dealer';
import { getOneCardReturn, getPlay } from './play';
import { averageOverDraws, drawCard, type ShoeState } from './shoeState';
import { shouldDoubleAfterSplit, type Split } from './splitPlay';

// All hands of a split follow one strategy, so their sum is one hand's result times a weight: the
// number of positions in which that hand can occur. docs/blackjack-maths.md derives it.

interface Weighting {
  /** Entry n multiplies the probability that n further cards are all pair cards. */
  readonly coefficients: readonly number[];
  /** Weighted returns by `ShoeState.key`. */
  readonly returns: Map<number, number>;
}

/** `openCount` hands await a second card. A pair is played out only once no resplit is left. */
function getCoefficient(
  power: number,
  openCount: number,
  resplitCount: number,
  isPairHand: boolean,
): number {
  if (power < 0 || openCount === 0) return 0;
  if (resplitCount === 0) return power === 0 ? openCount : 0;
  return (
    (power === 0 && !isPairHand ? 1 : 0) +
    getCoefficient(power, openCount - 1, resplitCount, isPairHand) -
    getCoefficient(power - 1, openCount - 1, resplitCount, isPairHand) +
    getCoefficient(power - 1, openCount + 1, resplitCount - 1, isPairHand)
  );
}

function createWeighting(resplitCount: number, isPairHand: boolean): Weighting {
  const coefficients = Array.from({ length: 2 * resplitCount + 1 }, (_, power) =>
    getCoefficient(power, 2, resplitCount, isPairHand),
  );
  return { coefficients, returns: new Map() };
}

/** E[weighted net result, and no dealer blackjack] of the hand that receives `secondValue`. */
function getWeightedGain(split: Split, weighting: Weighting, secondValue: number): number {
  const { pairValue, plays } = split;
  const { coefficients, returns } = weighting;

  function applyWeight(shoe: ShoeState, total: number, getResult: typeof getStandReturn): number {
    let sum = coefficients[0] * getResult(shoe, total);
    let chance = 1;
    let state = shoe;
    for (let power = 1; power < coefficients.length; power++) {
      chance *= state.counts[pairValue] / state.cardCount;
      if (chance === 0 || state.cardCount === 1) break;
      state = drawCard(state, pairValue);
      sum += coefficients[power] * chance * getResult(state, total);
    }
    return sum;
  }

  function getFinalReturn(shoe: ShoeState, total: number): number {
    return applyWeight(shoe, total, getStandReturn);
  }

  function getPlayedReturn(shoe: ShoeState, hardTotal: number, hasAce: boolean): number {
    let playedReturn = returns.get(shoe.key);
    if (playedReturn === undefined) {
      playedReturn =
        pairValue !== ACE_VALUE && getPlay(plays, shoe, hardTotal, hasAce).isHit
          ? averageOverDraws(shoe, 21 - hardTotal, (nextShoe, value) =>
              getPlayedReturn(nextShoe, hardTotal + value, hasAce || value === ACE_VALUE),
            )
          : getFinalReturn(shoe, getBestTotal(hardTotal, hasAce));
      returns.set(shoe.key, playedReturn);
    }
    return playedReturn;
  }

  const handShoe = drawCard(split.shoe, secondValue);
  const handTotal = pairValue + secondValue;
  const handHasAce = pairValue === ACE_VALUE || secondValue === ACE_VALUE;
  const stake = applyWeight(handShoe, handTotal, getNoBlackjackChance);
  return pairValue !== ACE_VALUE && shouldDoubleAfterSplit(split, secondValue)
    ? 2 * (getOneCardReturn(handShoe, handTotal, handHasAce, getFinalReturn) - stake)
    : getPlayedReturn(handShoe, handTotal, handHasAce) - stake;
}

/** The EV of all the split's hands together, given no dealer blackjack. */
export function* calculateSplitEv(split: Split): Task<number> {
  const { shoe, pairValue, maxResplitCount } = split;
  const pairWeighting = createWeighting(maxResplitCount, true);
  const nonPairWeighting = createWeighting(maxResplitCount, false);
  let sum = 0;
  for (let value = TEN_VALUE; value >= ACE_VALUE; value--) {
    if (shoe.counts[value] === 0) continue;
    const weighting = value === pairValue ? pairWeighting : nonPairWeighting;
    const gain = yield* runInBatches(shoe.context, () => getWeightedGain(split, weighting, value));
    sum += shoe.counts[value] * gain;
  }
  return sum / shoe.cardCount / getNoBlackjackChance(shoe);
}
