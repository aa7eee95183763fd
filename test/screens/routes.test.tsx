import { screen } from 'expo-router/testing-library';

import { DRILL_NAMES } from '@/engine/drills/drillResult';
import { createSeededRandom } from '@/engine/random/random';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { BLACKJACK_SESSION, SAMPLE_ENTRIES } from '../support/backupSamples';
import { listRoutePaths } from '../support/routePaths';
import { buildStorageEntries, createGame } from '../support/tableBuilders';
import { advanceTime, pressButtons, renderApp } from './renderApp';

const ROUTE_PATHS = listRoutePaths({ sessionId: BLACKJACK_SESSION.id, kind: 'countdeck' });
const LOAD_TIME_MS = 500;

let consoleError: jest.SpyInstance;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => consoleError.mockRestore());

async function renderRoute(path: string, entries: [string, string][] = []) {
  await renderApp(path, { storage: createMemoryStorage(entries) });
  await advanceTime(LOAD_TIME_MS);
}

function expectScreen(title?: string) {
  expect(screen.getAllByRole('heading', { name: title })).not.toHaveLength(0);
  expect(screen.queryByText(/Something went wrong/)).toBeNull();
  expect(consoleError).not.toHaveBeenCalled();
}

test.each(ROUTE_PATHS)('%s renders on a fresh install', async (path) => {
  await renderRoute(path);
  expectScreen();
});

test.each(ROUTE_PATHS)('%s renders with saved data', async (path) => {
  const tableEntries = Object.entries(buildStorageEntries(createGame()));
  await renderRoute(path, path === '/table' ? tableEntries : SAMPLE_ENTRIES);
  expectScreen();
  expect(screen.queryByText(/not found|No session in progress/)).toBeNull();
});

test.each(Object.entries(DRILL_NAMES))('/drill/%s renders its setup', async (kind, name) => {
  await renderRoute(`/drill/${kind}`);
  expectScreen(name);
});

test('an unknown address renders the not-found screen', async () => {
  await renderRoute('/no-such-page');
  expectScreen('Page not found');
});

test('the error boundary offers a retry that restarts the app', async () => {
  consoleError.mockImplementation(() => undefined);
  const random = jest.fn<number, []>(() => {
    throw new Error('random failed');
  });
  await renderApp('/drill/chartquiz?cell=hard:11:6', { random });
  await advanceTime(LOAD_TIME_MS);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  consoleError.mockClear();
  random.mockImplementation(createSeededRandom(1));
  await pressButtons('Try again');
  await advanceTime(LOAD_TIME_MS);
  expectScreen();
});
