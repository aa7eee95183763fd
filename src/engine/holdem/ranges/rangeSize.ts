import { RANKS } from '@/engine/cards/card';
import { isRankInDeck, type DeckVariant } from '@/engine/cards/deck';
import { sumValues } from '@/engine/math/arithmetic';

import { countHandCombos, normalizeRange, parseHandCode } from './handCodes';
import { HAND_RANKING } from './handRanking.generated';

interface DeckHands {
  /** The hands that the deck can make, strongest first. */
  readonly comboCountsByCode: ReadonlyMap<string, number>;
  readonly totalComboCount: number;
}

const deckHandsByVariant: Partial<Record<DeckVariant, DeckHands>> = {};

export function isHandInDeck(code: string, variant: DeckVariant): boolean {
  const { highRank, lowRank } = parseHandCode(code);
  return isRankInDeck(RANKS[highRank], variant) && isRankInDeck(RANKS[lowRank], variant);
}

function buildDeckHands(variant: DeckVariant): DeckHands {
  const codes = HAND_RANKING.filter((code) => isHandInDeck(code, variant));
  const comboCountsByCode = new Map(codes.map((code) => [code, countHandCombos(code)]));
  return { comboCountsByCode, totalComboCount: sumValues([...comboCountsByCode.values()]) };
}

function getDeckHands(variant: DeckVariant): DeckHands {
  return (deckHandsByVariant[variant] ??= buildDeckHands(variant));
}

/** Counts combos in a full deck, before any known card is removed. */
export function countRangeCombos(range: readonly string[], variant: DeckVariant = 'std52'): number {
  const { comboCountsByCode } = getDeckHands(variant);
  return sumValues([...new Set(range)].map((code) => comboCountsByCode.get(code) ?? 0));
}

/** Returns the share of the deck's combos that `range` holds, from 0 to 100. */
export function getRangePercent(range: readonly string[], variant: DeckVariant = 'std52'): number {
  return (100 * countRangeCombos(range, variant)) / getDeckHands(variant).totalComboCount;
}

/** Takes hands in `HAND_RANKING` order, stopping at the whole hand nearest to `percent` (0-100). */
export function getTopRange(percent: number, variant: DeckVariant = 'std52'): string[] {
  const { comboCountsByCode, totalComboCount } = getDeckHands(variant);
  let missingCount = (percent / 100) * totalComboCount;
  const codes: string[] = [];
  for (const [code, comboCount] of comboCountsByCode) {
    if (missingCount < comboCount / 2) break;
    codes.push(code);
    missingCount -= comboCount;
  }
  return normalizeRange(codes);
}
