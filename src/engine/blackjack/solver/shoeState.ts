import { ACE_VALUE, canDealerHaveBlackjack, TEN_VALUE, type ValueCounts } from '../values';
import { STEPS_PER_BATCH, type WorkBudget } from './batching';
import { H17_FORMULAS, S17_FORMULAS, type DealerFormula } from './dealerFormulas.generated';

/** Eight decks hold 32 cards of a rank, so each value's drawn count is one digit in base 33. */
const KEY_BASE = 33;

/** What drawing one card adds to `ShoeState.key`, indexed by value. */
export const KEY_INCREMENTS: readonly number[] = Array.from({ length: 11 }, (_, value) =>
  value === 0 ? 0 : KEY_BASE ** (value - 1),
);

/** What the states of one calculation share. No two tasks use the same context. */
interface SolverContext extends WorkBudget {
  readonly upValue: number;
  readonly h17: boolean;
  /** The value of the hole card that makes a blackjack, or 0 if there is none. */
  readonly blackjackValue: number;
  readonly calculateDealerChances: DealerFormula;
  readonly states: Map<number, ShoeState>;
}

/** The unseen cards at one point of a hand. The hole card is always among them. */
export interface ShoeState {
  readonly context: SolverContext;
  /** Identifies the multiset of cards drawn since the context's first state. */
  readonly key: number;
  readonly counts: ValueCounts;
  readonly cardCount: number;
  /** The sum of the cards' values, with aces as 1. */
  readonly pointCount: number;
  /** P(the dealer stands on 17 + index, without a blackjack), filled on demand from 21 down. */
  readonly dealerChances: number[];
  minKnownDealerTotal: number;
}

function addState(
  context: SolverContext,
  key: number,
  counts: ValueCounts,
  cardCount: number,
  pointCount: number,
): ShoeState {
  const dealerChances = [0, 0, 0, 0, 0];
  const state = {
    context,
    key,
    counts,
    cardCount,
    pointCount,
    dealerChances,
    minKnownDealerTotal: 22,
  };
  context.states.set(key, state);
  return state;
}

export function createShoeState(counts: ValueCounts, upValue: number, h17: boolean): ShoeState {
  const context: SolverContext = {
    upValue,
    h17,
    blackjackValue: canDealerHaveBlackjack(upValue) ? 11 - upValue : 0,
    calculateDealerChances: (h17 ? H17_FORMULAS : S17_FORMULAS)[upValue - 1],
    states: new Map(),
    remainingSteps: STEPS_PER_BATCH,
  };
  let cardCount = 0;
  let pointCount = 0;
  for (let value = ACE_VALUE; value <= TEN_VALUE; value++) {
    cardCount += counts[value];
    pointCount += counts[value] * value;
  }
  return addState(context, 0, counts, cardCount, pointCount);
}

/** Returns the same state for the same cards in any order, so that its dealer chances are reused. */
export function drawCard(shoe: ShoeState, value: number): ShoeState {
  const { context } = shoe;
  const key = shoe.key + KEY_INCREMENTS[value];
  const knownState = context.states.get(key);
  if (knownState !== undefined) return knownState;

  // On Hermes, `concat` copies faster than `slice` or a spread.
  const counts = shoe.counts.concat();
  counts[value] -= 1;
  return addState(context, key, counts, shoe.cardCount - 1, shoe.pointCount - value);
}

/** The mean of `getResult` over the next card, where a value above `maxValue` counts as 0. */
export function averageOverDraws(
  shoe: ShoeState,
  maxValue: number,
  getResult: (nextShoe: ShoeState, value: number) => number,
): number {
  let sum = 0;
  // High cards first: resplits then tend to ask a state for its lowest dealer total first.
  for (let value = Math.min(maxValue, TEN_VALUE); value >= ACE_VALUE; value--) {
    const count = shoe.counts[value];
    if (count > 0) sum += count * getResult(drawCard(shoe, value), value);
  }
  return sum / shoe.cardCount;
}
