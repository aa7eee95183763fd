import * as fc from 'fast-check';

import { RANKS } from '@/engine/cards/card';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { getLoggedHand, getPendingDecision, pickRecipient } from '@/engine/session/loggedHand';
import { createCardStep, FULL_SHUFFLE_STEP, HAND_START_STEP } from '@/engine/session/step';
import type { Stores } from '@/stores/stores';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { gradePendingDecision } from '../support/sessionBuilders';
import { openTestStores, readAllLogs, waitForWrites } from './storeHarness';

/** Takes the Logger's next natural step: start a hand, log its next card or choose an action. */
function advanceHand(stores: Stores, choice: number) {
  const { active, appendSteps } = stores.activeSession.getState();
  if (!active) return;
  const hand = getLoggedHand(active.session.steps);
  const actions = getPendingDecision(active)?.legalActions;
  const rank = RANKS[choice % RANKS.length];
  if (actions) appendSteps([gradePendingDecision(active, actions[choice % actions.length])]);
  else if (!hand || hand.isFinished) appendSteps([HAND_START_STEP]);
  else if (active.state.unseen[rank] > 0)
    appendSteps([createCardStep({ rank, suit: null }, pickRecipient(hand, null))]);
}

const USER_ACTIONS: Record<string, (stores: Stores, choice: number) => void> = {
  advanceHand,
  startSession: (stores) =>
    stores.activeSession
      .getState()
      .startSession({ type: 'count', presetSnapshot: SIX_DECK_PRESET }),
  endSession: (stores) => stores.activeSession.getState().endSession(),
  undoStep: (stores) => stores.activeSession.getState().undoStep(),
  shuffleShoe: (stores) => stores.activeSession.getState().appendSteps([FULL_SHUFFLE_STEP]),
  changeSetting: (stores, choice) =>
    stores.preferences.getState().updateSettings({ haptics: choice % 2 === 0 }),
  deleteSession(stores, choice) {
    const { summaries, deleteSession } = stores.history.getState();
    if (summaries.length > 0) deleteSession(summaries[choice % summaries.length].id);
  },
};

const eventArbitrary = fc.record({
  name: fc.oneof(
    fc.constant('advanceHand'),
    fc.constantFrom(
      ...Object.keys(USER_ACTIONS),
      'toggleWriteFailures',
      'corruptRecord',
      'restartApp',
    ),
  ),
  choice: fc.nat(1000),
});

async function runEvents(events: { name: string; choice: number }[]) {
  const storage = createMemoryStorage();
  const corruptEntries = new Map<string, string>();
  let stores = await openTestStores(storage);
  let savedLogs = await readAllLogs(stores);
  let areWritesFailing = false;
  let hasWritten = false;
  storage.shouldFailWrite = () => areWritesFailing;
  storage.onWrite = () => (hasWritten = true);

  for (const { name, choice } of [
    { name: 'startSession', choice: 0 },
    ...events,
    { name: 'restartApp', choice: 0 },
  ]) {
    if (name === 'toggleWriteFailures') {
      areWritesFailing = !areWritesFailing;
    } else if (name in USER_ACTIONS) {
      hasWritten = false;
      USER_ACTIONS[name](stores, choice);
      await waitForWrites();
      // One successful write also retries every failed one, so everything in memory is saved.
      if (hasWritten) savedLogs = await readAllLogs(stores);
    } else {
      const key = [...storage.entries.keys()][choice % storage.entries.size];
      if (name === 'corruptRecord' && key) {
        storage.corruptValue(key);
        corruptEntries.set(key, storage.entries.get(key)!);
        delete savedLogs[key.replace('sessions/', '')];
      }
      stores = await openTestStores(storage);
      expect(await readAllLogs(stores)).toEqual(savedLogs);
    }
  }
  expect(Object.fromEntries(storage.entries)).toMatchObject(Object.fromEntries(corruptEntries));
}

test('random actions, write failures, corruption and restarts lose nothing that was saved', async () => {
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 40, maxLength: 90 });
  await fc.assert(fc.asyncProperty(eventsArbitrary, runEvents), { seed: 7, numRuns: 60 });
});
