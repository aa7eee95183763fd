import { SIX_DECK_PRESET } from '@/engine/presets/preset';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { openTestStores, waitForWrites } from './storeHarness';

const USER_PRESET = { ...SIX_DECK_PRESET, id: 'mine', decks: 2, builtIn: false };

function createStorageWithPreset() {
  return createMemoryStorage([
    ['presets', JSON.stringify([USER_PRESET])],
    ['settings', '{"defaultPresetId":"mine"}'],
  ]);
}

test('deleting the default preset falls back to the first built-in', async () => {
  const stores = await openTestStores(createStorageWithPreset());
  stores.presets.getState().deletePreset('mine');
  expect(stores.preferences.getState().defaultPresetId).toBe(SIX_DECK_PRESET.id);
});

test('a session keeps its rules after its preset is deleted', async () => {
  const storage = createStorageWithPreset();
  const stores = await openTestStores(storage);
  stores.activeSession.getState().startSession({ type: 'count', presetSnapshot: USER_PRESET });
  stores.presets.getState().deletePreset('mine');
  await waitForWrites();
  const { active } = (await openTestStores(storage)).activeSession.getState();
  expect(active?.session.presetSnapshot).toEqual(USER_PRESET);
});
