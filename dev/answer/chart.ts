import { z } from 'zod/v3';

import {
  PRINTED_ROWS,
  CHART_UP_VALUES,
  formatCellCode,
  getChartCell,
  type StrategyChart,
} from '@/engine/blackjack/chart';
import type { ChartSection } from '@/engine/blackjack/chartCell';
import { SURRENDER_RULES } from '@/engine/blackjack/rules';
import { createBlackjackServices } from '@/services/blackjackServices';
import { systemClock } from '@/services/clock';

import { tableRulesSchema } from './blackjack';

const PAIR_ROW_NAMES = 'A23456789T';

const fileSchema = z.object({
  charts: z.array(tableRulesSchema.extend({ surrender: z.enum(SURRENDER_RULES) })),
});

export type ChartAnswer = Record<ChartSection, Record<string, string>>;

function formatSection(chart: StrategyChart, section: ChartSection): Record<string, string> {
  const entries = PRINTED_ROWS[section].map((row) => {
    const cells = CHART_UP_VALUES.map((upValue) => getChartCell(chart, { section, row, upValue }));
    const rowName = section === 'pairs' ? PAIR_ROW_NAMES[row - 1] : row;
    return [rowName, cells.map(formatCellCode).join(' ')];
  });
  return Object.fromEntries(entries);
}

export async function answerFile(content: unknown): Promise<ChartAnswer[]> {
  const { strategyProvider } = createBlackjackServices(systemClock);
  const answers: ChartAnswer[] = [];
  for (const rules of fileSchema.parse(content).charts) {
    const chart = await strategyProvider.loadChart({ ...rules, bjPayout: 1.5 });
    answers.push({
      hard: formatSection(chart, 'hard'),
      soft: formatSection(chart, 'soft'),
      pairs: formatSection(chart, 'pairs'),
    });
  }
  return answers;
}
