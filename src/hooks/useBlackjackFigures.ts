import { useIsFocused } from 'expo-router';

import type { StrategyChart } from '@/engine/blackjack/chart';
import type { BlackjackEvaluation, BlackjackInput } from '@/engine/blackjack/evaluation';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import type { Hand } from '@/engine/session/hand';
import type { ChartRequest } from '@/services/strategyProvider';

import { useCalculation, type Calculation } from './useCalculation';
import { useServices } from './useServices';

/** Evaluates `input` in time slices. Returns null until that is done, and for a null `input`. */
export function useBlackjackEvaluation(
  input: BlackjackInput | null,
  timeLimitMs?: number,
): BlackjackEvaluation | null {
  const { blackjackEvaluator } = useServices();
  return useCalculation(
    input && JSON.stringify(input),
    async ({ signal }) =>
      input && blackjackEvaluator.evaluateHandInBackground(input, { signal, timeLimitMs }),
  ).result;
}

/** Evaluates a stored decision with no time limit. Null for insurance and an estimated hand. */
export function useStoredHandEvaluation(
  hand: Hand,
  rules: BlackjackRules,
): BlackjackEvaluation | null {
  const { kind, situation, unseen, estimateReason } = hand;
  const hasEvs = kind === 'decision' && estimateReason === null;
  return useBlackjackEvaluation(hasEvs ? { rules, situation, unseen } : null, Infinity);
}

export function useStrategyChart(
  request: ChartRequest,
  isEnabled = true,
): Calculation<StrategyChart> {
  const { strategyProvider } = useServices();
  const cachedChart = strategyProvider.getCachedChart(request);
  const calculation = useCalculation(
    isEnabled && !cachedChart ? JSON.stringify(request) : null,
    (options) => strategyProvider.loadChart(request, options),
  );
  return cachedChart ? { result: cachedChart, progress: 1 } : calculation;
}

/** A fraction of the initial bet. Null until it is derived. */
export function useHouseEdge(rules: BlackjackRules): number | null {
  const { strategyProvider } = useServices();
  const cachedEdge = strategyProvider.getCachedHouseEdge(rules);
  const shouldDerive = useIsFocused() && cachedEdge === null;
  const { result } = useCalculation(shouldDerive ? JSON.stringify(rules) : null, ({ signal }) =>
    strategyProvider.loadHouseEdge(rules, { signal }),
  );
  return cachedEdge ?? result;
}
