import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export async function pressButtons(scope: Page | Locator, ...names: string[]) {
  for (const name of names) await getButton(scope, name).click();
}

export async function chooseOption(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('radio', { name }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function expectFigure(page: Page, label: string, value: string) {
  await expect(
    page.getByLabel(`${label}: ${value}`, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

export async function startSession(page: Page, presetName = '6-deck S17 DAS') {
  await page.goto('/');
  await pressButtons(page, 'New session');
  await chooseOption(page, presetName);
  await pressButtons(page, 'Start session');
  await expect(getButton(page, 'Undo')).toBeVisible();
}

/** `ranks` is separated by spaces, for example "10 6 K". */
export async function logCards(page: Page, ranks: string) {
  await pressButtons(page, ...ranks.split(' '));
}

/** `ranks` is the player's two cards, then the dealer's up card. */
export async function logHand(page: Page, ranks: string, action?: string) {
  await pressButtons(page, 'New hand');
  await logCards(page, ranks);
  if (action) await pressButtons(page, action);
}

/** Writes `entries` to the browser's storage while the app is closed. */
export async function writeStorage(page: Page, entries: Record<string, string>) {
  await page.goto('/icon-192.png');
  await page.evaluate((values) => Object.assign(localStorage, values), entries);
}

export async function openWithStorage(page: Page, entries: Record<string, string>, path = '/') {
  await writeStorage(page, entries);
  await page.goto(path);
}

export function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** Uses up the browser's real quota with the key "filler". */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    let value = '';
    for (let chunkLength = 2 ** 23; chunkLength >= 1; chunkLength /= 2) {
      try {
        localStorage.setItem('filler', value + 'x'.repeat(chunkLength));
        value += 'x'.repeat(chunkLength);
      } catch {
        // The quota is exceeded, so the next iteration tries half the length.
      }
    }
  });
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseFile(page: Page, file: { name: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import data').press('Enter'),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/json' });
}
