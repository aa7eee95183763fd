import { createRankCounts } from '../../shoe/shoe';
import type { Task } from '../../tasks/task';
import type { Action } from '../actions';
import type { ActionEvs } from '../evaluation';
import { calculateActionEvs } from '../solver/actionEvs';
import { runInBatches } from '../solver/batching';
import { getDealerDistribution, getNoBlackjackChance } from '../solver/dealer';
import type { PlayMemo } from '../solver/play';
import { createShoeState, drawCard, type ShoeState } from '../solver/shoeState';
import { addSurrenderEv, isSurrenderBeforePeek } from '../surrender';
import { ACE_VALUE, CARD_VALUES, getValueCounts } from '../values';
import type { OpeningHand, StrategyCache } from './strategyCache';

/** The working memory that the hands against one up card share. It is too large to keep. */
export interface Column {
  readonly cache: StrategyCache;
  readonly upValue: number;
  /** A fresh shoe less the up card. */
  readonly shoe: ShoeState;
  readonly plays: PlayMemo;
}

export function createColumn(cache: StrategyCache, upValue: number): Column {
  const counts = [...getValueCounts(createRankCounts(cache.rules))];
  counts[upValue] -= 1;
  const shoe = createShoeState(counts, upValue, cache.rules.h17);
  return { cache, upValue, shoe, plays: new Map() };
}

/** Returns the 55 pairs of card values, each in ascending order. */
export function listTwoCardHands(): [number, number][] {
  return CARD_VALUES.flatMap((lowValue) =>
    CARD_VALUES.slice(lowValue - 1).map((highValue): [number, number] => [lowValue, highValue]),
  );
}

/** An ace and a ten are played as an ordinary 21, as they are after a split. */
function listOpeningActions(values: readonly number[]): Action[] {
  const actions: Action[] = ['hit', 'stand'];
  if (values.length > 2) return actions;
  actions.push('double');
  if (values[0] === values[1]) actions.push('split');
  return actions;
}

/** `values` must be in ascending order. */
export function* evaluateOpeningHand(column: Column, values: readonly number[]): Task<OpeningHand> {
  const { cache, upValue, plays } = column;
  const key = `${values.join()}:${upValue}`;
  const cachedHand = cache.openingHands.get(key);
  if (cachedHand) return cachedHand;

  let shoe = column.shoe;
  let dealChance = values[0] === values[1] ? 1 : 2;
  for (const value of values) {
    dealChance *= shoe.counts[value] / shoe.cardCount;
    shoe = drawCard(shoe, value);
  }
  const dealer = yield* runInBatches(shoe.context, () => getDealerDistribution(shoe));
  const evsAfterPeek = yield* calculateActionEvs({
    rules: cache.rules,
    shoe,
    hardTotal: column.shoe.pointCount - shoe.pointCount,
    hasAce: values.includes(ACE_VALUE),
    splitHandCount: 1,
    actions: listOpeningActions(values),
    plays,
  });
  const noBlackjackChance = getNoBlackjackChance(shoe);
  const hand = { dealChance, noBlackjackChance, dealerBustChance: dealer.bust, evsAfterPeek };
  cache.openingHands.set(key, hand);
  return hand;
}

/** The EV of each action that the rules offer on a two-card `hand`. */
export function getOfferedEvs({ cache, upValue }: Column, hand: OpeningHand): ActionEvs {
  if (cache.rules.surrender === 'none') return hand.evsAfterPeek;
  const isBeforePeek = isSurrenderBeforePeek(cache.rules, upValue);
  return addSurrenderEv(hand.evsAfterPeek, isBeforePeek, hand.noBlackjackChance);
}

/** Runs `createTask` for every item against every up card, and reports the overall progress. */
export function* mapColumns<Item, Result>(
  cache: StrategyCache,
  items: readonly Item[],
  createTask: (column: Column, item: Item) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const upValue of CARD_VALUES) {
    const column = createColumn(cache, upValue);
    for (const item of items) {
      const task = createTask(column, item);
      let step: IteratorResult<number, Result>;
      do {
        step = task.next();
        yield results.length / (CARD_VALUES.length * items.length);
      } while (!step.done);
      results.push(step.value);
    }
  }
  return results;
}
