import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { serializeSession } from '@/persistence/sessionRepository';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { createEmptySession } from '../support/sessionBuilders';
import { listToastMessages, openTestStores, readAllLogs, waitForWrites } from './storeHarness';

const USER_PRESET = { ...SIX_DECK_PRESET, id: 'mine', name: 'Mine', builtIn: false };
const INVALID_PRESET = { ...USER_PRESET, id: 'invalid', decks: 9 };

test('one invalid preset costs only itself', async () => {
  const stores = await openTestStores(
    createMemoryStorage([['presets', JSON.stringify([INVALID_PRESET, USER_PRESET])]]),
  );
  expect(stores.presets.getState().presets.slice(2)).toEqual([USER_PRESET]);
  expect(listToastMessages(stores)).toEqual(['1 record could not be read']);
});

test('saving a preset keeps an invalid one in storage', async () => {
  const storage = createMemoryStorage([['presets', JSON.stringify([INVALID_PRESET])]]);
  (await openTestStores(storage)).presets.getState().savePresets([USER_PRESET]);
  await waitForWrites();
  expect(JSON.parse(storage.entries.get('presets')!)).toEqual([USER_PRESET, INVALID_PRESET]);
});

test('a preset saved beside a malformed list survives a restart without overwriting it', async () => {
  const storage = createMemoryStorage([['presets', '[{']]);
  (await openTestStores(storage)).presets.getState().savePresets([USER_PRESET]);
  await waitForWrites();
  expect((await openTestStores(storage)).presets.getState().presets).toContainEqual(USER_PRESET);
  expect(storage.entries.get('presets')).toBe('[{');
});

test('presets from before and during a transient read failure are all kept', async () => {
  const storage = createMemoryStorage([['presets', JSON.stringify([USER_PRESET])]]);
  storage.rejectedKeys.add('presets');
  (await openTestStores(storage)).presets.getState().savePresets([{ ...USER_PRESET, id: 'later' }]);
  await waitForWrites();
  storage.rejectedKeys.clear();
  const { presets } = (await openTestStores(storage)).presets.getState();
  expect(presets.slice(2).map(({ id }) => id)).toEqual(['mine', 'later']);
});

test('a preset saved after a failed read of a missing key survives a restart', async () => {
  const storage = createMemoryStorage();
  storage.rejectedKeys.add('presets');
  (await openTestStores(storage)).presets.getState().savePresets([USER_PRESET]);
  await waitForWrites();
  storage.rejectedKeys.clear();
  expect((await openTestStores(storage)).presets.getState().presets).toContainEqual(USER_PRESET);
});

test('an edit made while the last slot could not be read survives a restart', async () => {
  const text = JSON.stringify([USER_PRESET]);
  const storage = createMemoryStorage([
    ['presets', text],
    ['presets/2', text],
  ]);
  const editedPreset = { ...USER_PRESET, decks: 2 };
  storage.rejectedKeys.add('presets/2');
  (await openTestStores(storage)).presets.getState().savePresets([editedPreset]);
  await waitForWrites();
  storage.rejectedKeys.clear();
  expect((await openTestStores(storage)).presets.getState().presets).toContainEqual(editedPreset);
});

test('one invalid setting costs only itself', async () => {
  const stores = await openTestStores(
    createMemoryStorage([['settings', '{"haptics":false,"drillSpeed":"fast"}']]),
  );
  expect(stores.preferences.getState()).toMatchObject({ haptics: false, drillSpeed: 1 });
});

test('a session that cannot be read does not hide the others in its batch', async () => {
  const { session } = createEmptySession();
  const storage = createMemoryStorage([
    [`sessions/${session.id}`, serializeSession(session)],
    ['sessions/000000001-000000', '{"version":'],
    ['sessions/000000002-000000', serializeSession(session)],
  ]);
  storage.rejectedKeys.add('sessions/000000002-000000');
  const stores = await openTestStores(storage);
  expect(Object.keys(await readAllLogs(stores))).toEqual([session.id]);
  expect(listToastMessages(stores)).toEqual(['2 records could not be read']);
});
