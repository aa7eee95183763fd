import { getSessionKey } from '@/persistence/keys';
import { openStores } from '@/stores/stores';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { createSteppingClock } from '../standIns/steppingClock';
import { createTestServices } from '../standIns/testServices';
import {
  createHistory,
  listNumberedSessions,
  listStorageEntries,
} from '../support/historyBuilders';
import { listToastMessages, waitForWrites } from './storeHarness';

async function openHistory(sessionCount: number, clockStepMs = 0) {
  const sessions = createHistory(listNumberedSessions(sessionCount));
  const storage = createMemoryStorage(listStorageEntries(sessions));
  const stores = await openStores(
    createTestServices({ storage, clock: createSteppingClock(clockStepMs) }),
  );
  return {
    sessions,
    sessionIds: sessions.map(({ id }) => id),
    storage,
    stores,
    history: stores.history.getState(),
    listLoadedIds: () => stores.history.getState().summaries.map(({ id }) => id),
    pressUndo: () => stores.toasts.getState().toasts[0].action!.onPress(),
  };
}

describe('loading', () => {
  test('the first page reads only the ten newest records', async () => {
    const { history, storage, sessionIds } = await openHistory(100);
    const multiGet = jest.spyOn(storage, 'multiGet');
    await history.loadSummaries(10);
    expect(multiGet.mock.calls).toEqual([[sessionIds.slice(0, 10).map(getSessionKey)]]);
  });

  test('concurrent loads list every session once, newest first', async () => {
    const { history, sessionIds, listLoadedIds } = await openHistory(235, 5);
    await Promise.all([
      history.loadSummaries(30),
      history.loadSummaries(Infinity),
      history.loadSummaries(Infinity),
    ]);
    expect(listLoadedIds()).toEqual(sessionIds);
  });

  test('10,000 sessions are published in 20 updates', async () => {
    const { history, stores } = await openHistory(10_000);
    const publishedCounts: number[] = [];
    stores.history.subscribe(({ summaries }) => publishedCounts.push(summaries.length));
    await history.loadSummaries(Infinity);
    expect(publishedCounts).toEqual(Array.from({ length: 20 }, (_, index) => 500 * (index + 1)));
  });

  test('a timer can run during a long load and abort it', async () => {
    const { history, stores } = await openHistory(200, 20);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    await history.loadSummaries(Infinity, controller.signal);
    expect(stores.history.getState().status).not.toBe('complete');
  });

  test('a failure to list the keys can be retried', async () => {
    const { history, storage, stores } = await openHistory(3);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Simulated failure'));
    const statuses: string[] = [];
    stores.history.subscribe(({ status }) => statuses.push(status));
    await history.loadSummaries(10);
    await history.loadSummaries(10);
    expect(statuses).toEqual(['failed', 'complete']);
  });

  test('a saved session is not listed ahead of newer ones that are unread', async () => {
    const { history, sessions, sessionIds, listLoadedIds } = await openHistory(30);
    await history.loadSummaries(10);
    history.saveSession(sessions[25]);
    expect(listLoadedIds()).toEqual(sessionIds.slice(0, 10));
    await history.loadSummaries(Infinity);
    expect(listLoadedIds()).toEqual(sessionIds);
  });

  test('a session deleted while its page is being read stays deleted', async () => {
    const { history, sessionIds, listLoadedIds } = await openHistory(20);
    await history.loadSummaries(10);
    const loading = history.loadSummaries(Infinity);
    history.deleteSession(sessionIds[19]);
    await loading;
    expect(listLoadedIds()).toEqual(sessionIds.slice(0, 19));
  });
});

describe('editSession', () => {
  test('keeps both of two concurrent edits', async () => {
    const {
      history,
      sessionIds: [sessionId],
    } = await openHistory(1);
    void history.editSession(sessionId, (session) => ({ ...session, label: 'Label' }));
    await history.editSession(sessionId, (session) => ({ ...session, notes: 'Notes' }));
    expect((await history.loadSession(sessionId))?.session).toMatchObject({
      label: 'Label',
      notes: 'Notes',
    });
  });

  test('does not restore a deleted session', async () => {
    const { history, storage, sessionIds } = await openHistory(1);
    void history.deleteSessionWithUndo(sessionIds[0]);
    await history.editSession(sessionIds[0], (session) => session);
    await waitForWrites();
    expect(storage.entries.size).toBe(0);
  });
});

describe('deleteSessionWithUndo', () => {
  test('Undo restores every record deleted while the toast was visible', async () => {
    const { history, storage, sessionIds, pressUndo } = await openHistory(4);
    const expected = new Map(storage.entries);
    await Promise.all(sessionIds.slice(1).map(history.deleteSessionWithUndo));
    await waitForWrites();
    expect(storage.entries.size).toBe(1);
    pressUndo();
    await waitForWrites();
    expect(storage.entries).toEqual(expected);
  });

  test('Undo does not restore a session whose toast has gone', async () => {
    const { history, stores, sessionIds, listLoadedIds, pressUndo } = await openHistory(2);
    await history.deleteSessionWithUndo(sessionIds[0]);
    const { toasts, dismissToast } = stores.toasts.getState();
    dismissToast(toasts[0].key);
    await history.deleteSessionWithUndo(sessionIds[1]);
    pressUndo();
    expect(listLoadedIds()).toEqual([sessionIds[1]]);
  });

  test('deleting one session twice counts once', async () => {
    const { history, stores, sessionIds } = await openHistory(2);
    await Promise.all([sessionIds[0], sessionIds[0]].map(history.deleteSessionWithUndo));
    expect(listToastMessages(stores)).toEqual(['Session deleted']);
  });

  test('a record that has become unreadable stays in storage', async () => {
    const { history, storage, sessionIds } = await openHistory(1);
    await history.loadSummaries(10);
    storage.corruptValue(getSessionKey(sessionIds[0]));
    await history.deleteSessionWithUndo(sessionIds[0]);
    await waitForWrites();
    expect(storage.entries.size).toBe(1);
  });
});
