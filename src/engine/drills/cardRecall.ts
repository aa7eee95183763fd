import type { Card, SuitedCard } from '../cards/card';
import { buildDeck } from '../cards/deck';
import { shuffleItems, type RandomSource } from '../random/random';
import { formatRank } from '../text/cardLabels';
import { formatQuantity } from '../text/numbers';
import { countCorrectAnswers, type DrillAnswer } from './drillResult';
import { gradeText } from './drillSession';

const RECALL_LENGTH = { min: 3, max: 26 } as const;

/** The longest run recalled, or 0 if none was. */
export function getRecallSpan(answers: readonly DrillAnswer[]): number {
  const correctCount = countCorrectAnswers(answers);
  return correctCount === 0 ? 0 : RECALL_LENGTH.min + correctCount - 1;
}

/** The drill ends after two misses at one length, or when the longest run is recalled. */
export function isRecallFinished(answers: readonly DrillAnswer[]): boolean {
  const hasTwoMisses = answers.length >= 2 && countCorrectAnswers(answers.slice(-2)) === 0;
  return hasTwoMisses || getRecallSpan(answers) === RECALL_LENGTH.max;
}

/** The run that follows `answers`: one card longer for each success. */
export function dealRecallRun(answers: readonly DrillAnswer[], random: RandomSource): SuitedCard[] {
  const cardCount = RECALL_LENGTH.min + countCorrectAnswers(answers);
  return shuffleItems(random, buildDeck('std52')).slice(0, cardCount);
}

function formatRanks(cards: readonly Card[]): string {
  return cards.map((card) => formatRank(card.rank)).join(' ');
}

/** Ranks and their order count; suits do not. */
export function gradeRecall(shown: readonly Card[], entered: readonly Card[]): DrillAnswer {
  return gradeText(formatQuantity(shown.length, 'card'), formatRanks(entered), formatRanks(shown));
}
