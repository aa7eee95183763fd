import { fireEvent, screen } from 'expo-router/testing-library';

import type { EquityReport } from '@/engine/holdem/calculateEquity';
import { HAND_CATEGORIES } from '@/engine/holdem/evaluator/handScore';
import type { CategoryShares } from '@/engine/holdem/tally';
import type { EquityEvaluator } from '@/services/equityEvaluator';

import { createFixedBlackjackEvaluator } from '../standIns/fixedBlackjackEvaluator';
import { createFixedEquityEvaluator } from '../standIns/fixedEquityEvaluator';
import { advanceTime, pressButtons, renderApp } from './renderApp';

const CELL_SIZE = 26;
const CATEGORY_SHARES = Object.fromEntries(
  HAND_CATEGORIES.map((category) => [category, 1 / HAND_CATEGORIES.length]),
) as CategoryShares;
const FIXED_REPORT: EquityReport = {
  result: {
    perSeat: [
      { win: 0.6, tie: 0.05, equity: 0.65 },
      { win: 0.3, tie: 0.05, equity: 0.35 },
    ],
    iterations: 20_000,
    exact: false,
    margin: 0.004,
  },
  categories: [CATEGORY_SHARES, CATEGORY_SHARES],
};

async function enterAcesAndKings(equityEvaluator: EquityEvaluator) {
  await renderApp('/equity', { equityEvaluator });
  await pressButtons('Ace of spades', 'Ace of hearts', 'King of spades', 'King of hearts');
}

/** Shows the fixed result, then starts a run that never finishes. Returns that run's signal. */
async function startEndlessRun() {
  const evaluator = createFixedEquityEvaluator(FIXED_REPORT);
  await enterAcesAndKings(evaluator);
  const evaluateEquity = jest
    .spyOn(evaluator, 'evaluateEquity')
    .mockReturnValue(new Promise(() => undefined));
  fireEvent.press(screen.getByRole('radio', { name: '100,000' }));
  await advanceTime(500);
  return evaluateEquity.mock.calls[0][1]!.signal!;
}

/** A touch at the centre of a cell, on a grid that starts 200 points down the page. */
function createTouchEvent(row: number, column: number) {
  const locationX = (column + 0.5) * CELL_SIZE;
  const locationY = (row + 0.5) * CELL_SIZE;
  return {
    nativeEvent: { locationX, locationY, pageX: locationX, pageY: locationY + 200, identifier: 1 },
  };
}

test('each seat shows the figures of the evaluator', async () => {
  await enterAcesAndKings(createFixedEquityEvaluator(FIXED_REPORT));
  expect(screen.getByLabelText('Seat 2 equity: 35.0%, win 30.0%, tie 5.0%')).toBeOnTheScreen();
  expect(screen.getByText('±0.4% · 20,000 iterations')).toBeOnTheScreen();
});

test('a new run hides the previous result', async () => {
  await startEndlessRun();
  expect(screen.getByLabelText('Seat 1 equity: none yet')).toBeOnTheScreen();
});

test('Cancel aborts a long run', async () => {
  const signal = await startEndlessRun();
  await pressButtons('Cancel');
  expect(signal.aborted).toBe(true);
  expect(screen.getByText('Calculation cancelled')).toBeOnTheScreen();
});

test('leaving the tab aborts a long run', async () => {
  const signal = await startEndlessRun();
  fireEvent.press(screen.getByRole('tab', { name: 'Practice' }));
  await advanceTime();
  expect(signal.aborted).toBe(true);
});

test('a stroke selects the cells between two touch events', async () => {
  await renderApp('/range');
  const grid = screen.getByLabelText('Starting hands');
  const layout = { width: 13 * CELL_SIZE, height: 13 * CELL_SIZE };
  fireEvent(grid, 'layout', { nativeEvent: { layout } });
  fireEvent(grid, 'responderGrant', createTouchEvent(0, 0));
  fireEvent(grid, 'responderRelease', createTouchEvent(4, 4));
  expect(screen.getByLabelText('Range as text')).toHaveDisplayValue('TT+');
});

test('a screen reader toggles a hand', async () => {
  await renderApp('/range');
  fireEvent(screen.getByRole('checkbox', { name: 'AKs' }), 'accessibilityAction');
  expect(screen.getByRole('checkbox', { name: 'AKs' })).toBeChecked();
});

test('a timed-out blackjack evaluation shows the chart play as "estimated"', async () => {
  const blackjackEvaluator = createFixedBlackjackEvaluator({
    kind: 'estimated',
    reason: 'timeout',
    chartAction: 'split',
    bustChance: 0,
  });
  await renderApp('/equity', { blackjackEvaluator });
  fireEvent.press(screen.getByRole('radio', { name: 'Blackjack' }));
  await pressButtons('2', '2', 'A');
  expect(screen.getByText('estimated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chart play: Split')).toBeOnTheScreen();
});
