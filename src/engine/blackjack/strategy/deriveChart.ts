import type { Task } from '../../tasks/task';
import { ACTIONS, type Action, type Situation } from '../actions';
import { PRINTED_ROWS, getCellAction, type ChartCell, type StrategyChart } from '../chart';
import {
  CHART_SECTIONS,
  formatCellKey,
  getCellAddress,
  type CellAddress,
  type ChartSection,
} from '../chartCell';
import type { ActionEvs } from '../evaluation';
import { isSurrenderBeforePeek } from '../surrender';
import { ACE_VALUE, TEN_VALUE } from '../values';
import {
  createColumn,
  evaluateOpeningHand,
  getOfferedEvs,
  listTwoCardHands,
  mapColumns,
  type Column,
} from './openingHands';
import type { OpeningHand, StrategyCache } from './strategyCache';

const UNPRINTED_ROWS: Readonly<Record<ChartSection, readonly number[]>> = {
  hard: [4, 21],
  soft: [12, 21],
  pairs: [],
};

/** A hard total is represented by its two-card hands that are not pairs, where it has any. */
function listCellHands({ section, row }: CellAddress): number[][] {
  if (section === 'pairs') return [[row, row]];
  if (section === 'soft') return [[ACE_VALUE, row - 11]];
  if (row === 21) return [[ACE_VALUE, TEN_VALUE, TEN_VALUE]];

  const hands = listTwoCardHands().filter(
    ([lowValue, highValue]) => lowValue !== ACE_VALUE && lowValue + highValue === row,
  );
  return hands.length === 1 ? hands : hands.filter(([lowValue, highValue]) => lowValue < highValue);
}

function averageHands(
  hands: readonly OpeningHand[],
  isBeforePeek: boolean,
  getFigure: (hand: OpeningHand) => number,
): number {
  let sum = 0;
  let weightSum = 0;
  for (const hand of hands) {
    const weight = hand.dealChance * (isBeforePeek ? 1 : hand.noBlackjackChance);
    sum += weight * getFigure(hand);
    weightSum += weight;
  }
  return sum / weightSum;
}

function createCell(
  column: Column,
  address: CellAddress,
  hands: readonly OpeningHand[],
): ChartCell {
  const hasTwoCards = address.section !== 'hard' || address.row < 21;
  const isBeforePeek = hasTwoCards && isSurrenderBeforePeek(column.cache.rules, address.upValue);
  const getEvs = (hand: OpeningHand): ActionEvs =>
    hasTwoCards ? getOfferedEvs(column, hand) : hand.evsAfterPeek;
  const actions = ACTIONS.filter(
    (action) => action in getEvs(hands[0]) && (action !== 'split' || address.section === 'pairs'),
  );
  const evEntries = actions.map((action): [Action, number] => [
    action,
    averageHands(hands, isBeforePeek, (hand) => getEvs(hand)[action]!),
  ]);
  const ranking = [...evEntries]
    .sort((left, right) => right[1] - left[1])
    .map(([action]) => action);
  const [alwaysLegalAction] = ranking.filter(
    (action) => action !== 'double' && action !== 'surrender',
  );
  return {
    address,
    action: ranking[0],
    fallback: alwaysLegalAction === ranking[0] ? null : alwaysLegalAction,
    actionEvs: Object.fromEntries(evEntries),
    isBeforePeek,
    dealerBustChance: averageHands(hands, false, (hand) => hand.dealerBustChance),
  };
}

/** The one source of cells for both the chart and grading. */
function* deriveCell(column: Column, section: ChartSection, row: number): Task<ChartCell> {
  const { cache, upValue } = column;
  const address = { section, row, upValue };
  const cachedCell = cache.cells.get(formatCellKey(address));
  if (cachedCell) return cachedCell;

  const hands: OpeningHand[] = [];
  for (const values of listCellHands(address)) {
    hands.push(yield* evaluateOpeningHand(column, values));
  }
  const cell = createCell(column, address, hands);
  cache.cells.set(formatCellKey(address), cell);
  return cell;
}

/** Derives only the cell of `situation`, which must have at least one legal action. */
export function* deriveChartAction(cache: StrategyCache, situation: Situation): Task<Action> {
  const { section, row, upValue } = getCellAddress(situation);
  const cell = yield* deriveCell(createColumn(cache, upValue), section, row);
  return getCellAction(cell, situation, cache.rules);
}

/** A section that is not in `sections` has no cells. */
export function* deriveChart(
  cache: StrategyCache,
  sections: readonly ChartSection[] = CHART_SECTIONS,
): Task<StrategyChart> {
  const rows = sections.flatMap((section) =>
    [...PRINTED_ROWS[section], ...UNPRINTED_ROWS[section]].map((row) => ({ section, row })),
  );
  const derivedCells = yield* mapColumns(cache, rows, (column, { section, row }) =>
    deriveCell(column, section, row),
  );
  const cells: Record<ChartSection, ChartCell[][]> = { hard: [], soft: [], pairs: [] };
  for (const cell of derivedCells) {
    const { section, row, upValue } = cell.address;
    cells[section][row] ??= [];
    cells[section][row][upValue] = cell;
  }
  return { rules: cache.rules, cells };
}
