import {
  getRankIndex,
  getSuitIndex,
  RANK_COUNT,
  SUIT_COUNT,
  type CardSet,
} from '../evaluator/cardSet';

/** The combos of one seat that have the same two ranks. */
export interface RankGroup {
  readonly lowRank: number;
  readonly highRank: number;
  readonly combos: CardSet[];
  hasSuited: boolean;
  hasOffsuit: boolean;
}

export function groupByRanks(combos: readonly CardSet[]): RankGroup[] {
  const groupsByKey = new Map<number, RankGroup>();
  for (const combo of combos) {
    const { cardIds } = combo;
    const lowRank = getRankIndex(cardIds[0]);
    const highRank = getRankIndex(cardIds[1]);
    const key = highRank * RANK_COUNT + lowRank;
    let group = groupsByKey.get(key);
    if (group === undefined) {
      group = { lowRank, highRank, combos: [], hasSuited: false, hasOffsuit: false };
      groupsByKey.set(key, group);
    }
    group.combos.push(combo);
    if (getSuitIndex(cardIds[0]) === getSuitIndex(cardIds[1])) group.hasSuited = true;
    else group.hasOffsuit = true;
  }
  return [...groupsByKey.values()];
}

/** An upper bound on the free combos of `group` when at most `supplies` of each rank are free. */
export function getFreeComboBound(group: RankGroup, supplies: readonly number[]): number {
  const lowSupply = supplies[group.lowRank];
  const highSupply = supplies[group.highRank];
  let bound = lowSupply * highSupply;
  if (group.lowRank === group.highRank) bound = (bound - lowSupply) / 2;
  else if (!group.hasOffsuit) bound = Math.min(lowSupply, highSupply);
  else if (!group.hasSuited) bound -= Math.max(0, lowSupply + highSupply - SUIT_COUNT);
  return Math.min(bound, group.combos.length);
}
