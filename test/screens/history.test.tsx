import { fireEvent, screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

import { createSituation } from '@/engine/blackjack/actions';
import { parseCardCodes } from '@/engine/cards/card';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import type { Session } from '@/engine/session/session';
import { extendSession } from '@/engine/session/sessionState';
import { getSessionKey } from '@/persistence/keys';

import { createMemoryStorage } from '../standIns/memoryStorage';
import {
  changeDecisions,
  createDrillRun,
  createHistory,
  listStorageEntries,
  playHands,
} from '../support/historyBuilders';
import { createEmptySession, logHand } from '../support/sessionBuilders';
import { advanceTime, pressButtons, renderApp } from './renderApp';

function createStorage(sessions: Partial<Session>[]) {
  return createMemoryStorage(listStorageEntries(createHistory(sessions)));
}

async function openReview(session: Partial<Session>) {
  const [{ id }] = createHistory([session]);
  const storage = createStorage([session]);
  await renderApp(`/review/${id}`, { storage });
  await advanceTime();
  return { storage, sessionKey: getSessionKey(id) };
}

test('a session deleted with its button returns on Undo', async () => {
  await renderApp('/history', { storage: createStorage([{ label: 'Monday' }]) });
  await pressButtons('Delete Monday', 'Delete session');
  expect(screen.getByText('No saved sessions')).toBeOnTheScreen();
  await pressButtons('Undo');
  expect(screen.getByText('Monday')).toBeOnTheScreen();
});

test('History loads on a retry after storage fails', async () => {
  const storage = createStorage([{ label: 'Monday' }]);
  const getAllKeys = jest
    .spyOn(storage, 'getAllKeys')
    .mockRejectedValue(new Error('Simulated failure'));
  await renderApp('/history', { storage });
  getAllKeys.mockRestore();
  await pressButtons('Try again');
  expect(screen.getByText('Monday')).toBeOnTheScreen();
});

test('Review shows the EV of insurance', async () => {
  const [dealerUp, ...playerCards] = parseCardCodes('A98');
  const situation = createSituation(playerCards, dealerUp);
  const { session } = extendSession(logHand(createEmptySession(), '98A'), [
    { kind: 'insurance', situation, isTaken: true, isHinted: false, isDeleted: false },
  ]);
  await openReview(session);
  // 96 tens among 309 cards: (3 * 96 / 309 - 1) / 2.
  expect(screen.getByText('−0.0340')).toBeOnTheScreen();
});

test('Review names a declined early surrender', async () => {
  const start = createEmptySession({ ...SIX_DECK_PRESET, surrender: 'early' });
  await openReview(changeDecisions(playHands([['T6A', 'hit']], start), { action: 'playOn' }));
  expect(screen.getByText('Play on instead of surrender')).toBeOnTheScreen();
});

test('Review tags a hinted error as hinted, not as costly', async () => {
  await openReview(changeDecisions(playHands([['656', 'stand']]), { isHinted: true }));
  expect(screen.getByText('Hinted')).toBeOnTheScreen();
  expect(screen.queryByText('Costly')).toBeNull();
});

test('typed notes stay in the form if the record cannot be read at Save', async () => {
  const { storage, sessionKey } = await openReview({});
  await pressButtons('Edit label and notes');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Draft');
  storage.rejectedKeys.add(sessionKey);
  await pressButtons('Save');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
});

test('a graph of one run draws its axis with finite coordinates', async () => {
  await renderApp('/progress', {
    storage: createStorage([createDrillRun('truecount', [true, false])]),
  });
  const graph = screen.getByLabelText('Accuracy over 1 session: 50%');
  fireEvent(graph, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const paths = screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
  expect(paths.join('')).not.toMatch(/NaN|Infinity/);
});
