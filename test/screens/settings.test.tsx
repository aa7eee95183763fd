import { fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryFileService, createPickedFile } from '../standIns/memoryFileService';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { parseEntries, SAMPLE_ENTRIES } from '../support/backupSamples';
import { advanceTime, pressButtons, renderApp } from './renderApp';

async function openSettings(entries: [string, string][] = []) {
  const storage = createMemoryStorage(entries);
  const files = createMemoryFileService();
  await renderApp('/settings', { storage, files });
  return { storage, files };
}

test.each([
  ['switch', 'Haptics', { haptics: false }],
  ['switch', 'Show true count', { showTrueCount: true }],
  ['button', 'Decrease seconds per card', { drillSpeed: 0.9 }],
])('the %s "%s" stores %j', async (role, name, expected) => {
  const { storage } = await openSettings();
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  expect(parseEntries(storage.entries).settings).toMatchObject(expected);
});

test('the default preset can be changed', async () => {
  await openSettings();
  await pressButtons('Default preset: 6-deck S17 DAS');
  fireEvent.press(screen.getByRole('radio', { name: /Single deck H17/ }));
  await advanceTime();
  expect(screen.getByLabelText('Default preset: Single deck H17')).toBeOnTheScreen();
});

test.each(['Rule Presets', 'Strategy Chart'])('"%s" opens its screen', async (name) => {
  await openSettings();
  await pressButtons(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('the responsible-use statement covers study, winnings and the law', async () => {
  await openSettings();
  expect(screen.getByText(/study only.*no winnings.*against the law/)).toBeOnTheScreen();
});

test('an export reports an unreadable record', async () => {
  await openSettings([...SAMPLE_ENTRIES, ['sessions/corrupt', '{']]);
  await pressButtons('Export all data');
  expect(screen.getByText('1 record could not be read and is left out.')).toBeOnTheScreen();
});

test('a cut-off file is named as cut off', async () => {
  const { files } = await openSettings();
  files.pickedFile = createPickedFile('{"format":"cutcard-backup"');
  await pressButtons('Import data');
  expect(screen.getByText('This file is cut off')).toBeOnTheScreen();
});

test('a double tap cannot confirm a reset', async () => {
  const { storage } = await openSettings(SAMPLE_ENTRIES);
  await pressButtons('Reset all data', 'Delete everything');
  expect([...storage.entries]).toEqual(SAMPLE_ENTRIES);
});

test('export, reset and import restore the data', async () => {
  const { storage, files } = await openSettings(SAMPLE_ENTRIES);
  await pressButtons('Export all data', 'Close', 'Reset all data');
  files.pickedFile = createPickedFile(files.sharedFiles[0].text);
  await advanceTime(1000);
  await pressButtons('Delete everything');
  expect(storage.entries.size).toBe(0);

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await advanceTime();
  await pressButtons('Import data', 'Import');
  expect(parseEntries(storage.entries)).toEqual(parseEntries(SAMPLE_ENTRIES));
});
