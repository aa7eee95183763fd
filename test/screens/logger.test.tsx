import { fireEvent, screen } from 'expo-router/testing-library';

import type { Services } from '@/services/services';

import { createFixedBlackjackEvaluator } from '../standIns/fixedBlackjackEvaluator';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { pressButtons, renderApp } from './renderApp';

async function startSingleDeckSession(overrides?: Partial<Services>) {
  await renderApp('/setup', overrides);
  fireEvent.press(screen.getByRole('radio', { name: /Single deck H17/ }));
  await pressButtons('Start session');
}

test('a key press updates the running count', async () => {
  await startSingleDeckSession();
  await pressButtons('2', '5', 'K');
  expect(screen.getByLabelText('Running count: +1')).toBeOnTheScreen();
});

test('an exhausted key is disabled and still shows the toast', async () => {
  await startSingleDeckSession();
  await pressButtons('A', 'A', 'A', 'A', 'A');
  expect(screen.getByRole('button', { name: 'A' })).toBeDisabled();
  expect(screen.getByText('All of this rank are used')).toBeOnTheScreen();
});

test('only legal actions are enabled', async () => {
  await startSingleDeckSession();
  await pressButtons('New hand', 'A', '3', '4', 'Hit', '4');
  const enabledActions = ['Hit', 'Stand', 'Double', 'Split', 'Surrender'].filter((name) =>
    screen.queryByRole('button', { name, disabled: false }),
  );
  expect(enabledActions).toEqual(['Hit', 'Stand']);
});

test('a timed-out evaluation shows chart advice labelled "estimated"', async () => {
  await startSingleDeckSession({
    blackjackEvaluator: createFixedBlackjackEvaluator({
      kind: 'estimated',
      reason: 'timeout',
      chartAction: 'double',
      bustChance: 0,
    }),
  });
  await pressButtons('New hand', '6', '5', '6', 'Stand', 'Check');
  expect(screen.getByText('estimated')).toBeOnTheScreen();
  expect(screen.getByText('Chart action: Double')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with haptics %s, a key press plays %i taps', async (haptics, expectedTapCount) => {
  const playTap = jest.fn();
  const storage = createMemoryStorage([['settings', JSON.stringify({ haptics })]]);
  await startSingleDeckSession({ storage, haptics: { playTap } });
  playTap.mockClear();
  await pressButtons('5');
  expect(playTap).toHaveBeenCalledTimes(expectedTapCount);
});

test('"Test me" grades the entered count', async () => {
  await renderApp('/setup');
  await pressButtons('Start session');
  fireEvent.press(screen.getByRole('switch', { name: 'Test me' }));
  await pressButtons(...'K'.repeat(18), 'Enter count', '0', 'Submit');
  expect(screen.getByText('You said 0, but the running count was −18.')).toBeOnTheScreen();
});
