import { RANKS } from '@/engine/cards/card';

export const GRID_SIZE = RANKS.length;

export type HandShape = 'pair' | 'suited' | 'offsuit';

/** One of the 169 starting hands. Ranks are indices into `RANKS`. */
export interface StartingHand {
  readonly highRank: number;
  readonly lowRank: number;
  readonly shape: HandShape;
}

export interface GridPosition {
  readonly row: number;
  readonly column: number;
}

export const ACE_RANK = RANKS.indexOf('A');

export const RANK_LETTERS = RANKS.join('');
const SHAPE_SUFFIXES: Record<HandShape, string> = { pair: '', suited: 's', offsuit: 'o' };
const SHAPE_COMBO_COUNTS: Record<HandShape, number> = { pair: 6, suited: 4, offsuit: 12 };

export function formatHandCode({ highRank, lowRank, shape }: StartingHand): string {
  return RANKS[highRank] + RANKS[lowRank] + SHAPE_SUFFIXES[shape];
}

/** Inverse of `formatHandCode`. Accepts canonical codes only, not user input. */
export function parseHandCode(code: string): StartingHand {
  if (!isHandCode(code)) throw new SyntaxError(`code must be a hand code, received "${code}"`);
  const highRank = RANK_LETTERS.indexOf(code[0]);
  const lowRank = RANK_LETTERS.indexOf(code[1]);
  if (highRank === lowRank) return { highRank, lowRank, shape: 'pair' };
  return { highRank, lowRank, shape: code.endsWith('s') ? 'suited' : 'offsuit' };
}

/** AA is at the top left, with suited hands above the diagonal and offsuit hands below it. */
export function getHandCodeAt(row: number, column: number): string {
  const highRank = ACE_RANK - Math.min(row, column);
  const lowRank = ACE_RANK - Math.max(row, column);
  if (row === column) return formatHandCode({ highRank, lowRank, shape: 'pair' });
  return formatHandCode({ highRank, lowRank, shape: row < column ? 'suited' : 'offsuit' });
}

export function getGridPosition(code: string): GridPosition {
  const { highRank, lowRank, shape } = parseHandCode(code);
  const [rowRank, columnRank] = shape === 'offsuit' ? [lowRank, highRank] : [highRank, lowRank];
  return { row: ACE_RANK - rowRank, column: ACE_RANK - columnRank };
}

/** The grid, row by row. */
export const HAND_CODES: readonly string[] = RANKS.flatMap((_rowRank, row) =>
  RANKS.map((_columnRank, column) => getHandCodeAt(row, column)),
);

const HAND_CODE_SET = new Set(HAND_CODES);

export function isHandCode(text: string): boolean {
  return HAND_CODE_SET.has(text);
}

/** Returns the distinct hand codes of `range` in grid order. */
export function normalizeRange(range: Iterable<string>): string[] {
  const codes = new Set(range);
  return HAND_CODES.filter((code) => codes.has(code));
}

export function countHandCombos(code: string): number {
  return SHAPE_COMBO_COUNTS[parseHandCode(code).shape];
}
