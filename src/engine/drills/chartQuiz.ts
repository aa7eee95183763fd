import type { Action, Situation } from '../blackjack/actions';
import { PRINTED_ROWS, CHART_UP_VALUES } from '../blackjack/chart';
import {
  CHART_SECTIONS,
  formatCellKey,
  type CellAddress,
  type CellKey,
  type ChartSection,
} from '../blackjack/chartCell';
import type { BlackjackEvaluation, BlackjackInput } from '../blackjack/evaluation';
import type { BlackjackRules } from '../blackjack/rules';
import { pickItem, pickWeightedIndex, type RandomSource } from '../random/random';
import { createDecisionStep, createHand } from '../session/hand';
import { createRankCounts, removeCards } from '../shoe/shoe';
import { CHOICE_LABELS, describeHand, VERDICT_LABELS } from '../text/blackjackLabels';
import { formatEvDifference } from '../text/numbers';
import { dealCellSituation } from './cellHands';
import type { DrillAnswer } from './drillResult';
import { formatAnswerCards } from './drillSession';
import { WEIGHT_DECAY } from './missWeights';

/** Three-card hands teach the fallbacks: they can neither double nor surrender. */
const THREE_CARD_SHARE = 0.15;
/** Hard totals below 8 and above 17 are played the same against every up card. */
const UNIFORM_ROW_WEIGHT = 0.2;
/** The odds of drawing a cell with one recent miss, against all the other cells together. */
const MISS_ODDS = 6;

export type HandFilter = ChartSection | 'all';

function listCells(section: ChartSection, rows = PRINTED_ROWS[section]): CellAddress[] {
  return rows.flatMap((row) => CHART_UP_VALUES.map((upValue) => ({ section, row, upValue })));
}

export function listQuizCells(filter: HandFilter): CellAddress[] {
  return (filter === 'all' ? CHART_SECTIONS : [filter]).flatMap((section) => listCells(section));
}

/** Returns null unless `text` is the key of a cell in which a hand takes a decision. */
export function findQuizCell(text: string | undefined): CellAddress | null {
  const cells = [
    ...listQuizCells('all'),
    ...listCells('hard', [4, 21]),
    ...listCells('soft', [21]),
  ];
  return cells.find((cell) => formatCellKey(cell) === text) ?? null;
}

export function countMissedCells(
  filter: HandFilter,
  missWeights: ReadonlyMap<CellKey, number>,
): number {
  return listQuizCells(filter).filter((cell) => missWeights.has(formatCellKey(cell))).length;
}

/** Never draws a cell twice in a row. With no `missWeights`, draws from the whole filter. */
export function pickQuizCells(
  filter: HandFilter,
  missWeights: ReadonlyMap<CellKey, number>,
  questionCount: number,
  random: RandomSource,
): CellAddress[] {
  const cells = listQuizCells(filter);
  const baseWeights = cells.map(({ section, row }) =>
    section === 'hard' && (row < 8 || row > 17) ? UNIFORM_ROW_WEIGHT : 1,
  );
  const extraWeights = cells.map(
    (cell) => (missWeights.get(formatCellKey(cell)) ?? 0) * MISS_ODDS * cells.length,
  );
  let cellIndex = -1;
  return Array.from({ length: questionCount }, () => {
    const weights = baseWeights.map((weight, index) =>
      index === cellIndex ? 0 : weight + extraWeights[index],
    );
    cellIndex = pickWeightedIndex(random, weights);
    extraWeights[cellIndex] *= WEIGHT_DECAY;
    return cells[cellIndex];
  });
}

/** Alternates `target` with the cells around it, so that the answer is not always the same. */
export function pickCellsAround(
  target: CellAddress,
  questionCount: number,
  random: RandomSource,
): CellAddress[] {
  const targetColumn = CHART_UP_VALUES.indexOf(target.upValue);
  const neighbours = listCells(target.section).filter(({ row, upValue }) => {
    const distance =
      Math.abs(row - target.row) + Math.abs(CHART_UP_VALUES.indexOf(upValue) - targetColumn);
    return distance === 1 || distance === 2;
  });
  return Array.from({ length: questionCount }, (_, index) =>
    index % 2 === 0 ? target : pickItem(random, neighbours),
  );
}

/** `situation` as dealt off the top of a fresh shoe. */
export function createFreshShoeInput(rules: BlackjackRules, situation: Situation): BlackjackInput {
  const cards = [...situation.playerCards, situation.dealerUp];
  return { rules, situation, unseen: removeCards(createRankCounts(rules), cards) };
}

export function dealChartQuestion(
  address: CellAddress,
  rules: BlackjackRules,
  random: RandomSource,
): BlackjackInput {
  const cardCount = random() < THREE_CARD_SHARE ? 3 : 2;
  return createFreshShoeInput(rules, dealCellSituation(address, rules.variant, random, cardCount));
}

/** Grades as a session does: a play that beats the chart for these exact cards is not a miss. */
export function gradeChartAnswer(
  { situation, unseen }: BlackjackInput,
  action: Action,
  evaluation: BlackjackEvaluation,
): DrillAnswer {
  const step = createDecisionStep(situation, action, evaluation);
  const hand = createHand(step, { stepIndex: 0, trueCountAtDecision: 0, unseen });
  return {
    prompt: describeHand(hand),
    given: CHOICE_LABELS[hand.action],
    expected: CHOICE_LABELS[hand.correctAction],
    isCorrect: hand.verdict !== 'error',
    cellKey: hand.cellKey,
    evLoss: hand.evLoss,
    cardCodes: formatAnswerCards(situation.playerCards, [situation.dealerUp]),
  };
}

export function explainChartAnswer({
  prompt,
  given,
  expected,
  isCorrect,
  evLoss,
}: DrillAnswer): string {
  const chartText = `${prompt}: ${expected}.`;
  if (given === expected) return chartText;
  if (isCorrect) return `${VERDICT_LABELS.betterForShoe}. The chart play is ${expected}.`;
  if (evLoss === null) return `${chartText} This advice is estimated from the chart.`;
  return `${chartText} ${given} costs ${formatEvDifference(evLoss)} of a bet.`;
}
