import { fireEvent, screen } from 'expo-router/testing-library';

import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { getTableRequest } from '@/engine/table/tableRequest';
import { isDealingDiscards, type TableState } from '@/engine/table/tableState';

import { createMemoryStorage } from '../standIns/memoryStorage';
import {
  answerRequest,
  buildStorageEntries,
  createGame,
  playUntil,
  type TableGame,
} from '../support/tableBuilders';
import { advanceTime, pressButtons, renderApp } from './renderApp';

/** Deals 3s,4c v 6c with the 2s in the hole, then 4d, 2d, 2s and 4c. */
const SEED = 24;
const INPUT_LOCK_TIMEOUT_MS = 400;

function reportTableLayout() {
  const layout = { width: 320, height: 360 };
  fireEvent(screen.getByLabelText('Table'), 'layout', { nativeEvent: { layout } });
}

async function renderTable(game: TableGame) {
  const storage = createMemoryStorage(Object.entries(buildStorageEntries(game)));
  await renderApp('/table', { storage });
  reportTableLayout();
}

async function pressControls(...names: string[]) {
  for (const name of names) {
    await pressButtons(name);
    await advanceTime(INPUT_LOCK_TIMEOUT_MS);
  }
}

function isCountRequested(table: TableState) {
  return getTableRequest(table).kind === 'countCheck';
}

test('"Deal for me" opens a table with the chosen spots', async () => {
  await renderApp('/setup');
  fireEvent.press(screen.getByRole('radio', { name: 'Deal for me' }));
  fireEvent.press(screen.getByRole('radio', { name: '3 spots' }));
  await pressButtons('Start session');
  reportTableLayout();
  expect(screen.getAllByLabelText(/^Spot \d: no cards/)).toHaveLength(3);
});

test('the count and the visualizer include only the cards shown so far', async () => {
  await renderTable(createGame({ seed: SEED, pace: 'slow' }));
  await pressButtons('Deal', 'Deck');
  expect(screen.getByLabelText('Cards left: 311')).toBeOnTheScreen();
  await pressButtons('Close');
  expect(screen.getByLabelText('Running count: +1')).toBeOnTheScreen();
});

test('a tap on the felt shows the rest of the deal, but not the hole card', async () => {
  await renderTable(createGame({ seed: SEED, pace: 'slow' }));
  await pressButtons('Deal', 'Hurry the deal');
  expect(screen.getByLabelText('Dealer: 6 of clubs, face-down card. 6')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/2 of spades/, { includeHiddenElements: true })).toBeNull();
});

test('a double tap on Hit takes one card', async () => {
  await renderTable(createGame({ seed: SEED }));
  await pressControls('Deal');
  await pressButtons('Hit', 'Hit');
  expect(screen.getByLabelText(/^Spot 1: .* 11\. Your turn$/)).toBeOnTheScreen();
});

test('the second press of a double press that hurries the dealer does not deal again', async () => {
  await renderTable(answerRequest(createGame({ seed: SEED, pace: 'slow' })));
  await pressControls('Stand');
  await pressButtons('Hurry the deal', 'Deal');
  expect(screen.getByText('7 Lose')).toBeOnTheScreen();
});

test('the second tap of a double tap on the felt does not open the verdict', async () => {
  await renderTable(answerRequest(createGame({ seed: SEED, pace: 'slow' })));
  await pressControls('Stand');
  await pressButtons('Hurry the deal');
  fireEvent.press(screen.getByText(/^Wrong/));
  await advanceTime();
  expect(screen.queryByText('EV on this shoe')).toBeNull();
});

test('a tap on a verdict opens the EVs', async () => {
  await renderTable(createGame({ seed: SEED }));
  await pressControls('Deal', 'Stand');
  fireEvent.press(screen.getByText(/^Wrong/));
  await advanceTime();
  expect(screen.getByText('EV on this shoe')).toBeOnTheScreen();
});

test('the verdict on an error names no action but the right one', async () => {
  await renderTable(createGame({ seed: SEED }));
  await pressControls('Deal', 'Stand');
  expect(screen.getByText('Hard 7 v 6 · EV lost 0.1819')).toBeOnTheScreen();
});

test('the outcome of insurance is shown under the dealer', async () => {
  await renderTable(playUntil(createGame(), ({ round }) => round?.phase === 'insurance'));
  await pressControls('Insure');
  expect(screen.getByLabelText(/^Dealer: .* insurance (wins|loses)$/)).toBeOnTheScreen();
});

test('a hinted play does not count toward accuracy', async () => {
  await renderTable(createGame({ seed: SEED }));
  await pressControls('Deal', 'Hint');
  expect(await screen.findByText('Hint: Hit')).toBeOnTheScreen();
  await pressControls('Hit', 'Stand', 'End session');
  expect(screen.getByLabelText('Accuracy: 0%')).toBeOnTheScreen();
});

test('a coached table gives a verdict and hides the count', async () => {
  await renderTable(createGame({ seed: SEED, helpLevel: 'coached' }));
  await pressControls('Deal', 'Stand');
  expect(screen.getByText('Wrong. Chart action: Hit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Running count: hidden')).toBeOnTheScreen();
});

test('a wrong count at a coached table shows the cards to recount', async () => {
  await renderTable(playUntil(createGame({ helpLevel: 'coached' }), isCountRequested));
  await pressControls('Enter count', '9', '9', 'Submit');
  expect(screen.getByText('Cards since the shuffle')).toBeOnTheScreen();
});

test('an exam gives no verdict and has no aids', async () => {
  await renderTable(createGame({ seed: SEED, helpLevel: 'exam' }));
  await pressControls('Deal', 'Stand');
  expect(screen.queryByText(/Wrong/)).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Hint|Deck|Check|Chart)$/ })).toBeNull();
});

test('an exam does not grade a count until the Summary', async () => {
  await renderTable(playUntil(createGame({ helpLevel: 'exam' }), isCountRequested));
  await pressControls('Enter count', '9', '9', 'Submit');
  expect(screen.queryByText(/You said/)).toBeNull();
  await pressControls('End session');
  expect(screen.getByText(/You said \+99/)).toBeOnTheScreen();
});

test('a shoe that runs out in mid-round says that the count restarts', async () => {
  const game = createGame({ seed: 5, spotCount: 3 }, { ...SINGLE_DECK_PRESET, penetration: 95 });
  await renderTable(playUntil(game, isDealingDiscards, ['split', 'hit']));
  expect(screen.getByText('The count restarts with the cards showing')).toBeOnTheScreen();
});
