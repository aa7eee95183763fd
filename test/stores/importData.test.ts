import * as fc from 'fast-check';

import { getSessionKey } from '@/persistence/keys';
import { INITIAL_SETTINGS } from '@/persistence/settingsDocument';

import {
  ACTIVE_SESSION,
  BLACKJACK_SESSION,
  createSampleSession,
  parseEntries,
  SAMPLE_ENTRIES,
  SAMPLE_PRESET,
} from '../support/backupSamples';
import { listStorageEntries } from '../support/historyBuilders';
import { listToastMessages, readAllLogs, waitForWrites } from './storeHarness';
import { createBackupText, openDevice } from './transferHarness';

const BLACKJACK_KEY = getSessionKey(BLACKJACK_SESSION.id);
let backupText: string;

beforeAll(async () => {
  backupText = await createBackupText();
});

test('a preview writes nothing', async () => {
  const { storage, previewText } = await openDevice();
  expect(await previewText(backupText)).toMatchObject({ name: 'preview' });
  expect(storage.entries.size).toBe(0);
});

test('a second import adds nothing', async () => {
  const { importText, previewText } = await openDevice();
  await importText(backupText);
  expect(await previewText(backupText)).toMatchObject({
    plan: { sessions: [], presets: [], ranges: [], duplicateCount: 6, conflictNames: [] },
  });
});

test('a loaded history lists the imported finished sessions', async () => {
  const { stores, importText } = await openDevice();
  await stores.history.getState().loadSummaries(Infinity);
  await importText(backupText);
  const titles = stores.history.getState().summaries.map(({ title }) => title);
  expect(titles).toEqual(['Count a deck', 'Equity study', 'Café evening']);
});

test.each<[string, string]>([
  ...listStorageEntries([{ ...BLACKJACK_SESSION, notes: 'Edited here' }]),
  ['presets', JSON.stringify([{ ...SAMPLE_PRESET, decks: 4 }])],
  ['ranges', '[{"id":"premium","name":"Premium","hands":["AA"]}]'],
])('a differing record under %s is kept and named', async (key, text) => {
  const { storage, importText } = await openDevice([[key, text]]);
  expect(await importText(backupText)).toMatchObject({
    plan: { conflictNames: [expect.stringMatching(/^(Café evening \(.+\)|Two decks|Premium)$/)] },
  });
  expect(storage.entries.get(key)).toBe(text);
});

test.each([BLACKJACK_KEY, 'presets', 'ranges', 'settings', 'activeSessionId'])(
  'an unreadable value under %s is not overwritten',
  async (key) => {
    const { storage, importText } = await openDevice([[key, '{']]);
    expect(await importText(backupText)).toMatchObject({ outcome: { isComplete: true } });
    expect(storage.entries.get(key)).toBe('{');
  },
);

test('a session that is unreadable on the device is restored once', async () => {
  const { stores, importText } = await openDevice([[BLACKJACK_KEY, '{']]);
  await importText(backupText);
  await importText(backupText);
  expect(Object.keys(await readAllLogs(stores))).toHaveLength(4);
});

test.each([2, 'invalid'])('a stored drillSpeed of %s is kept', async (drillSpeed) => {
  const { storage, importText } = await openDevice([['settings', JSON.stringify({ drillSpeed })]]);
  await importText(backupText);
  expect(parseEntries(storage.entries).settings).toMatchObject({ drillSpeed, haptics: false });
});

test('an equal preset under another id becomes the default', async () => {
  const presetsText = JSON.stringify([{ ...SAMPLE_PRESET, id: 'local' }]);
  const { stores, importText } = await openDevice([['presets', presetsText]]);
  await importText(backupText);
  expect(stores.preferences.getState().defaultPresetId).toBe('local');
});

test("the file's active session goes to History if the device has one", async () => {
  const local = { ...createSampleSession(9), endedAt: null };
  const { stores, importText } = await openDevice([
    ...listStorageEntries([local]),
    ['activeSessionId', JSON.stringify(local.id)],
  ]);
  await importText(backupText);
  expect(stores.activeSession.getState().active?.session.id).toBe(local.id);
  expect(stores.history.getState().summaries[0].id).toBe(ACTIVE_SESSION.id);
});

test('an imported session that was then ended is a duplicate', async () => {
  const { stores, importText } = await openDevice();
  await importText(backupText);
  stores.activeSession.getState().endSession();
  expect(await importText(backupText)).toMatchObject({ plan: { conflictNames: [] } });
});

test('a session imported after its deletion failed is in the next backup', async () => {
  const { storage, stores, exportText, importText } = await openDevice(
    listStorageEntries([BLACKJACK_SESSION]),
  );
  const text = await exportText();
  storage.shouldFailWrite = () => true;
  stores.history.getState().deleteSession(BLACKJACK_SESSION.id);
  await waitForWrites();
  storage.shouldFailWrite = () => false;
  await importText(text);
  expect(JSON.parse(await exportText()).sessions).toEqual(JSON.parse(text).sessions);
});

test('unreadable entries are counted and the rest are imported', async () => {
  const backup = JSON.parse(backupText);
  backup.sessions[0].log = 'A A A A A A A A A';
  backup.sessions.push(null);
  backup.presets.push({ ...SAMPLE_PRESET, id: 'nine', decks: 9 });
  backup.ranges.push({ id: 'empty', name: 'Empty', hands: [] });
  backup.settings.drillSpeed = 99;
  const { importText } = await openDevice();
  expect(await importText(JSON.stringify(backup))).toMatchObject({
    plan: { unreadableCount: 5 },
    outcome: { added: { sessions: 3, presets: 1, ranges: 1, settings: 3 } },
  });
});

test('a dismissed import reports the sessions that it stored', async () => {
  const sessions = Array.from({ length: 25 }, (_, index) => createSampleSession(index));
  const { storage, stores, transfer, importText } = await openDevice();
  storage.onWrite = () => transfer.getState().dismissTransfer();
  await importText(await createBackupText(listStorageEntries(sessions)));
  expect(storage.entries.size).toBe(4);
  expect(listToastMessages(stores)).toEqual(['Import stopped after 4 of 25 sessions']);
});

describe('a store that fills up during an import', () => {
  async function importUntilFull(writeLimit: number) {
    const device = await openDevice();
    let writeCount = 0;
    device.storage.shouldFailWrite = () => writeCount++ >= writeLimit;
    const step = await device.importText(backupText);
    device.storage.shouldFailWrite = () => false;
    return { ...device, step };
  }

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'reports what is stored after %i writes',
    async (writeLimit) => {
      const { storage, stores, step } = await importUntilFull(writeLimit);
      // A successful write triggers the retry of every failed one.
      stores.preferences.getState().updateSettings({});
      await waitForWrites();
      const {
        presets = [],
        ranges = [],
        settings,
        activeSessionId,
        ...sessions
      } = parseEntries(storage.entries);
      const added = {
        sessions: Object.keys(sessions).length,
        presets: presets.length,
        ranges: ranges.length,
        settings: Object.entries(INITIAL_SETTINGS).filter(
          ([name, value]) => settings[name] !== value,
        ).length,
      };
      expect(step).toMatchObject({ outcome: { isComplete: false, added } });
    },
  );

  test('is completed by importing again after any pattern of failures', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 20 }), async (failures) => {
        const { storage, importText } = await openDevice();
        const pendingFailures = [...failures];
        storage.shouldFailWrite = () => pendingFailures.shift() ?? false;
        for (let attempt = 0; attempt <= failures.length; attempt++) await importText(backupText);
        expect(parseEntries(storage.entries)).toEqual(parseEntries(SAMPLE_ENTRIES));
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
