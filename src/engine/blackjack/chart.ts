import { getLegalActions, type Action, type Situation } from './actions';
import type { CellAddress, ChartSection } from './chartCell';
import type { ActionEvs } from './evaluation';
import type { BlackjackRules } from './rules';

/** The up cards in the order in which a chart prints them; 1 is the ace. */
export const CHART_UP_VALUES: readonly number[] = [2, 3, 4, 5, 6, 7, 8, 9, 10, 1];

/** A chart also has cells for hard 4, soft 12 and both 21s. */
export const PRINTED_ROWS: Readonly<Record<ChartSection, readonly number[]>> = {
  hard: [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20],
  soft: [13, 14, 15, 16, 17, 18, 19, 20],
  pairs: CHART_UP_VALUES,
};

export const ACTION_CODES: Readonly<Record<Action, string>> = {
  hit: 'H',
  stand: 'S',
  double: 'D',
  split: 'P',
  surrender: 'R',
};

export interface ChartCell {
  readonly address: CellAddress;
  readonly action: Action;
  /** The action for a hand that may not double or surrender; null if `action` is neither. */
  readonly fallback: Action | null;
  /** Averaged over the cell's hands on a fresh shoe. */
  readonly actionEvs: ActionEvs;
  /** The EVs include the risk of a dealer blackjack, because early surrender is on offer. */
  readonly isBeforePeek: boolean;
  /** Given no dealer blackjack, if the player stands. */
  readonly dealerBustChance: number;
}

export interface StrategyChart {
  readonly rules: BlackjackRules;
  /** Indexed by the parts of a `CellAddress`: section, row, then up value. */
  readonly cells: Readonly<Record<ChartSection, readonly (readonly ChartCell[])[]>>;
}

export function getChartCell(chart: StrategyChart, address: CellAddress): ChartCell {
  return chart.cells[address.section][address.row][address.upValue];
}

/** The legal action that `cell` gives for a `situation` that belongs to it. */
export function getCellAction(
  cell: ChartCell,
  situation: Situation,
  rules: BlackjackRules,
): Action {
  const { action, fallback } = cell;
  return fallback === null || getLegalActions(situation, rules).includes(action)
    ? action
    : fallback;
}

/** Returns the conventional code: H, S, P, Dh, Ds, Rh, Rs or Rp. */
export function formatCellCode({ action, fallback }: ChartCell): string {
  return ACTION_CODES[action] + (fallback === null ? '' : ACTION_CODES[fallback].toLowerCase());
}
