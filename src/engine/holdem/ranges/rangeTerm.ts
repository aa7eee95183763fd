import type { DeckVariant } from '@/engine/cards/deck';

import { ACE_RANK, formatHandCode, HAND_CODES, RANK_LETTERS, type HandShape } from './handCodes';
import { getTopRange } from './rangeSize';

export type TermError =
  'weight' | 'specific-combo' | 'pair-suffix' | 'bad-span' | 'bad-token' | 'percent';

/** The hand codes that a term means, or why it cannot be read. */
export type TermResult = readonly string[] | TermError;

interface RankPair {
  readonly highRank: number;
  readonly lowRank: number;
}

interface HandPattern extends RankPair {
  /** "S", "O", or empty for both. */
  readonly suffix: string;
}

/** Above any readable term. It bounds the backtracking of the patterns below. */
const MAX_TERM_LENGTH = 48;

// Terms are matched in upper case.
const ANY_HAND_PATTERN = /^(?:RANDOM|ANY(?: TWO(?: CARDS)?|2)?|ALL|ATC|\*\*?|XX([SO])?)$/;
const ANY_KICKER_PATTERN = /^([3-9TJQKA])[X*]([SO]?)$/;
const HAND_PATTERN = /^([2-9TJQKA])([2-9TJQKA])([SO]?)$/;
const PERCENT_PATTERN = /^(?:TOP ?)?(?:(\d*\.?\d+)%?-)?(\d*\.?\d+)%$/;
const FULL_WEIGHT_PATTERN =
  /^\[100(?:\.0+)?\]|\[\/100(?:\.0+)?\]$|:1(?:\.0+)?$|[:@]100(?:\.0+)?%?$/g;
const WEIGHT_PATTERN = /[:@][\d.]|\[\/?[\d.]+%?\]|%\(|[ (][\d.]+%/;
const SPECIFIC_COMBO_PATTERN = /^(?:(?:[2-9TJQKA][SHDC♠-♧]){2}|[2-9TJQKA]{2}(?:SS|HH|DD|CC))/;

const SHAPES_BY_SUFFIX: Record<string, readonly HandShape[]> = {
  '': ['suited', 'offsuit'],
  S: ['suited'],
  O: ['offsuit'],
};

function parseHandPattern(text: string): HandPattern | TermError {
  const match = HAND_PATTERN.exec(text);
  if (!match) return 'bad-token';
  const [, firstLetter, secondLetter, suffix] = match;
  if (firstLetter === secondLetter && suffix !== '') return 'pair-suffix';
  const ranks = [RANK_LETTERS.indexOf(firstLetter), RANK_LETTERS.indexOf(secondLetter)];
  return { highRank: Math.max(...ranks), lowRank: Math.min(...ranks), suffix };
}

function getGap({ highRank, lowRank }: RankPair): number {
  return highRank - lowRank;
}

/** The ends share a gap (99-66, T9s-54s) or a top card (A5s-A2s). */
function expandSpan(first: HandPattern, last: RankPair): TermResult {
  const gap = getGap(first);
  const hasSameGap = gap === getGap(last);
  const hasSameTopCard = first.highRank === last.highRank && gap > 0 && getGap(last) > 0;
  if (!hasSameGap && !hasSameTopCard) return 'bad-span';

  const shapes: readonly HandShape[] = gap === 0 ? ['pair'] : SHAPES_BY_SUFFIX[first.suffix];
  const codes: string[] = [];
  const lastLowRank = Math.max(first.lowRank, last.lowRank);
  for (let lowRank = Math.min(first.lowRank, last.lowRank); lowRank <= lastLowRank; lowRank++) {
    const highRank = hasSameGap ? lowRank + gap : first.highRank;
    for (const shape of shapes) codes.push(formatHandCode({ highRank, lowRank, shape }));
  }
  return codes;
}

/** "+" raises pairs and connectors whole and otherwise the kicker. "-" lowers pairs or the kicker. */
function getOpenEnd(hand: HandPattern, sign: string): RankPair {
  const gap = getGap(hand);
  if (sign === '-') return { highRank: gap === 0 ? 0 : hand.highRank, lowRank: 0 };
  if (gap <= 1) return { highRank: ACE_RANK, lowRank: ACE_RANK - gap };
  return { highRank: hand.highRank, lowRank: hand.highRank - 1 };
}

function parseHands(text: string): TermResult {
  const [, firstText, sign, lastText] = /^([^+-]*)([+-]?)(.*)$/.exec(text) ?? [];
  const first = parseHandPattern(firstText ?? '');
  if (typeof first === 'string') return first;
  if (!lastText) return expandSpan(first, sign ? getOpenEnd(first, sign) : first);
  if (sign === '+') return 'bad-token';
  const last = parseHandPattern(lastText);
  if (typeof last === 'string') return last;
  return first.suffix === last.suffix ? expandSpan(first, last) : 'bad-span';
}

function expandPercentBand(
  fromPercent: number,
  toPercent: number,
  variant: DeckVariant,
): TermResult {
  const excluded = new Set(getTopRange(fromPercent, variant));
  const codes = getTopRange(toPercent, variant).filter((code) => !excluded.has(code));
  return toPercent > 100 || codes.length === 0 ? 'percent' : codes;
}

/** Reads one term of a range, such as "ATs+", "99-66", "Kxs" or "15%". */
export function parseRangeTerm(term: string, variant: DeckVariant): TermResult {
  if (term.length > MAX_TERM_LENGTH) return 'bad-token';
  const unweighted = term.toUpperCase().replace(FULL_WEIGHT_PATTERN, '');
  const percent = PERCENT_PATTERN.exec(unweighted);
  if (percent) return expandPercentBand(Number(percent[1] ?? 0), Number(percent[2]), variant);
  if (WEIGHT_PATTERN.test(unweighted)) return 'weight';

  const text = unweighted.replace(/^[[(]+|[\]).]+$/g, '').replace(/10/g, 'T');
  if (text === '') return [];
  if (SPECIFIC_COMBO_PATTERN.test(text)) return 'specific-combo';
  const anyHand = ANY_HAND_PATTERN.exec(text);
  if (anyHand) return HAND_CODES.filter((code) => code.endsWith(anyHand[1]?.toLowerCase() ?? ''));
  const anyKicker = ANY_KICKER_PATTERN.exec(text);
  if (!anyKicker) return parseHands(text);
  const highRank = RANK_LETTERS.indexOf(anyKicker[1]);
  return expandSpan(
    { highRank, lowRank: 0, suffix: anyKicker[2] },
    { highRank, lowRank: highRank - 1 },
  );
}
