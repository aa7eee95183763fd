import { createLifecycleStore } from '@/stores/lifecycleStore';

import { createMemoryFileService } from '../standIns/memoryFileService';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createTestServices } from '../standIns/testServices';
import { SAMPLE_ENTRIES } from '../support/backupSamples';
import { appendCards, listToastMessages, waitForWrites } from './storeHarness';

async function startApp(extraEntries: [string, string][] = []) {
  const storage = createMemoryStorage([...SAMPLE_ENTRIES, ...extraEntries]);
  const files = createMemoryFileService();
  const requestLock = jest.fn();
  const lifecycle = createLifecycleStore(
    createTestServices({ storage, files, tabLock: { requestLock } }),
  );
  lifecycle.getState().startLifecycle();

  async function changeLock(...states: boolean[]) {
    const [onChange] = requestLock.mock.calls[0];
    for (const isHeld of states) onChange(isHeld);
    await waitForWrites();
  }

  function getStores() {
    const { phase } = lifecycle.getState();
    if (phase.name !== 'ready') throw new Error(`phase must be "ready", received "${phase.name}"`);
    return phase.stores;
  }

  await changeLock(true);
  const { resetAllData } = lifecycle.getState();
  return { storage, files, lifecycle, changeLock, getStores, resetAllData };
}

test('a reset removes every key of the app and no other', async () => {
  const { storage, resetAllData } = await startApp([
    ['sessions/corrupt', '{'],
    ['presets/2', '{'],
    ['settings-of-another-page', '1'],
  ]);
  await resetAllData();
  expect([...storage.entries.keys()]).toEqual(['settings-of-another-page']);
});

test('a reset removes the cached copies of exported files', async () => {
  const { files, resetAllData } = await startApp();
  await files.shareJsonFile('backup.json', ['{}']);
  await resetAllData();
  expect(files.sharedFiles).toEqual([]);
});

test('a reset opens stores with no active session', async () => {
  const { getStores, resetAllData } = await startApp();
  await resetAllData();
  expect(getStores().activeSession.getState().active).toBeNull();
});

test('a reset waits for slow writes that are queued', async () => {
  const { storage, getStores, resetAllData } = await startApp();
  const { setItem } = storage;
  storage.setItem = (key, value) => waitForWrites().then(() => setItem(key, value));
  const { data } = getStores();
  const writes = [data.settings.saveChanges({}), data.presets.saveItems([])];
  await Promise.all([...writes, resetAllData()]);
  expect(storage.entries.size).toBe(0);
});

test('the previous stores cannot write after a reset', async () => {
  const { storage, getStores, resetAllData } = await startApp();
  const previousStores = getStores();
  await resetAllData();
  appendCards(previousStores, '5');
  await waitForWrites();
  expect(storage.entries.size).toBe(0);
});

test('an incomplete reset is reported', async () => {
  const { storage, getStores, resetAllData } = await startApp();
  storage.shouldFailWrite = (key) => key === 'presets';
  await resetAllData();
  expect(listToastMessages(getStores())).toEqual(['Some data could not be removed. Try again.']);
});

test('a tab that lost the lock cannot write', async () => {
  const { storage, getStores, changeLock } = await startApp();
  const previousStores = getStores();
  await changeLock(false);
  appendCards(previousStores, '5');
  await waitForWrites();
  expect([...storage.entries]).toEqual(SAMPLE_ENTRIES);
});

test('a tab that regains the lock reads storage again', async () => {
  const { storage, getStores, changeLock } = await startApp();
  await changeLock(false);
  storage.entries.set('settings', '{"drillSpeed":2}');
  await changeLock(true);
  expect(getStores().preferences.getState().drillSpeed).toBe(2);
});

test('a tab that loses the lock while opening its stores keeps waiting', async () => {
  const { lifecycle, changeLock } = await startApp();
  await changeLock(false, true, false);
  expect(lifecycle.getState().phase.name).toBe('waitingForTab');
});
