import type { Situation } from './actions';
import { getCardValue, getHandTotal, isPair } from './hand';
import { MAX_SPLIT_HANDS } from './rules';

export const CHART_SECTIONS = ['hard', 'soft', 'pairs'] as const;
export type ChartSection = (typeof CHART_SECTIONS)[number];

export interface CellAddress {
  readonly section: ChartSection;
  /** The hand total, or in `pairs` the value of one card (1 for aces). */
  readonly row: number;
  /** The value of the dealer's up card (1 for an ace). */
  readonly upValue: number;
}

/** A `CellAddress` as a map key and as stored, for example "hard:16:10". */
export type CellKey = `${ChartSection}:${number}:${number}`;

/** A pair that cannot split again is addressed by its total. */
export function getCellAddress({ playerCards, dealerUp, splitHandCount }: Situation): CellAddress {
  const upValue = getCardValue(dealerUp);
  if (isPair(playerCards) && splitHandCount < MAX_SPLIT_HANDS) {
    return { section: 'pairs', row: getCardValue(playerCards[0]), upValue };
  }
  const { total, isSoft } = getHandTotal(playerCards);
  return { section: isSoft ? 'soft' : 'hard', row: total, upValue };
}

export function formatCellKey({ section, row, upValue }: CellAddress): CellKey {
  return `${section}:${row}:${upValue}`;
}

export function parseCellKey(key: CellKey): CellAddress {
  const [section, row, upValue] = key.split(':');
  return { section: section as ChartSection, row: Number(row), upValue: Number(upValue) };
}
