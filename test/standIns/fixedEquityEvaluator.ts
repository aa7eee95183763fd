import type { EquityReport } from '@/engine/holdem/calculateEquity';
import type { NextCardReport } from '@/engine/holdem/nextCards';
import type { EquityEvaluator } from '@/services/equityEvaluator';

export function createFixedEquityEvaluator(report: EquityReport): EquityEvaluator {
  const nextCardReport: NextCardReport = {
    cards: [],
    perSeat: report.result.perSeat.map(() => ({ standing: 'tied', outs: [], tieOuts: [] })),
    leadBasis: 'madeHand',
    exact: true,
    margin: 0,
  };
  return { evaluateEquity: async () => report, evaluateNextCards: async () => nextCardReport };
}
