import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { SESSION_LIMITS } from '@/engine/session/session';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { logDecision, createEmptySession, logCards, logHand } from '../support/sessionBuilders';
import {
  appendCards,
  listToastMessages,
  openTestStores,
  readAllLogs,
  waitForWrites,
} from './storeHarness';

const SESSION_OPTIONS = { type: 'count', presetSnapshot: SIX_DECK_PRESET } as const;

async function startStoredSession() {
  const storage = createMemoryStorage();
  const stores = await openTestStores(storage);
  stores.activeSession.getState().startSession(SESSION_OPTIONS);
  await waitForWrites();
  return { storage, stores };
}

test('a kill after any write loses at most the action in flight', async () => {
  const storage = createMemoryStorage();
  const stores = await openTestStores(storage);
  const { startSession, appendSteps, undoStep, endSession } = stores.activeSession.getState();
  const { steps } = logCards(
    logDecision(logHand(createEmptySession(), '886'), 'split'),
    '3',
  ).session;
  const actions = [
    () => startSession(SESSION_OPTIONS),
    ...[...steps, FULL_SHUFFLE_STEP].map((step) => () => appendSteps([step])),
    undoStep,
    () => startSession(SESSION_OPTIONS),
    () => appendCards(stores, 'K'),
    endSession,
  ];

  for (const performAction of actions) {
    const snapshots: Map<string, string>[] = [];
    storage.onWrite = () => snapshots.push(new Map(storage.entries));
    const logsBefore = await readAllLogs(stores);
    performAction();
    await waitForWrites();
    const logsAfter = await readAllLogs(stores);

    const restoredLogs = [];
    for (const snapshot of snapshots) {
      restoredLogs.push(await readAllLogs(await openTestStores(createMemoryStorage(snapshot))));
    }
    for (const logs of restoredLogs) expect([logsBefore, logsAfter]).toContainEqual(logs);
    expect(restoredLogs.at(-1)).toEqual(logsAfter);
  }
});

test('each logged card writes only the record of its session', async () => {
  const { storage, stores } = await startStoredSession();
  const writtenKeys: string[] = [];
  storage.onWrite = (key) => writtenKeys.push(key);
  appendCards(stores, '23');
  await waitForWrites();
  const sessionKey = `sessions/${stores.activeSession.getState().active?.session.id}`;
  expect(writtenKeys).toEqual([sessionKey, sessionKey]);
});

test('undo takes back a shuffle', async () => {
  const { stores } = await startStoredSession();
  appendCards(stores, '23');
  stores.activeSession.getState().appendSteps([FULL_SHUFFLE_STEP]);
  stores.activeSession.getState().undoStep();
  expect(stores.activeSession.getState().active?.state.runningCount).toBe(2);
});

async function logCardsWhileWritesFail() {
  const { storage, stores } = await startStoredSession();
  storage.shouldFailWrite = () => true;
  appendCards(stores, '23');
  await waitForWrites();
  return { storage, stores };
}

test('a failed write shows a toast', async () => {
  const { stores } = await logCardsWhileWritesFail();
  expect(listToastMessages(stores)).toEqual([
    expect.stringContaining('The last action was not saved'),
  ]);
});

test('a failed write leaves the session usable', async () => {
  const { stores } = await logCardsWhileWritesFail();
  expect(stores.activeSession.getState().active?.state.runningCount).toBe(2);
});

test('a later write of another key retries a failed write', async () => {
  const { storage, stores } = await logCardsWhileWritesFail();
  storage.shouldFailWrite = () => false;
  stores.preferences.getState().updateSettings({ haptics: false });
  await waitForWrites();
  const restarted = await openTestStores(storage);
  expect(restarted.activeSession.getState().active?.state.runningCount).toBe(2);
});

test('a session at its size limit refuses another step', async () => {
  const { stores } = await startStoredSession();
  const { appendSteps } = stores.activeSession.getState();
  expect(appendSteps(Array(SESSION_LIMITS.stepCount).fill(FULL_SHUFFLE_STEP))).toBe(true);
  expect(appendSteps([FULL_SHUFFLE_STEP])).toBe(false);
});
