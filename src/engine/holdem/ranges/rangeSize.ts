import { RANKS } from '@/engine/cards/card';
import { isRankInDeck, type DeckVariant } from '@/engine/cards/deck';

import { sumValues } from '../combinatorics';
import { countHandCombos, HAND_CODES, normalizeRange, parseHandCode } from './handCodes';
import { HAND_RANKING } from './handRanking.generated';

export function isHandInDeck(code: string, variant: DeckVariant): boolean {
  const { highRank, lowRank } = parseHandCode(code);
  return isRankInDeck(RANKS[highRank], variant) && isRankInDeck(RANKS[lowRank], variant);
}

/** Counts combos in a full deck, before any known card is removed. */
export function countRangeCombos(range: readonly string[], variant: DeckVariant = 'std52'): number {
  const codes = normalizeRange(range).filter((code) => isHandInDeck(code, variant));
  return sumValues(codes.map(countHandCombos));
}

/** Returns the share of the deck's combos that `range` holds, from 0 to 100. */
export function getRangePercent(range: readonly string[], variant: DeckVariant = 'std52'): number {
  return (100 * countRangeCombos(range, variant)) / countRangeCombos(HAND_CODES, variant);
}

/** Takes hands in `HAND_RANKING` order, stopping at the whole hand nearest to `percent` (0-100). */
export function getTopRange(percent: number, variant: DeckVariant = 'std52'): string[] {
  let missingCombos = (percent / 100) * countRangeCombos(HAND_CODES, variant);
  const codes: string[] = [];
  for (const code of HAND_RANKING.filter((ranked) => isHandInDeck(ranked, variant))) {
    const comboCount = countHandCombos(code);
    if (missingCombos < comboCount / 2) break;
    codes.push(code);
    missingCombos -= comboCount;
  }
  return normalizeRange(codes);
}
