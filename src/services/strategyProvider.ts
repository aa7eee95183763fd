import type { StrategyChart } from '@/engine/blackjack/chart';
import { CHART_SECTIONS, type ChartSection } from '@/engine/blackjack/chartCell';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { deriveChart } from '@/engine/blackjack/strategy/deriveChart';
import { deriveHouseEdge } from '@/engine/blackjack/strategy/houseEdge';
import { formatRulesKey, type StrategyCache } from '@/engine/blackjack/strategy/strategyCache';

import type { Clock } from './clock';
import { memoizeByKey } from './memoizeByKey';
import { createSharedTask } from './sharedTask';
import { runTaskInSlices, type TaskOptions } from './taskRunner';

export interface ChartRequest extends BlackjackRules {
  /** Defaults to all. A cell that an earlier request derived is not derived again. */
  readonly sections?: readonly ChartSection[];
}

/** Derives each result once per rule set, in time slices. An abort stops only its own caller. */
export interface StrategyProvider {
  loadChart(request: ChartRequest, options?: TaskOptions): Promise<StrategyChart>;
  /** A fraction of the initial bet (0.004 is 0.4%), negative when the rules favour the player. */
  loadHouseEdge(rules: BlackjackRules, options?: TaskOptions): Promise<number>;
  /** Returns null until `loadChart` has finished for `request`. */
  getCachedChart(request: ChartRequest): StrategyChart | null;
  /** Returns null until `loadHouseEdge` has finished for `rules`. */
  getCachedHouseEdge(rules: BlackjackRules): number | null;
}

function formatRequestKey(request: ChartRequest): string {
  return `${formatRulesKey(request)}|${request.sections ?? CHART_SECTIONS}`;
}

export function createStrategyProvider(
  clock: Clock,
  getStrategyCache: (rules: BlackjackRules) => StrategyCache,
): StrategyProvider {
  const getChartTask = memoizeByKey(formatRequestKey, (request) =>
    createSharedTask(() => deriveChart(getStrategyCache(request), request.sections)),
  );
  const getHouseEdgeTask = memoizeByKey(formatRulesKey, (rules) =>
    createSharedTask(() => deriveHouseEdge(getStrategyCache(rules))),
  );
  return {
    loadChart: (request, options) =>
      runTaskInSlices(getChartTask(request).resumeTask(), clock, options),
    loadHouseEdge: (rules, options) =>
      runTaskInSlices(getHouseEdgeTask(rules).resumeTask(), clock, options),
    getCachedChart: (request) => getChartTask(request).getResult(),
    getCachedHouseEdge: (rules) => getHouseEdgeTask(rules).getResult(),
  };
}
