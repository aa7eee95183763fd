import { createSituation, type Situation } from '@/engine/blackjack/actions';
import { evaluateHand } from '@/engine/blackjack/evaluateHand';
import type { BlackjackInput } from '@/engine/blackjack/evaluation';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { parseCardCodes, RANKS } from '@/engine/cards/card';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { createRankCounts, removeCards, type RankCounts } from '@/engine/shoe/shoe';
import { runTaskToCompletion } from '@/engine/tasks/task';

import type { PlainInput } from './plainRecursion';

export interface InputOptions extends Partial<Omit<Situation, 'playerCards' | 'dealerUp'>> {
  /** Changes to the six-deck preset. */
  readonly rules?: Partial<BlackjackRules>;
  /** Codes of the cards dealt from a fresh shoe before the hand. */
  readonly seenCodes?: string;
  /** Codes of all unseen cards, in place of a fresh shoe. */
  readonly unseenCodes?: string;
}

function countRanks(codes: string) {
  const entries = RANKS.map((rank) => [rank, [...codes].filter((code) => code === rank).length]);
  return Object.fromEntries(entries) as RankCounts;
}

/** `label` is the player's cards and the up card, as in "T6 v A". */
export function createInput(label: string, options: InputOptions = {}): BlackjackInput {
  const { rules: ruleChanges, seenCodes = '', unseenCodes, ...situationChanges } = options;
  const rules = { ...SIX_DECK_PRESET, ...ruleChanges };
  const [playerCards, [dealerUp]] = label.split(' v ').map(parseCardCodes);
  const seenCards = [...parseCardCodes(seenCodes), ...playerCards, dealerUp];
  return {
    rules,
    situation: { ...createSituation(playerCards, dealerUp), ...situationChanges },
    unseen:
      unseenCodes === undefined
        ? removeCards(createRankCounts(rules), seenCards)
        : countRanks(unseenCodes),
  };
}

export function convertPlainInput(input: PlainInput, splitHandCount = 1) {
  const { remaining, playerValues, upValue, h17, das } = input;
  const formatValue = (value: number) => 'A23456789K'[value - 1];
  return createInput(`${playerValues.map(formatValue).join('')} v ${formatValue(upValue)}`, {
    rules: { h17, das },
    unseenCodes: remaining.map((count, index) => formatValue(index + 1).repeat(count)).join(''),
    splitHandCount,
  });
}

export function evaluateInput(input: BlackjackInput) {
  return runTaskToCompletion(evaluateHand(input, { chartAction: 'stand', bustChance: 0 }));
}

export function getExactEvaluation(input: BlackjackInput) {
  const evaluation = evaluateInput(input);
  if (evaluation.kind !== 'exact') {
    throw new Error(`evaluation must be exact, received reason "${evaluation.reason}"`);
  }
  return evaluation;
}
