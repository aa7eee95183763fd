import { getCellAddress, type CellAddress } from '../blackjack/chartCell';
import type { EstimateReason } from '../blackjack/evaluation';
import { getHandTotal } from '../blackjack/hand';
import type { Card } from '../cards/card';
import type { Choice, Hand, Verdict } from '../session/hand';
import type { GradedCount } from '../session/sessionState';
import { formatWithSign } from './numbers';

export const CHOICE_LABELS: Readonly<Record<Choice, string>> = {
  hit: 'Hit',
  stand: 'Stand',
  double: 'Double',
  split: 'Split',
  surrender: 'Surrender',
  playOn: 'Play on',
  insure: 'Insure',
  declineInsurance: 'No insurance',
};

export const VERDICT_LABELS: Readonly<Record<Verdict, string>> = {
  correct: 'Correct',
  error: 'Wrong',
  betterForShoe: 'Off chart, but better for this shoe',
};

export const ESTIMATE_REASON_LABELS: Readonly<Record<EstimateReason, string>> = {
  timeout: 'The exact figures took too long to work out.',
  insufficientCards: 'Too few cards remain to finish the hand.',
  dealerBlackjack: 'With the cards that remain, the dealer must have blackjack.',
};

/** `value` is 1 for an ace. */
export function formatCardValue(value: number): string {
  return value === 1 ? 'A' : String(value);
}

/** Returns "16", "Soft 18" or "Bust". */
export function describeHandTotal(cards: readonly Card[]): string {
  const { total, isSoft } = getHandTotal(cards);
  if (total > 21) return 'Bust';
  return isSoft && total < 21 ? `Soft ${total}` : String(total);
}

/** Returns "Hard 16 v 10", "Soft 18 v A" or "8,8 v 6". */
export function describeCell({ section, row, upValue }: CellAddress): string {
  const pairValue = formatCardValue(row);
  const handLabels = {
    hard: `Hard ${row}`,
    soft: `Soft ${row}`,
    pairs: `${pairValue},${pairValue}`,
  };
  return `${handLabels[section]} v ${formatCardValue(upValue)}`;
}

export function describeHand(hand: Pick<Hand, 'kind' | 'situation'>): string {
  return hand.kind === 'insurance' ? 'Insurance' : describeCell(getCellAddress(hand.situation));
}

/** Returns "Stand instead of double". */
export function describeWrongChoice({ action, correctAction }: Hand): string {
  return `${CHOICE_LABELS[action]} instead of ${CHOICE_LABELS[correctAction].toLowerCase()}`;
}

export function describeCountCheck({ enteredCount, actualCount, isCorrect }: GradedCount): string {
  return isCorrect
    ? `Correct: the running count was ${formatWithSign(actualCount)}.`
    : `You said ${formatWithSign(enteredCount)}, but the running count was ${formatWithSign(actualCount)}.`;
}
