import type { ChartCell } from '../chart';
import type { CellKey } from '../chartCell';
import type { ActionEvs } from '../evaluation';
import type { BlackjackRules } from '../rules';

/** One hand against one up card, off the top of a fresh shoe. */
export interface OpeningHand {
  /** The probability of these cards, given the up card. */
  readonly dealChance: number;
  readonly noBlackjackChance: number;
  readonly dealerBustChance: number;
  readonly actionEvs: ActionEvs;
}

/** The finished results for one rule set, which grading, the chart and the house edge share. */
export interface StrategyCache {
  readonly rules: BlackjackRules;
  readonly openingHands: Map<string, OpeningHand>;
  readonly cells: Map<CellKey, ChartCell>;
}

/** Copies the rules alone, so that a preset's name or id never reaches a shared result. */
function pickRules(rules: BlackjackRules): BlackjackRules {
  const { decks, variant, h17, das, surrender, bjPayout } = rules;
  return { decks, variant, h17, das, surrender, bjPayout };
}

export function formatRulesKey(rules: BlackjackRules): string {
  return Object.values(pickRules(rules)).join();
}

export function createStrategyCache(rules: BlackjackRules): StrategyCache {
  return { rules: pickRules(rules), openingHands: new Map(), cells: new Map() };
}
