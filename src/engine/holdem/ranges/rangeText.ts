import { quoteToken, removeInvisibleCharacters } from '@/engine/cards/cardText';
import type { DeckVariant } from '@/engine/cards/deck';

import { normalizeRange } from './handCodes';
import { parseRangeTerm, type TermError } from './rangeTerm';

/** About twice the length of all 169 hands written out with weights. */
export const MAX_RANGE_TEXT_LENGTH = 4000;

type RangeTextError = TermError | 'ambiguous-span' | 'ambiguous-comma' | 'empty' | 'too-long';

export type RangeTextResult =
  | { readonly ok: true; readonly hands: string[] }
  | {
      readonly ok: false;
      readonly cause: RangeTextError;
      /** The term that was refused; empty when the cause is the whole text. */
      readonly token: string;
      readonly message: string;
    };

const EXPLANATIONS: Record<RangeTextError, string> = {
  weight: 'has a weight. A hand is either in the range or out of it, so remove the weight',
  'specific-combo': 'names suits. Use a hand such as AKs, or give the seat exact cards',
  'pair-suffix': 'is a pair, and a pair takes no s or o',
  'bad-span': 'is not a run of hands. Use ends of one kind, as in 99-66, A5s-A2s or T9s-54s',
  'bad-token': 'is not a hand. Use two ranks from 2 to A, as in QQ+, AKs or T9o',
  percent: 'is not a usable share of hands. Use 0.3% to 100%',
  'ambiguous-span': 'can be read two ways. Remove the space for one run, or add a comma',
  'ambiguous-comma':
    'could be one percentage, or a hand and a percentage. Use a decimal point, or add a space after the comma',
  empty: 'No hands given',
  'too-long': `A range can be at most ${MAX_RANGE_TEXT_LENGTH} characters long`,
};

/** A term may contain a space only as "any two", "top 15%" or the weight in "AKs 50%". */
const TERM_PATTERN = /any two(?: cards)?|[^\s,;|]+(?: \(?[\d.]+%\)?(?![^\s,;|]))?/gi;

/** A comma is a decimal separator only in a percentage that is the whole text. */
const DECIMAL_COMMA_PATTERN = /^((?:top ?)?\d+),(\d+%)$/i;

function refuseText(cause: RangeTextError, token: string = ''): RangeTextResult {
  const subject = token === '' ? '' : `${quoteToken(token)} `;
  return { ok: false, cause, token, message: subject + EXPLANATIONS[cause] };
}

function normalizePunctuation(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[{}"'`\u2018\u2019\u201c\u201d]/g, ' ')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim()
    .replace(/ - ?/g, '-')
    .replace(/ ?([:@]) ?/g, '$1')
    .replace(/ ([+%])/g, '$1');
}

function isTermReadable(term: string, variant: DeckVariant): boolean {
  return typeof parseRangeTerm(term, variant) !== 'string';
}

/** "99- 66" is either the span 99-66 or the two terms "99-" and "66". */
function findAmbiguousSpan(text: string, variant: DeckVariant): string | undefined {
  for (const [, first, last] of text.matchAll(/\b(\w+-) (?=(\w+)(?![\w+-]))/g)) {
    if (isTermReadable(first + last, variant)) return `${first} ${last}`;
  }
  return undefined;
}

/** "22,33%" is either 22.33% or the terms "22" and "33%", unless "top" or more commas settle it. */
function findAmbiguousComma(text: string, variant: DeckVariant): string | undefined {
  for (const [word] of text.matchAll(/(?:top )?[^\s;|]+/gi)) {
    const match = /^(\d+),(\d+%),?$/.exec(word);
    if (!match) continue;
    const [, hand, percent] = match;
    const readings = [hand, percent, `${hand}.${percent}`];
    if (readings.every((term) => isTermReadable(term, variant))) return `${hand},${percent}`;
  }
  return undefined;
}

/** Reads a range as players type or paste it. One unreadable term refuses the whole text. */
export function parseRangeText(text: string, variant: DeckVariant = 'std52'): RangeTextResult {
  if (text.length > MAX_RANGE_TEXT_LENGTH) return refuseText('too-long');

  const normalized = normalizePunctuation(text);
  const ambiguousSpan = findAmbiguousSpan(normalized, variant);
  if (ambiguousSpan !== undefined) return refuseText('ambiguous-span', ambiguousSpan);
  const ambiguousComma = findAmbiguousComma(normalized, variant);
  if (ambiguousComma !== undefined) return refuseText('ambiguous-comma', ambiguousComma);

  const terms = normalized.replace(DECIMAL_COMMA_PATTERN, '$1.$2').match(TERM_PATTERN);
  const codes: string[] = [];
  for (const term of new Set(terms)) {
    const result = parseRangeTerm(term, variant);
    if (typeof result === 'string') return refuseText(result, term);
    codes.push(...result);
  }
  return codes.length === 0 ? refuseText('empty') : { ok: true, hands: normalizeRange(codes) };
}
