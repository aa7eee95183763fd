import { createBackupWriter } from '@/persistence/backup/backupFile';
import { serializeSessionEntry } from '@/persistence/backup/sessionEntry';

import {
  ACTIVE_SESSION,
  BLACKJACK_SESSION,
  DRILL_SESSION,
  HOLDEM_SESSION,
  parseEntries,
  SAMPLE_ENTRIES,
  SAMPLE_PRESET,
  SAMPLE_RANGE,
  SAMPLE_SETTINGS,
} from '../support/backupSamples';
import { appendCards, waitForWrites } from './storeHarness';
import { createBackupText, openDevice } from './transferHarness';

test('a backup restores every record on an empty device', async () => {
  const { storage, importText } = await openDevice();
  await importText(await createBackupText());
  expect(parseEntries(storage.entries)).toEqual(parseEntries(SAMPLE_ENTRIES));
});

test('an export counts unreadable records of every kind', async () => {
  const { transfer, exportText } = await openDevice([
    ['sessions/000000000-000000', '{'],
    ['presets', '[1]'],
    ['ranges', '[1]'],
    ['settings', '{"haptics":1}'],
  ]);
  await exportText();
  expect(transfer.getState().step).toMatchObject({ backup: { unreadableCount: 4 } });
});

test('an export includes a card whose write failed', async () => {
  const { storage, stores, exportText } = await openDevice(SAMPLE_ENTRIES);
  storage.shouldFailWrite = () => true;
  appendCards(stores, 'Q');
  await waitForWrites();
  expect(JSON.parse(await exportText()).sessions[0].log).toMatch(/ Q$/);
});

test('two concurrent exports share one file', async () => {
  const { files, transfer } = await openDevice(SAMPLE_ENTRIES);
  await Promise.all([transfer.getState().exportAllData(), transfer.getState().exportAllData()]);
  expect(files.sharedFiles).toHaveLength(1);
});

test('a dismissed export shares no file', async () => {
  const { files, transfer } = await openDevice(SAMPLE_ENTRIES);
  const exported = transfer.getState().exportAllData();
  transfer.getState().dismissTransfer();
  await exported;
  expect(files.sharedFiles).toEqual([]);
});

test('a failed share is reported', async () => {
  const { files, transfer } = await openDevice(SAMPLE_ENTRIES);
  files.shareJsonFile = () => Promise.reject(new Error('Simulated share failure'));
  await transfer.getState().exportAllData();
  expect(transfer.getState().step).toEqual({ name: 'exportFailed' });
});

describe('a history over the file size limit', () => {
  const maxFileBytes = 1800;

  function createFiles() {
    const documents = {
      settings: SAMPLE_SETTINGS,
      presets: [SAMPLE_PRESET],
      ranges: [SAMPLE_RANGE],
      activeSessionId: ACTIVE_SESSION.id,
    };
    const writer = createBackupWriter(documents, 0, maxFileBytes);
    [ACTIVE_SESSION, DRILL_SESSION, HOLDEM_SESSION, BLACKJACK_SESSION]
      .map(serializeSessionEntry)
      .forEach(writer.addSessionEntry);
    return writer.getFiles();
  }

  test('is split into files within the limit', () => {
    const sizes = createFiles().map(({ chunks }) => Buffer.byteLength(chunks.join('')));
    expect(sizes).toHaveLength(2);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(maxFileBytes);
  });

  test('is measured in UTF-8 bytes', () => {
    const [, { chunks, sizeBytes }] = createFiles();
    expect(sizeBytes).toBe(Buffer.byteLength(chunks.join('')));
  });

  test('is restored from its files in reverse order', async () => {
    const { storage, importText } = await openDevice();
    for (const { chunks } of createFiles().reverse()) await importText(chunks.join(''));
    expect(parseEntries(storage.entries)).toEqual(parseEntries(SAMPLE_ENTRIES));
  });
});
