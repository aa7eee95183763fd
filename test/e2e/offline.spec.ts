import type { Page } from '@playwright/test';

import { BLACKJACK_SESSION, SAMPLE_ENTRIES } from '../support/backupSamples';
import { listRoutePaths } from '../support/routePaths';
import { writeStorage } from './support/actions';
import { expect, test } from './support/fixtures';
import { runTour } from './support/tour';
import { TOURS } from './support/tours';

test.use({ serviceWorkers: 'allow' });

/** The returned array grows by each request that fails or goes to another origin than `baseURL`. */
function recordRequestFaults(page: Page, baseURL?: string) {
  const faults: string[] = [];
  page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) faults.push(`Other origin: ${request.url()}`);
  });
  page.context().on('requestfailed', (request) => faults.push(`Failed: ${request.url()}`));
  return faults;
}

/** Waits for the deferred bundle too, whose download a disconnection or navigation would abort. */
async function loadWholeApp(page: Page, path: string) {
  const [, response] = await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().includes('screenBundle')),
    page.goto(path, { waitUntil: 'networkidle' }),
  ]);
  return response;
}

async function installAndDisconnect(page: Page) {
  await loadWholeApp(page, '/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  // The HTTP cache would hide a file that the service worker lacks.
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}

for (const tour of TOURS) {
  test(`${tour.name} with the network off`, async ({ page, baseURL }) => {
    await writeStorage(page, tour.buildStorage?.() ?? {});
    const requestFaults = recordRequestFaults(page, baseURL);
    await installAndDisconnect(page);
    await runTour(page, tour, async (title) => expect(requestFaults, title).toEqual([]));
  });
}

test('every route reloads with the network off', async ({ page, baseURL }) => {
  await writeStorage(page, Object.fromEntries(SAMPLE_ENTRIES));
  const requestFaults = recordRequestFaults(page, baseURL);
  await installAndDisconnect(page);
  for (const path of listRoutePaths({ sessionId: BLACKJACK_SESSION.id, kind: 'countdeck' })) {
    const response = await loadWholeApp(page, path);
    expect(response?.fromServiceWorker(), path).toBe(true);
    await expect(page.getByRole('heading').first(), path).toBeVisible();
    await expect(page.getByText(/Something went wrong|Page not found/), path).toHaveCount(0);
  }
  expect(requestFaults).toEqual([]);
});

test('Chromium can install the build', async ({ playwright, launchOptions, baseURL }) => {
  // Chromium installs nothing from an incognito context, which the default one is.
  const context = await playwright.chromium.launchPersistentContext('', {
    ...launchOptions,
    baseURL,
  });
  const page = await context.newPage();
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect(installabilityErrors).toEqual([]);
});
