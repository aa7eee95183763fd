import type { Action, Situation } from '@/engine/blackjack/actions';
import { getCellAction, getChartCell, type StrategyChart } from '@/engine/blackjack/chart';
import { getCellAddress } from '@/engine/blackjack/chartCell';

/** `situation` must have at least one legal action. */
export function getChartAction(chart: StrategyChart, situation: Situation): Action {
  return getCellAction(getChartCell(chart, getCellAddress(situation)), situation, chart.rules);
}
