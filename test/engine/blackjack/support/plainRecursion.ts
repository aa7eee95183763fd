// The textbook calculation: a recursion over the shoe, memoised by string keys, with one split.
// It shares no code with the engine. It is the property tests' oracle and the benchmark's baseline.

export interface PlainInput {
  /** Unseen cards by value less one: aces, 2 to 9, then ten-value cards. */
  readonly remaining: readonly number[];
  readonly playerValues: readonly number[];
  readonly upValue: number;
  readonly h17: boolean;
  readonly das: boolean;
}

export interface PlainResult {
  readonly stand: number;
  readonly hit: number;
  readonly double: number | null;
  readonly split: number | null;
  /** 17 to 21, then bust. */
  readonly dealer: readonly number[];
}

const BUST_INDEX = 5;

export function getTotal(hardTotal: number, hasAce: boolean) {
  return hasAce && hardTotal <= 11 ? hardTotal + 10 : hardTotal;
}

/** Every gain is E[net result, and no dealer blackjack] for the cards now in `counts`. */
export function createPlainSolver({ remaining, upValue, h17 }: PlainInput) {
  const counts = [...remaining];
  let cardCount = counts.reduce((sum, count) => sum + count);
  const dealerMemo = new Map<string, number[]>();
  const hitMemo = new Map<string, number>();
  const blackjackValue = upValue === 1 ? 10 : upValue === 10 ? 1 : null;

  function visitDraws(visitDraw: (value: number, chance: number) => void) {
    for (let value = 1; value <= 10; value++) {
      if (counts[value - 1] === 0) continue;
      const chance = counts[value - 1]-- / cardCount--;
      visitDraw(value, chance);
      counts[value - 1]++;
      cardCount++;
    }
  }

  function averageDraws(getGain: (value: number) => number) {
    let sum = 0;
    visitDraws((value, chance) => (sum += chance * getGain(value)));
    return sum;
  }

  function getNoBlackjackChance() {
    return blackjackValue === null ? 1 : 1 - counts[blackjackValue - 1] / cardCount;
  }

  function getDealerChances(hardTotal = upValue, hasAce = upValue === 1): number[] {
    const key = `${counts.join()}|${hardTotal}|${hasAce}`;
    const memoisedChances = dealerMemo.get(key);
    if (memoisedChances) return memoisedChances;

    const chances = [0, 0, 0, 0, 0, 0];
    visitDraws((value, chance) => {
      if (hardTotal === upValue && value === blackjackValue) return;
      const nextHardTotal = hardTotal + value;
      const nextHasAce = hasAce || value === 1;
      const total = getTotal(nextHardTotal, nextHasAce);
      if (total > 17 || (total === 17 && !(h17 && total !== nextHardTotal))) {
        chances[total > 21 ? BUST_INDEX : total - 17] += chance;
        return;
      }
      const nextChances = getDealerChances(nextHardTotal, nextHasAce);
      for (let index = 0; index <= BUST_INDEX; index++) {
        chances[index] += chance * nextChances[index];
      }
    });
    dealerMemo.set(key, chances);
    return chances;
  }

  function getStandGain(hardTotal: number, hasAce: boolean) {
    const total = getTotal(hardTotal, hasAce);
    if (total > 21) return -getNoBlackjackChance();
    return getDealerChances().reduce(
      (gain, chance, index) =>
        gain + chance * (index === BUST_INDEX ? 1 : Math.sign(total - 17 - index)),
      0,
    );
  }

  function getHitGain(hardTotal: number, hasAce: boolean): number {
    const key = `${counts.join()}|${hardTotal}|${hasAce}`;
    const gain =
      hitMemo.get(key) ??
      averageDraws((value) => getBestGain(hardTotal + value, hasAce || value === 1));
    hitMemo.set(key, gain);
    return gain;
  }

  function getBestGain(hardTotal: number, hasAce: boolean) {
    const standGain = getStandGain(hardTotal, hasAce);
    if (getTotal(hardTotal, hasAce) >= 21 || cardCount === 1) return standGain;
    return Math.max(standGain, getHitGain(hardTotal, hasAce));
  }

  function getDoubleGain(hardTotal: number, hasAce: boolean) {
    return 2 * averageDraws((value) => getStandGain(hardTotal + value, hasAce || value === 1));
  }

  return {
    averageDraws,
    getNoBlackjackChance,
    getDealerChances,
    getStandGain,
    getHitGain,
    getBestGain,
    getDoubleGain,
  };
}

export function evaluateByPlainRecursion(input: PlainInput): PlainResult {
  const { playerValues, das } = input;
  const solver = createPlainSolver(input);
  const hardTotal = playerValues.reduce((sum, value) => sum + value);
  const hasAce = playerValues.includes(1);
  const hasTwoCards = playerValues.length === 2;
  const isPair = hasTwoCards && playerValues[0] === playerValues[1];
  const noBlackjackChance = solver.getNoBlackjackChance();

  function getSplitHandGain(secondValue: number) {
    const handTotal = playerValues[0] + secondValue;
    if (hasAce) return solver.getStandGain(handTotal, true);
    const bestGain = solver.getBestGain(handTotal, secondValue === 1);
    return das ? Math.max(bestGain, solver.getDoubleGain(handTotal, secondValue === 1)) : bestGain;
  }

  return {
    stand: solver.getStandGain(hardTotal, hasAce) / noBlackjackChance,
    hit: solver.getHitGain(hardTotal, hasAce) / noBlackjackChance,
    double: hasTwoCards ? solver.getDoubleGain(hardTotal, hasAce) / noBlackjackChance : null,
    split: isPair ? (2 * solver.averageDraws(getSplitHandGain)) / noBlackjackChance : null,
    dealer: solver.getDealerChances().map((chance) => chance / noBlackjackChance),
  };
}
