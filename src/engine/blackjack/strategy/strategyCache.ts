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
  /** Given no dealer blackjack, and without surrender. */
  readonly evsAfterPeek: ActionEvs;
}

/** Rule sets with the same `formatOpeningHandsKey` can share one. */
export type OpeningHands = Map<string, OpeningHand>;

/** The finished results for one rule set, which grading, the chart and the house edge share. */
export interface StrategyCache {
  readonly rules: BlackjackRules;
  readonly openingHands: OpeningHands;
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

/** Neither surrender nor the payout changes how a hand is played out. */
export function formatOpeningHandsKey({ decks, variant, h17, das }: BlackjackRules): string {
  return [decks, variant, h17, das].join();
}

export function createStrategyCache(
  rules: BlackjackRules,
  openingHands: OpeningHands = new Map(),
): StrategyCache {
  return { rules: pickRules(rules), openingHands, cells: new Map() };
}
