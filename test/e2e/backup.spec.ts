import type { Page } from '@playwright/test';

import { BLACKJACK_SESSION, parseEntries, SAMPLE_ENTRIES } from '../support/backupSamples';
import {
  chooseFile,
  downloadFile,
  expectFigure,
  fillStorage,
  openTab,
  openWithStorage,
  pressButtons,
  readStorage,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SAMPLE_STORAGE = Object.fromEntries(SAMPLE_ENTRIES);

async function resetAllData(page: Page) {
  await pressButtons(page, 'Reset all data', 'Delete everything');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect(await readStorage(page)).toEqual({});
  await openTab(page, 'Settings');
}

async function exportAndReset(page: Page) {
  await openWithStorage(page, SAMPLE_STORAGE, '/settings');
  const file = await downloadFile(page, 'Export all data');
  await pressButtons(page, 'Close');
  await resetAllData(page);
  return file;
}

test('export, reset and import give back the same history', async ({ page }) => {
  await chooseFile(page, await exportAndReset(page));
  await expectFigure(page, 'Sessions', '4');
  await pressButtons(page, 'Import', 'Done');

  expect(parseEntries(Object.entries(await readStorage(page)))).toEqual(
    parseEntries(SAMPLE_ENTRIES),
  );
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /Café evening/ }).first()).toBeVisible();
});

test('an exported session can be imported', async ({ page }) => {
  await openWithStorage(page, SAMPLE_STORAGE, `/review/${BLACKJACK_SESSION.id}`);
  const file = await downloadFile(page, 'Export session');
  await page.goto('/settings');
  await resetAllData(page);
  await chooseFile(page, file);
  await pressButtons(page, 'Import', 'Done');

  const key = `sessions/${BLACKJACK_SESSION.id}`;
  expect(JSON.parse((await readStorage(page))[key])).toEqual(JSON.parse(SAMPLE_STORAGE[key]));
});

test('a cut-off backup changes nothing', async ({ page }) => {
  const { name, buffer } = await exportAndReset(page);
  await chooseFile(page, { name, buffer: buffer.subarray(0, -50) });
  await expect(page.getByText('This file is cut off')).toBeVisible();
  expect(await readStorage(page)).toEqual({});
});

test('a store that fills up reports the sessions that it holds', async ({ page }) => {
  const file = await exportAndReset(page);
  await fillStorage(page);
  await page.evaluate(() => localStorage.setItem('filler', localStorage.filler.slice(1200)));
  await chooseFile(page, file);
  await pressButtons(page, 'Import');

  await expect(page.getByText(/stopped after 1 of 4 sessions/)).toBeVisible();
  const keys = Object.keys(await readStorage(page));
  expect(keys.filter((key) => key.startsWith('sessions/'))).toHaveLength(1);
});
