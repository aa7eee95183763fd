// The files in test/fixtures/format-1 stand for data that users already have. Never regenerate them.
import { readFileSync } from 'node:fs';

import { replayTable } from '@/engine/table/replayTable';

import { openDevice } from '../stores/transferHarness';
import { answerRequest } from '../support/tableBuilders';

/** [title, cardCount, handCount, gradedCount, correctCount, errorEv], newest first. */
const EXPECTED_ROWS = [
  ['Practice table', 32, 9, 9, 5, 0.149],
  ['Guess the equity', 0, 0, 10, 4, 0],
  ['Card recall', 0, 0, 3, 1, 0],
  ['Index plays', 0, 0, 20, 15, 0],
  ['True count', 0, 0, 20, 14, 0],
  ['Chart quiz', 0, 0, 20, 13, 0.6896],
  ['Pairs count', 40, 0, 3, 2, 0],
  ['Count a deck', 39, 0, 4, 3, 0],
  ['Equity study', 0, 1, 0, 0, 0],
  ['Hold’em practice', 2, 1, 0, 0, 0],
  ['Café ♠ 🃏', 19, 5, 4, 2, 0.83],
];
const SESSION_FILE_NAMES = ['session-table', 'session-equity', 'session-drill'];

function readFixture(name: string) {
  return readFileSync(`test/fixtures/format-1/${name}.json`, 'utf8');
}

function openStoredKeys() {
  return openDevice(Object.entries<string>(JSON.parse(readFixture('storage'))));
}

async function importFixture(name: string) {
  const device = await openDevice();
  await device.importText(readFixture(name));
  return openDevice(device.storage.entries);
}

describe.each([
  ['stored keys', openStoredKeys],
  ['an imported backup', () => importFixture('backup')],
])('format 1 as %s', (_, openFixture) => {
  async function loadStores() {
    const { stores } = await openFixture();
    await stores.history.getState().loadSummaries(Infinity);
    await stores.ranges.getState().loadRanges();
    return stores;
  }

  test('has no unreadable record', async () => {
    expect((await loadStores()).toasts.getState().toasts).toEqual([]);
  });

  test('gives every finished session its figures', async () => {
    const { summaries } = (await loadStores()).history.getState();
    const rows = summaries.map(
      ({ title, cardCount, handCount, gradedCount, accuracy, errorEv }) => [
        title,
        cardCount,
        handCount,
        gradedCount,
        Math.round((accuracy ?? 0) * gradedCount),
        Number(errorEv.toFixed(4)),
      ],
    );
    expect(rows).toEqual(EXPECTED_ROWS);
  });

  test('keeps the notes', async () => {
    const { summaries, loadSession } = (await loadStores()).history.getState();
    expect((await loadSession(summaries.at(-1)!.id))?.session.notes).toBe('Double "11"\nnext time');
  });

  test('keeps the settings', async () => {
    expect((await loadStores()).preferences.getState()).toMatchObject({
      defaultPresetId: '0myc00000-preset',
      haptics: false,
      drillSpeed: 0.7,
      showTrueCount: true,
    });
  });

  test('keeps the presets', async () => {
    const { presets } = (await loadStores()).presets.getState();
    expect(presets.filter(({ builtIn }) => !builtIn)).toMatchObject(
      JSON.parse(readFixture('backup')).presets,
    );
  });

  test('keeps the ranges', async () => {
    expect((await loadStores()).ranges.getState().ranges).toMatchObject([
      { name: 'Premium', hands: ['AA', 'KK', 'AKs'] },
    ]);
  });

  test('deals the same next card at the table in mid-round', async () => {
    const loaded = (await loadStores()).activeSession.getState().active!;
    const { presetSnapshot, table: config, steps } = loaded.session;
    const game = answerRequest({ loaded, table: replayTable(presetSnapshot, config!, steps) }, [
      'hit',
    ]);
    expect(game.loaded.state.cardsSeen.at(-1)).toEqual({ rank: '7', suit: 'h' });
  });
});

test.each(SESSION_FILE_NAMES)(
  'the format 1 file %s imports as the stored session',
  async (name) => {
    const { id } = JSON.parse(readFixture(name));
    const [expected] = await (await openStoredKeys()).stores.data.sessions.readSessions([id]);
    const [actual] = await (await importFixture(name)).stores.data.sessions.readSessions([id]);
    expect(actual).toMatchObject({ session: { id } });
    expect(actual).toEqual(expected);
  },
);
