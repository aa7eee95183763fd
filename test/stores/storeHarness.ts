import { parseCardCodes } from '@/engine/cards/card';
import { createCardStep } from '@/engine/session/step';
import { openStores, type Stores } from '@/stores/stores';

import type { MemoryStorage } from '../standIns/memoryStorage';
import { createTestServices } from '../standIns/testServices';

let epochMs = Date.UTC(2027, 0, 1);
const services = createTestServices({
  clock: { getEpochMs: () => (epochMs += 1000), getMonotonicMs: () => 0 },
});

export function openTestStores(storage: MemoryStorage) {
  return openStores({ ...services, storage });
}

/** The in-memory storage resolves in microtasks, so one macrotask drains the write queue. */
export function waitForWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function appendCards(stores: Stores, codes: string) {
  for (const card of parseCardCodes(codes))
    stores.activeSession.getState().appendSteps([createCardStep(card)]);
}

export function listToastMessages(stores: Stores) {
  return stores.toasts.getState().toasts.map((toast) => toast.message);
}

/** The steps of every session that a user can reach, by session id. */
export async function readAllLogs(stores: Stores) {
  await stores.history.getState().loadSummaries(Infinity);
  const { summaries, loadSession } = stores.history.getState();
  const finished = await Promise.all(summaries.map(({ id }) => loadSession(id)));
  const sessions = [stores.activeSession.getState().active, ...finished].filter(
    (loaded) => loaded !== null,
  );
  return Object.fromEntries(sessions.map(({ session }) => [session.id, session.steps]));
}
