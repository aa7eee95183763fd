import {
  createStrategyCache,
  formatOpeningHandsKey,
  formatRulesKey,
  type OpeningHands,
} from '@/engine/blackjack/strategy/strategyCache';

import { createBlackjackEvaluator, type BlackjackEvaluator } from './blackjackEvaluator';
import type { Clock } from './clock';
import { memoizeByKey } from './memoizeByKey';
import { createStrategyProvider, type StrategyProvider } from './strategyProvider';

export interface BlackjackServices {
  readonly blackjackEvaluator: BlackjackEvaluator;
  readonly strategyProvider: StrategyProvider;
}

/** Both services share one cache per rule set, so each chart cell is derived once. */
export function createBlackjackServices(clock: Clock): BlackjackServices {
  const getOpeningHands = memoizeByKey(formatOpeningHandsKey, (): OpeningHands => new Map());
  const getStrategyCache = memoizeByKey(formatRulesKey, (rules) =>
    createStrategyCache(rules, getOpeningHands(rules)),
  );
  return {
    blackjackEvaluator: createBlackjackEvaluator(clock, getStrategyCache),
    strategyProvider: createStrategyProvider(clock, getStrategyCache),
  };
}
