import type { Task } from '@/engine/tasks/task';

import { SUIT_COUNT, type CardSet } from '../evaluator/cardSet';
import { STATE_COUNT } from './congruential';
import { getFreeComboBound, type RankGroup } from './rankGroups';

const EDGES_PER_BATCH = 1000;

/** A seat about to be dealt, given how many cards of each tracked rank earlier seats hold. */
export interface DealNode {
  /** The number of slot sequences that deal this seat and all later ones. */
  readonly weight: number;
  /** The first edge that reaches into each value of `state >>> bucketShift`. */
  readonly buckets: readonly DealEdge[];
  readonly bucketShift: number;
}

/** The choice of a rank group. It owns the random states in [start, end), cut into equal slots. */
export interface DealEdge {
  readonly start: number;
  readonly end: number;
  readonly slotCount: number;
  readonly statesPerSlot: number;
  /** The first `slotCount` have a slot each. */
  readonly combos: readonly CardSet[];
  /** Whether there are more combos than slots. */
  readonly hasSubstitutes: boolean;
  readonly target: DealNode;
  nextEdge: DealEdge | undefined;
}

export interface DealGraph {
  readonly root: DealNode;
  readonly edgeCount: number;
}

type EdgeDraft = Pick<DealEdge, 'combos' | 'slotCount' | 'target'>;

export const FINAL_NODE: DealNode = { weight: 1, buckets: [], bucketShift: 0 };

function createNode(drafts: readonly EdgeDraft[]): DealNode {
  const weight = drafts.reduce((total, draft) => total + draft.slotCount * draft.target.weight, 0);
  // Two to four buckets per edge, so that most draws find their edge without a step.
  const bucketShift = Math.clz32(drafts.length) - 1;
  const statesPerBucket = 2 ** bucketShift;
  const buckets: DealEdge[] = [];
  let previousEdge: DealEdge | undefined;
  let cumulativeWeight = 0;
  for (const { combos, slotCount, target } of drafts) {
    const start = previousEdge?.end ?? 0;
    cumulativeWeight += slotCount * target.weight;
    const end = Math.round((cumulativeWeight / weight) * STATE_COUNT);
    const edge: DealEdge = {
      start,
      end,
      slotCount,
      statesPerSlot: (end - start) / slotCount,
      combos,
      hasSubstitutes: combos.length > slotCount,
      target,
      nextEdge: undefined,
    };
    if (previousEdge) previousEdge.nextEdge = edge;
    previousEdge = edge;
    while (buckets.length * statesPerBucket < end) buckets.push(edge);
  }
  return { weight, buckets, bucketShift };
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
    const drafts: EdgeDraft[] = [];
    for (const group of groupsBySeat[seatIndex]) {
      const slotCount = getFreeComboBound(group, supplies);
      if (slotCount === 0) continue;
      const targetKey = key + rankKeys[group.lowRank] + rankKeys[group.highRank];
      let target = isLastSeat ? FINAL_NODE : nodesBySeat[seatIndex + 1].get(targetKey);
      target ??= yield* buildNode(seatIndex + 1, targetKey, takeCards(supplies, group));
      if (target.weight > 0) drafts.push({ combos: group.combos, slotCount, target });
    }
    const node = createNode(drafts);
    nodesBySeat[seatIndex].set(key, node);
    edgeCount += groupsBySeat[seatIndex].length;
    if (edgeCount >= batchEnd) {
      batchEnd = edgeCount + EDGES_PER_BATCH;
      yield 0;
    }
    return node;
  }

  const root = yield* buildNode(0, 0, initialSupplies);
  return { root, edgeCount };
}
