import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { advanceTime, pressButtons, renderApp } from './renderApp';

const LEAD_IN_MS = 1500;
const TIMER_STEP_MS = 250;
const FAKE_TIMER_CLOCK = { getEpochMs: () => Date.now(), getMonotonicMs: () => Date.now() };

/** Each timer is set by the render that the previous one causes, so time advances in steps. */
async function playFor(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS)
    await advanceTime(TIMER_STEP_MS);
}

async function pressAndFinishLeadIn(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await playFor(LEAD_IN_MS);
}

/** Starts a short run at one second per card, and returns with its first card showing. */
async function startShortRun(overrides: Partial<Services> = {}) {
  const services = await renderApp('/drill/countdeck', { clock: FAKE_TIMER_CLOCK, ...overrides });
  fireEvent.press(screen.getByRole('radio', { name: 'Short' }));
  await pressAndFinishLeadIn('Start');
  const cardCount = Number(screen.getByText(/^Card 1 of/).props.children.split(' of ')[1]);
  return { ...services, cardCount };
}

function sendAppToBackground() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  const [, listener] = subscriptions.findLast(([eventName]) => eventName === 'change')!;
  act(() => listener('background'));
}

test('the tab lists seven drills', async () => {
  await renderApp('/drills');
  expect(screen.getAllByText('Not tried yet')).toHaveLength(7);
});

test('the speed starts from the setting', async () => {
  const storage = createMemoryStorage([['settings', JSON.stringify({ drillSpeed: 0.7 })]]);
  await renderApp('/drill/countdeck', { storage });
  expect(screen.getByText('0.7 s a card')).toBeOnTheScreen();
});

test('a run resumes at the card that was showing when the app left the foreground', async () => {
  await startShortRun();
  await playFor(2250);
  sendAppToBackground();
  await playFor(10_000);
  await pressAndFinishLeadIn('Resume');
  expect(screen.getByText(/^Card 3 of/)).toBeOnTheScreen();
});

test('a paused run hides its cards', async () => {
  await startShortRun();
  await pressButtons('Pause');
  expect(screen.queryByRole('img')).toBeNull();
});

test('paused time is not counted', async () => {
  const { cardCount } = await startShortRun();
  await playFor(250);
  sendAppToBackground();
  await advanceTime(60_000);
  await pressAndFinishLeadIn('Resume');
  await playFor(cardCount * 1000);
  await pressButtons('0', 'Submit');
  expect(screen.getByLabelText(`Time: ${cardCount}.0 s`)).toBeOnTheScreen();
});

test('the first card after a stop shows for one interval', async () => {
  // A random value of 0 puts the first stop after 8 cards.
  await renderApp('/drill/countdeck', { clock: FAKE_TIMER_CLOCK, random: () => 0 });
  fireEvent.press(screen.getByRole('switch', { name: /Stops along the way/ }));
  await pressAndFinishLeadIn('Start');
  await playFor(8000);
  await pressButtons('0', 'Submit');
  await pressAndFinishLeadIn('Continue');
  await playFor(1000);
  expect(screen.getByText(/^Card \d+ of/)).toHaveTextContent(/^Card 10 of/);
});

test('the wake lock is held only while the run is not paused', async () => {
  let lockCount = 0;
  function acquireLock() {
    lockCount += 1;
    return () => (lockCount -= 1);
  }
  await startShortRun({ wakeLock: { acquireLock } });
  const runningLockCount = lockCount;
  await pressButtons('Pause');
  expect([runningLockCount, lockCount]).toEqual([1, 0]);
});

test('an abandoned run is not saved', async () => {
  const { storage } = await startShortRun();
  await pressButtons('Pause', 'Quit drill');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('two presses of Submit save one session', async () => {
  const { storage, cardCount } = await startShortRun();
  await playFor(cardCount * 1000);
  await pressButtons('0');
  const submitButton = screen.getByRole('button', { name: 'Submit' });
  act(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });
  await advanceTime();
  expect(await storage.getAllKeys()).toHaveLength(1);
});

test('a miss in a quiz on one cell shows the chart play and its cost', async () => {
  await renderApp('/drill/chartquiz?cell=pairs:8:6');
  await pressButtons('Hit');
  expect(screen.getByText(/^8,8 v 6: Split\. Hit costs 0\.\d{4} of a bet\.$/)).toBeOnTheScreen();
});

test.each([
  ['pairs', 'Count from 0'],
  ['truecount', 'How many decks are left to deal?'],
  ['indexplays', 'True count'],
  ['recall', 'Remember 3 cards'],
  ['equityguess', 'Opponent'],
])('the %s drill starts from its setup', async (kind, expectedText) => {
  await renderApp(`/drill/${kind}`);
  await pressButtons('Start');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['indexplays', 'truecount'])(
  'the figures of the %s drill do not stretch their strip',
  async (kind) => {
    await renderApp(`/drill/${kind}`);
    await pressButtons('Start');
    expect(screen.getByLabelText(/^(True|Running) count: /)).not.toHaveStyle({ flexGrow: 1 });
  },
);

test('an unknown kind shows "Drill not found"', async () => {
  await renderApp('/drill/roulette');
  expect(screen.getByText('Drill not found')).toBeOnTheScreen();
});

test('the primer leads to the first drill', async () => {
  await renderApp('/primer');
  await pressButtons('Next', 'Next', 'Next', 'Try counting');
  expect(screen.getByText('Count a deck')).toBeOnTheScreen();
});
