import type { StrategyChart } from '@/engine/blackjack/chart';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { deriveChart } from '@/engine/blackjack/strategy/deriveChart';
import { deriveHouseEdge } from '@/engine/blackjack/strategy/houseEdge';
import { formatRulesKey, type StrategyCache } from '@/engine/blackjack/strategy/strategyCache';

import type { Clock } from './clock';
import { memoizeByKey } from './memoizeByKey';
import { createSharedTask } from './sharedTask';
import { runTaskInSlices, type TaskOptions } from './taskRunner';

/** Derives each result once per rule set, in time slices. An abort stops only its own caller. */
export interface StrategyProvider {
  loadChart(rules: BlackjackRules, options?: TaskOptions): Promise<StrategyChart>;
  /** A fraction of the initial bet (0.004 is 0.4%), negative when the rules favour the player. */
  loadHouseEdge(rules: BlackjackRules, options?: TaskOptions): Promise<number>;
  /** Returns null until `loadChart` has finished for `rules`. */
  getCachedChart(rules: BlackjackRules): StrategyChart | null;
  /** Returns null until `loadHouseEdge` has finished for `rules`. */
  getCachedHouseEdge(rules: BlackjackRules): number | null;
}

export function createStrategyProvider(
  clock: Clock,
  getStrategyCache: (rules: BlackjackRules) => StrategyCache,
): StrategyProvider {
  const getChartTask = memoizeByKey(formatRulesKey, (rules) =>
    createSharedTask(() => deriveChart(getStrategyCache(rules))),
  );
  const getHouseEdgeTask = memoizeByKey(formatRulesKey, (rules) =>
    createSharedTask(() => deriveHouseEdge(getStrategyCache(rules))),
  );
  return {
    loadChart: (rules, options) =>
      runTaskInSlices(getChartTask(rules).resumeTask(), clock, options),
    loadHouseEdge: (rules, options) =>
      runTaskInSlices(getHouseEdgeTask(rules).resumeTask(), clock, options),
    getCachedChart: (rules) => getChartTask(rules).getResult(),
    getCachedHouseEdge: (rules) => getHouseEdgeTask(rules).getResult(),
  };
}
