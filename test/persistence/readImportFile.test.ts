import { MAX_IMPORT_BYTES } from '@/persistence/backup/fileFormat';
import { isJsonObject } from '@/persistence/backup/jsonValue';
import { readImportFile } from '@/persistence/backup/readImportFile';
import { serializeSessionFile } from '@/persistence/backup/sessionFile';

import { createPickedFile } from '../standIns/memoryFileService';
import { createBackupText, openDevice } from '../stores/transferHarness';
import { BLACKJACK_SESSION, parseEntries } from '../support/backupSamples';

function reverseKeys(text: string) {
  return JSON.stringify(JSON.parse(text), (_, value) =>
    isJsonObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
}

async function importOnEmptyDevice(text: string) {
  const { storage, importText } = await openDevice();
  expect(await importText(text)).toMatchObject({ outcome: { isComplete: true } });
  return parseEntries(storage.entries);
}

test.each([
  ['', 'empty'],
  ['\uFEFF \r\n', 'empty'],
  ['date,count\n2027-01-01,3', 'wrongFormat'],
  ['{\\rtf1 text}', 'wrongFormat'],
  ['{"name":"other"}', 'wrongFormat'],
  ['null', 'wrongFormat'],
  ['{"format":"cutcard-backup",}', 'invalidJson'],
  ['{"format":"cutcard-backup","version":2}', 'newerVersion'],
  ['{"format":"cutcard-session","version":1,"restore":{"version":2}}', 'newerVersion'],
  ['{"format":"cutcard-backup","version":1}', 'invalidField'],
])('%j is refused as %s', async (text, problem) => {
  expect(await readImportFile(createPickedFile(text))).toMatchObject({ problem });
});

test('a backup with a newer session record is refused whole', async () => {
  const backup = JSON.parse(await createBackupText());
  backup.sessions[1].version = 2;
  const file = createPickedFile(JSON.stringify(backup));
  expect(await readImportFile(file)).toEqual({ problem: 'newerVersion' });
});

test('an oversized file is refused before it is read', async () => {
  const file = { ...createPickedFile(''), sizeBytes: MAX_IMPORT_BYTES + 1, readText: jest.fn() };
  expect(await readImportFile(file)).toMatchObject({ problem: 'oversized' });
  expect(file.readText).not.toHaveBeenCalled();
});

describe.each([
  ['a backup', () => createBackupText()],
  ['a session file', async () => serializeSessionFile({ ...BLACKJACK_SESSION, notes: '}}"}\\' })],
])('%s', (_, createText) => {
  test('is named as truncated at every length', async () => {
    const text = (await createText()).trim();
    for (let length = 1; length < text.length; length++) {
      const file = createPickedFile(text.slice(0, length));
      expect(await readImportFile(file)).toEqual({ problem: 'truncated' });
    }
  });

  test.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['reversed keys', reverseKeys],
    ['local timestamps', (text) => text.replaceAll('T12:00:00.000Z', ' 17:30:00+0530')],
  ])('imports the same with %s', async (_variantName, rewriteText) => {
    const text = await createText();
    expect(await importOnEmptyDevice(rewriteText(text))).toEqual(await importOnEmptyDevice(text));
  });
});
