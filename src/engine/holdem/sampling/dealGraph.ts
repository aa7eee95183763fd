import type { Task } from '@/engine/tasks/task';

import { SUIT_COUNT } from '../evaluator/cardSet';
import { getFreeComboBound, type RankGroup } from './rankGroups';

const EDGES_PER_BATCH = 1000;
const BUCKETS_PER_EDGE = 2;

/** A seat about to be dealt, given how many cards of each tracked rank earlier seats hold. */
export interface DealNode {
  /** The number of slot sequences that deal this seat and all later ones. */
  readonly weight: number;
  /** The first edge that reaches into each of `bucketCount` equal parts of [0, 1). */
  readonly buckets: readonly DealEdge[];
  readonly bucketCount: number;
}

/** The choice of a rank group. It owns [start, end) of [0, 1), cut into equal slots. */
export interface DealEdge {
  readonly start: number;
  readonly end: number;
  readonly slotCount: number;
  readonly group: RankGroup;
  readonly target: DealNode;
  nextEdge: DealEdge | undefined;
}

export interface DealGraph {
  readonly root: DealNode;
  readonly edgeCount: number;
}

type Choice = Pick<DealEdge, 'group' | 'slotCount' | 'target'>;

const FINAL_NODE: DealNode = { weight: 1, buckets: [], bucketCount: 0 };

function createNode(choices: readonly Choice[]): DealNode {
  const weight = choices.reduce(
    (total, choice) => total + choice.slotCount * choice.target.weight,
    0,
  );
  const bucketCount = choices.length * BUCKETS_PER_EDGE;
  const buckets: DealEdge[] = [];
  let previousEdge: DealEdge | undefined;
  let cumulativeWeight = 0;
  for (const { group, slotCount, target } of choices) {
    const start = cumulativeWeight / weight;
    cumulativeWeight += slotCount * target.weight;
    const end = cumulativeWeight / weight;
    const edge = { start, end, slotCount, group, target, nextEdge: undefined };
    if (previousEdge) previousEdge.nextEdge = edge;
    previousEdge = edge;
    while (buckets.length < end * bucketCount) buckets.push(edge);
  }
  return { weight, buckets, bucketCount };
}

/**
 * Builds the graph from which joint deals are drawn. An edge has at least one slot for each combo
 * of its group that can be free, and is weighted by its slots times its target's weight. The
 * probabilities along any path therefore multiply to 1 / `root.weight`, and each legal deal is
 * exactly one path. A path that meets an empty slot is discarded whole, which keeps deals equally
 * likely. More `trackedRanks` give fewer empty slots and a larger graph.
 */
export function* buildDealGraph(
  groupsBySeat: readonly (readonly RankGroup[])[],
  initialSupplies: readonly number[],
  trackedRanks: readonly number[],
): Task<DealGraph> {
  const nodesBySeat = groupsBySeat.map(() => new Map<number, DealNode>());
  const rankKeys = initialSupplies.map((_, rank) =>
    trackedRanks.includes(rank) ? Math.round((SUIT_COUNT + 1) ** trackedRanks.indexOf(rank)) : 0,
  );
  let edgeCount = 0;
  let batchEnd = EDGES_PER_BATCH;

  function takeCards(supplies: readonly number[], { lowRank, highRank }: RankGroup): number[] {
    const remaining = supplies.slice();
    if (rankKeys[lowRank] > 0) remaining[lowRank]--;
    if (rankKeys[highRank] > 0) remaining[highRank]--;
    return remaining;
  }

  function* buildNode(seatIndex: number, key: number, supplies: readonly number[]): Task<DealNode> {
    const isLastSeat = seatIndex === groupsBySeat.length - 1;
    const choices: Choice[] = [];
    for (const group of groupsBySeat[seatIndex]) {
      const slotCount = getFreeComboBound(group, supplies);
      if (slotCount === 0) continue;
      const targetKey = key + rankKeys[group.lowRank] + rankKeys[group.highRank];
      let target = isLastSeat ? FINAL_NODE : nodesBySeat[seatIndex + 1].get(targetKey);
      target ??= yield* buildNode(seatIndex + 1, targetKey, takeCards(supplies, group));
      if (target.weight > 0) choices.push({ group, slotCount, target });
    }
    const node = createNode(choices);
    nodesBySeat[seatIndex].set(key, node);
    edgeCount += groupsBySeat[seatIndex].length;
    if (edgeCount >= batchEnd) {
      batchEnd = edgeCount + EDGES_PER_BATCH;
      yield 0;
    }
    return node;
  }

  const root = groupsBySeat.length > 0 ? yield* buildNode(0, 0, initialSupplies) : FINAL_NODE;
  return { root, edgeCount };
}
