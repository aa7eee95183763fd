import { getLegalActions, type Action } from '@/engine/blackjack/actions';
import {
  CHART_SECTIONS,
  formatCellKey,
  getCellAddress,
  parseCellKey,
  type CellKey,
} from '@/engine/blackjack/chartCell';
import { DECK_VARIANTS } from '@/engine/cards/deck';
import {
  dealChartQuestion,
  findQuizCell,
  gradeChartAnswer,
  listQuizCells,
  pickCellsAround,
  pickQuizCells,
} from '@/engine/drills/chartQuiz';
import { getMissWeights } from '@/engine/drills/missWeights';
import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { createSeededRandom } from '@/engine/random/random';
import { createBlackjackServices } from '@/services/blackjackServices';

import { createSteppingClock } from '../../standIns/steppingClock';
import { createInput } from '../blackjack/support/inputs';

const MISSED_CELL: CellKey = 'soft:18:9';

/** Each result is one session's attempt at `MISSED_CELL`, oldest first. */
function getWeightsAfterResults(results: boolean[]) {
  const summaries = results.map((isCorrect) => ({
    cellAttempts: [{ cellKey: MISSED_CELL, isCorrect, evLoss: null }],
  }));
  return getMissWeights(summaries.reverse());
}

function measureDrawShare(results: boolean[]) {
  const random = createSeededRandom(1);
  const cells = Array.from({ length: 200 }, () =>
    pickQuizCells('all', getWeightsAfterResults(results), 10, random),
  ).flat();
  return cells.filter((cell) => formatCellKey(cell) === MISSED_CELL).length / cells.length;
}

function gradeHand(label: string, action: Action) {
  const input = createInput(label);
  const { blackjackEvaluator } = createBlackjackServices(createSteppingClock(0));
  return gradeChartAnswer(input, action, blackjackEvaluator.evaluateHand(input));
}

describe.each(DECK_VARIANTS)('from one %s deck', (variant) => {
  const rules = { ...SINGLE_DECK_PRESET, variant };
  const random = createSeededRandom(1);
  const cells = [
    ...listQuizCells('all'),
    ...(['hard:4:2', 'hard:21:7', 'soft:21:1'] as const).map(parseCellKey),
  ];
  const questions = cells.map((cell) => dealChartQuestion(cell, rules, random));

  test('each hand belongs to its cell', () => {
    expect(questions.map(({ situation }) => getCellAddress(situation))).toEqual(cells);
  });

  test('each hand takes a decision', () => {
    expect(
      questions.filter(({ situation }) => getLegalActions(situation, rules).length === 0),
    ).toEqual([]);
  });

  test('no hand exceeds the supply of a rank', () => {
    expect(
      Math.min(...questions.flatMap(({ unseen }) => Object.values(unseen))),
    ).toBeGreaterThanOrEqual(0);
  });
});

test.each(CHART_SECTIONS)('the %s filter draws from that section only', (section) => {
  const cells = pickQuizCells(section, getWeightsAfterResults([false]), 50, createSeededRandom(1));
  expect(new Set(cells.map((cell) => cell.section))).toEqual(new Set([section]));
});

test('one missed cell takes over a quarter of the questions', () => {
  expect(measureDrawShare([false])).toBeGreaterThan(0.25);
});

test('each right answer lowers the share of a missed cell', () => {
  const shares = [0, 1, 2, 3].map((count) => measureDrawShare([false, ...Array(count).fill(true)]));
  expect(shares.slice(1).map((share, index) => share < shares[index])).toEqual([true, true, true]);
});

test('three right answers clear one miss', () => {
  expect(getWeightsAfterResults([false, true, true, true]).size).toBe(0);
});

test('right answers before a miss do not lower its weight', () => {
  expect(getWeightsAfterResults([true, true, false])).toEqual(getWeightsAfterResults([false]));
});

test.each(['hard:16:10', 'hard:21:2', 'pairs:1:1'] as const)(
  'a quiz on %s asks it at every other question',
  (cellKey) => {
    const cells = pickCellsAround(parseCellKey(cellKey), 4, createSeededRandom(1));
    expect(cells.map((cell) => formatCellKey(cell) === cellKey)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  },
);

test.each([undefined, '', 'hard:22:5', 'soft:12:5', 'hard:16'])('%p is not a quiz cell', (text) => {
  expect(findQuizCell(text)).toBeNull();
});

test('hitting 6,5 v 10 costs the gap to doubling', () => {
  expect(gradeHand('6s5h v Td', 'hit')).toMatchObject({
    isCorrect: false,
    expected: 'Double',
    cellKey: 'hard:11:10',
    evLoss: expect.closeTo(0.1785 - 0.1186, 3),
  });
});

test('a play that beats the chart for its exact cards is not a miss', () => {
  expect(gradeHand('4s5h7d v Td', 'stand')).toMatchObject({ isCorrect: true, expected: 'Hit' });
});
