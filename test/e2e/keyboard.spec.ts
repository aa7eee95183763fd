import type { Locator, Page } from '@playwright/test';

import { playHands } from '../support/historyBuilders';
import { expectFigure, getButton, openTab, startSession } from './support/actions';
import { readEquities } from './support/equityActions';
import { expect, test } from './support/fixtures';
import { getRows, openHistory } from './support/history';

const MAX_TAB_COUNT = 120;
/** More than the stops of one pass through a tab screen or a sheet. */
const FULL_CYCLE_TAB_COUNT = 30;

test.use({ hasTouch: false });

function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

async function moveFocusTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} Tab presses did not reach control ${control}`);
}

/** Tabs to each control, checks that it is in view with a focus ring, and presses Enter. */
async function activateControls(page: Page, ...controls: (string | Locator)[]) {
  for (const nameOrLocator of controls) {
    const control =
      typeof nameOrLocator === 'string' ? getButton(page, nameOrLocator) : nameOrLocator;
    await moveFocusTo(control);
    await expect(control).toBeInViewport();
    await expect(control).toHaveCSS('outline', /solid 2px/);
    await page.keyboard.press('Enter');
  }
}

async function typeIntoField(page: Page, name: string, text: string) {
  await moveFocusTo(getField(page, name));
  await page.keyboard.type(text);
}

/** Tabs through the whole page, and returns the text of each stop inside `selector`. */
async function listTabStopsInside(page: Page, selector: string) {
  const texts: string[] = [];
  for (let tabCount = 0; tabCount < FULL_CYCLE_TAB_COUNT; tabCount++) {
    await page.keyboard.press('Tab');
    texts.push(...(await page.locator(`${selector} :focus`).allTextContents()));
  }
  return texts;
}

test.describe('by keyboard alone', () => {
  test('a hand is logged, checked and summarised', async ({ page }) => {
    await page.goto('/');
    await activateControls(page, 'New session', 'Start session', 'New hand', '5', '6', '6');
    await activateControls(page, 'Stand', 'Check', 'Close', 'End session');
    await expectFigure(page, 'Accuracy', '0%');
  });

  test('a drill is started, paused and quit', async ({ page }) => {
    await page.goto('/');
    const drillRow = page.getByRole('button', { name: 'Chart quiz' });
    await activateControls(page, getTab(page, 'Drills'), drillRow, 'Start', 'Pause', 'Back');
    await expect(drillRow).toBeFocused();
  });

  test('a deal is typed and its equity calculated', async ({ page }) => {
    await page.goto('/equity');
    await activateControls(page, 'Type');
    await typeIntoField(page, 'Seat 1', 'AsAh');
    await typeIntoField(page, 'Seat 2', 'KsKh');
    await typeIntoField(page, 'Board', '2c 7d 9h Js 3s');
    await activateControls(page, 'Use these cards');
    expect(await readEquities(page)).toEqual([100, 0]);
  });

  test('notes are added to a saved session', async ({ page }) => {
    await openHistory(page, [{ ...playHands([['656', 'stand']]), label: 'Monday' }]);
    await activateControls(page, getRows(page, 'Monday'), 'Edit label and notes');
    await typeIntoField(page, 'Notes', 'Always double 11');
    await activateControls(page, 'Save');
    await expect(getField(page, 'Notes')).toHaveCount(0);
    await expect(page.getByText('Always double 11')).toBeVisible();
  });

  test('a session is deleted without a swipe', async ({ page }) => {
    await openHistory(page, [{ label: 'Monday' }]);
    await activateControls(page, 'Delete Monday', 'Delete session');
    await expect(page.getByText('No saved sessions')).toBeVisible();
  });

  test('a preset is added', async ({ page }) => {
    await page.goto('/');
    await activateControls(page, getTab(page, 'Settings'), 'Rule Presets', 'Add preset');
    await typeIntoField(page, 'Name', 'Downtown');
    await activateControls(page, page.getByRole('radio', { name: '6:5' }), 'Save');
    await expect(page.getByRole('group', { name: 'Downtown' })).toContainText('6:5');
  });
});

test.describe('focus', () => {
  test('skips hidden tabs', async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Drills');
    await openTab(page, 'History');
    await page.getByText('No saved sessions').waitFor();
    expect(await listTabStopsInside(page, '[aria-hidden="true"]')).toEqual([]);
  });

  test('skips the screen behind a sheet', async ({ page }) => {
    await startSession(page);
    await activateControls(page, 'Deck');
    await page.getByRole('dialog').waitFor();
    expect(await listTabStopsInside(page, '[aria-hidden="true"]')).toEqual([]);
  });

  test('moves into a screen that opens', async ({ page }) => {
    await page.goto('/');
    await activateControls(page, 'New session');
    await expect(page.locator(':focus + *')).toHaveText(/^.?Session setup/);
  });

  test('moves into a screen that a dialog opens', async ({ page }) => {
    await startSession(page);
    await activateControls(page, 'Back', 'New session', 'Start session', 'Resume it');
    await expect(page.locator(':focus + *')).toHaveText(/^.?Card Logger/);
  });

  test('returns to the button that opened a screen', async ({ page }) => {
    await page.goto('/');
    await activateControls(page, 'Rule Presets', 'Back');
    await expect(getButton(page, 'Rule Presets')).toBeFocused();
  });

  test('returns to the button that opened a sheet', async ({ page }) => {
    await startSession(page);
    await activateControls(page, 'Deck', 'Close');
    await expect(getButton(page, 'Deck')).toBeFocused();
  });

  test('returns to the button that opened a dialog', async ({ page }) => {
    await page.goto('/settings');
    await activateControls(page, 'Reset all data', 'Cancel');
    await expect(getButton(page, 'Reset all data')).toBeFocused();
  });
});
