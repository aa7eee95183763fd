// Deals a split card by card, as at a table: the hole card first, then each hand in turn. It is
// the oracle for resplits, and is feasible for small shoes only.

import { sumValues } from '@/engine/math/arithmetic';

import { createPlainSolver, getTotal, type PlainInput } from './plainRecursion';

const TIE_TOLERANCE = 1e-12;

type FinishedHand = readonly [total: number, stake: number];

function removeValues(counts: readonly number[], values: readonly number[]) {
  return counts.map((count, index) => count - values.filter((value) => value === index + 1).length);
}

/** Returns NaN if `counts` is empty. */
function averageDraws(
  counts: readonly number[],
  getResult: (nextCounts: number[], value: number) => number,
) {
  const weightedResults = counts.map((count, index) =>
    count === 0 ? 0 : count * getResult(removeValues(counts, [index + 1]), index + 1),
  );
  return sumValues(weightedResults) / sumValues(counts);
}

function memoizeCalls<Args extends unknown[], Result>(calculate: (...args: Args) => Result) {
  const results = new Map<string, Result>();
  return (...args: Args) => {
    const key = JSON.stringify(args);
    if (!results.has(key)) results.set(key, calculate(...args));
    return results.get(key)!;
  };
}

/** Returns NaN if the cards can run out. */
export function calculateSequentialSplitEv(input: PlainInput, maxResplitCount: number) {
  const { remaining, upValue, h17, das } = input;
  const [pairValue] = input.playerValues;

  const findBestAction = memoizeCalls((drawnValues: number[]) => {
    const hardTotal = pairValue + sumValues(drawnValues);
    const hasAce = drawnValues.includes(1);
    const total = getTotal(hardTotal, hasAce);
    if (pairValue === 1 || total > 21) return 'stand';

    const solver = createPlainSolver({ ...input, remaining: removeValues(remaining, drawnValues) });
    const bestGain = solver.getBestGain(hardTotal, hasAce);
    const canDouble = das && drawnValues.length === 1;
    if (canDouble && solver.getDoubleGain(hardTotal, hasAce) > bestGain + TIE_TOLERANCE) {
      return 'double';
    }
    if (hardTotal <= 11 && total < 17) return 'hit';
    return bestGain > solver.getStandGain(hardTotal, hasAce) + TIE_TOLERANCE ? 'hit' : 'stand';
  });

  function playDealer(counts: number[], values: number[], hands: FinishedHand[]): number {
    const liveHands = hands.filter(([total]) => total <= 21);
    const dealerTotal = getTotal(sumValues(values), values.includes(1));
    const isSoft17 = dealerTotal === 17 && sumValues(values) === 7;
    if (liveHands.length > 0 && (dealerTotal < 17 || (h17 && isSoft17))) {
      return averageDraws(counts, (next, value) => playDealer(next, [...values, value], hands));
    }
    const getResult = (total: number) => (dealerTotal > 21 ? 1 : Math.sign(total - dealerTotal));
    return sumValues(hands.map(([total, stake]) => stake * (total > 21 ? -1 : getResult(total))));
  }

  function playWithHoleCard(firstCounts: number[], holeValue: number) {
    const playNextHand = memoizeCalls(
      (counts: number[], hands: FinishedHand[], handCount: number): number => {
        if (hands.length === handCount) return playDealer(counts, [upValue, holeValue], hands);

        function playHand(handCounts: number[], drawnValues: number[], stake: number): number {
          const action = stake === 2 ? 'stand' : findBestAction([...drawnValues].sort());
          if (action !== 'stand') {
            return averageDraws(handCounts, (next, value) =>
              playHand(next, [...drawnValues, value], action === 'double' ? 2 : 1),
            );
          }
          const values = [pairValue, ...drawnValues];
          const hand: FinishedHand = [getTotal(sumValues(values), values.includes(1)), stake];
          return playNextHand(handCounts, [...hands, hand].sort(), handCount);
        }

        return averageDraws(counts, (next, value) =>
          value === pairValue && pairValue !== 1 && handCount < 2 + maxResplitCount
            ? playNextHand(next, hands, handCount + 1)
            : playHand(next, [value], 1),
        );
      },
    );
    return playNextHand(firstCounts, [], 2);
  }

  const isBlackjack = (holeValue: number) =>
    upValue * holeValue === 10 && upValue + holeValue === 11;
  return (
    averageDraws(remaining, (next, value) =>
      isBlackjack(value) ? 0 : playWithHoleCard(next, value),
    ) / averageDraws(remaining, (_, value) => (isBlackjack(value) ? 0 : 1))
  );
}
