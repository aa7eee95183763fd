import { createMemoryStorage } from '../standIns/memoryStorage';
import { listToastMessages, openTestStores } from './storeHarness';

const PREMIUM_RANGE = { id: 'first', name: 'Premium', hands: ['AA', 'KK'] };
const SUITED_RANGE = { id: 'second', name: 'Suited', hands: ['AKs'] };
const INVALID_RANGE = { id: 'third', name: 'Invalid', hands: ['AAs'] };

async function openRangeStore(storedRanges: object[]) {
  const storage = createMemoryStorage([['ranges', JSON.stringify(storedRanges)]]);
  const stores = await openTestStores(storage);
  const readStoredRanges = () => JSON.parse(storage.entries.get('ranges')!);
  return { ...stores.ranges.getState(), storage, stores, readStoredRanges };
}

test('start-up does not read the ranges', async () => {
  const storage = createMemoryStorage();
  const multiGet = jest.spyOn(storage, 'multiGet');
  await openTestStores(storage);
  expect(multiGet.mock.calls.flat(2)).not.toContain('ranges');
});

test('saving before loading keeps the stored ranges', async () => {
  const { saveRanges, readStoredRanges } = await openRangeStore([PREMIUM_RANGE]);
  await saveRanges([SUITED_RANGE]);
  expect(readStoredRanges()).toEqual([PREMIUM_RANGE, SUITED_RANGE]);
});

test('concurrent saves are both stored', async () => {
  const { saveRanges, readStoredRanges } = await openRangeStore([]);
  await Promise.all([saveRanges([PREMIUM_RANGE]), saveRanges([SUITED_RANGE])]);
  expect(readStoredRanges()).toEqual([PREMIUM_RANGE, SUITED_RANGE]);
});

test('a range with a known id is replaced', async () => {
  const { saveRanges, readStoredRanges } = await openRangeStore([PREMIUM_RANGE]);
  const edited = { ...PREMIUM_RANGE, hands: ['AA'] };
  await saveRanges([edited]);
  expect(readStoredRanges()).toEqual([edited]);
});

test('an invalid range is skipped', async () => {
  const { loadRanges } = await openRangeStore([INVALID_RANGE, PREMIUM_RANGE]);
  expect(await loadRanges()).toEqual([PREMIUM_RANGE]);
});

test('an invalid range is reported', async () => {
  const { loadRanges, stores } = await openRangeStore([INVALID_RANGE, PREMIUM_RANGE]);
  await loadRanges();
  expect(listToastMessages(stores)).toEqual(['1 record could not be read']);
});

test('deleting a range keeps an invalid one in storage', async () => {
  const { deleteRange, readStoredRanges } = await openRangeStore([INVALID_RANGE, PREMIUM_RANGE]);
  await deleteRange(PREMIUM_RANGE.id);
  expect(readStoredRanges()).toEqual([INVALID_RANGE]);
});

test('a range stays usable after a failed write', async () => {
  const { saveRanges, loadRanges, storage } = await openRangeStore([]);
  storage.shouldFailWrite = () => true;
  expect(await saveRanges([PREMIUM_RANGE])).toBe(false);
  expect(await loadRanges()).toEqual([PREMIUM_RANGE]);
});
