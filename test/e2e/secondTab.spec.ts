import type { Page } from '@playwright/test';

import { expectFigure, getButton, logCards, pressButtons, startSession } from './support/actions';
import { expect, test } from './support/fixtures';

const CONTINUE_LABEL = 'Continue in this tab';

async function openSecondTab(firstTab: Page) {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/logger');
  return secondTab;
}

/** Leaves the second tab waiting, and logs two cards in the first after that. */
async function startTwoTabs(firstTab: Page) {
  await startSession(firstTab);
  const secondTab = await openSecondTab(firstTab);
  await expect(getButton(secondTab, CONTINUE_LABEL)).toBeVisible();
  await logCards(firstTab, '2 3');
  return secondTab;
}

test('the waiting tab takes over with fresh data when the first closes', async ({ page }) => {
  const secondTab = await startTwoTabs(page);
  await page.close();
  await expectFigure(secondTab, 'Running count', '+2');
});

test('taking over makes the first tab wait', async ({ page }) => {
  const secondTab = await startTwoTabs(page);
  await pressButtons(secondTab, CONTINUE_LABEL);
  await expectFigure(secondTab, 'Running count', '+2');
  await expect(getButton(page, CONTINUE_LABEL)).toBeVisible();
});

test('a reload never shows the waiting screen, even with a tab waiting', async ({ page }) => {
  await startTwoTabs(page);
  await page.addInitScript((label) => {
    new MutationObserver(() => {
      if (document.querySelector(`[aria-label="${label}"]`)) sessionStorage.wasWaiting = 'true';
    }).observe(document, { childList: true, subtree: true });
  }, CONTINUE_LABEL);

  for (let reloadCount = 0; reloadCount < 3; reloadCount++) {
    await page.reload();
    await expectFigure(page, 'Running count', '+2');
  }
  expect(await page.evaluate(() => sessionStorage.wasWaiting)).toBeUndefined();
});

test('without navigator.locks, the newest tab runs and the other waits', async ({
  page,
  context,
}) => {
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await startSession(page);
  await logCards(page, '2');
  await expectFigure(await openSecondTab(page), 'Running count', '+1');
  await expect(getButton(page, CONTINUE_LABEL)).toBeVisible();
});
