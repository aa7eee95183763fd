import type { Locator, Page } from '@playwright/test';

import { STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';

import { createSampleSessions, DELETED_SAMPLE_PRESET } from '../../dev/sampleHistory';
import {
  createDrillRun,
  createHistory,
  listNumberedSessions,
  listStorageEntries,
  playHands,
} from '../support/historyBuilders';
import {
  chooseFile,
  chooseOption,
  downloadFile,
  expectFigure,
  fillStorage,
  getButton,
  logCards,
  logHand,
  openTab,
  openWithStorage,
  pressButtons,
  readStorage,
  startSession,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getRows, openHistory } from './support/history';

const DRAG_STEP_COUNT = 10;

function getSessionRows(page: Page) {
  return getRows(page, /\d (hand|question)/);
}

async function getDragStart(row: Locator) {
  await row.hover();
  const box = (await row.boundingBox())!;
  return { x: box.x + box.width - 30, y: box.y + box.height / 2 };
}

async function dragWithMouse(row: Locator, deltaX: number) {
  const { mouse } = row.page();
  const start = await getDragStart(row);
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + deltaX, start.y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}

async function dragWithTouch(row: Locator, deltaX: number, deltaY = 0) {
  const client = await row.page().context().newCDPSession(row.page());
  const start = await getDragStart(row);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let stepNumber = 1; stepNumber <= DRAG_STEP_COUNT; stepNumber++) {
    const fraction = stepNumber / DRAG_STEP_COUNT;
    const touchPoints = [{ x: start.x + deltaX * fraction, y: start.y + deltaY * fraction }];
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function parseRecords(entries: Record<string, string>) {
  const sessionEntries = Object.entries(entries).filter(([key]) => key.startsWith('sessions/'));
  return Object.fromEntries(sessionEntries.map(([key, text]) => [key, JSON.parse(text)]));
}

async function playShortSession(page: Page) {
  await openTab(page, 'Practice');
  await pressButtons(page, 'New session', 'Start session');
  await logCards(page, '2 5 K');
  await pressButtons(page, 'End session', 'Done');
  await openTab(page, 'History');
}

test('a fresh install has an empty History and only the built-in presets', async ({ page }) => {
  await page.goto('/history');
  await expect(page.getByText('No saved sessions')).toBeVisible();
  await page.goto('/presets');
  await expect(page.getByRole('group')).toHaveText([/^6-deck S17 DAS/, /^Single deck H17/]);
});

test('a row shows the label, hands, accuracy, error EV and date', async ({ page }) => {
  await openHistory(page, [
    {
      ...playHands([
        ['656', 'stand'],
        ['TT6', 'stand'],
      ]),
      label: 'Monday',
    },
  ]);
  await expect(getSessionRows(page)).toHaveText(
    /Monday2 hands · 50% right · Error\sEV\s0\.8335\w{3} \d+, 202\d/,
  );
});

test('scrolling reaches the oldest session with few rows mounted', async ({ page }) => {
  await openHistory(page, listNumberedSessions(120));
  await getSessionRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Session 120', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => getSessionRows(page).count()).toBeLessThan(60);
});

test('the active session is first, hides its grades and resumes', async ({ page }) => {
  await openHistory(page, [{ label: 'Monday' }]);
  await startSession(page);
  await logHand(page, '6 5 6', 'Stand');
  await page.goto('/history');
  await expect(getSessionRows(page)).toHaveText([/In progress1 hand · 3 cards/, /Monday/]);
  await expect(getRows(page, /right|EV/)).toHaveCount(0);
  await getRows(page, 'In progress').click();
  await expectFigure(page, 'Running count', '+3');
});

test.describe('filters', () => {
  test.beforeEach(async ({ page }) => {
    await openHistory(page, [
      ...listNumberedSessions(300),
      { label: 'Old poker', presetSnapshot: STANDARD_HOLDEM_PRESET },
      { label: 'Old rules', presetSnapshot: DELETED_SAMPLE_PRESET },
      { ...createDrillRun('truecount', [true]), label: 'Old drill' },
    ]);
  });

  for (const [menuName, optionName, expectedLabel] of [
    ['Game: All games', 'Hold’em', 'Old poker'],
    ['Preset: All presets', 'Holiday rules Deleted preset', 'Old rules'],
    ['Type: All types', 'Drill', 'Old drill'],
  ]) {
    test(`"${optionName}" finds a session beyond the loaded pages`, async ({ page }) => {
      await pressButtons(page, menuName);
      await chooseOption(page, optionName);
      await expect(getSessionRows(page)).toHaveText([new RegExp(expectedLabel)]);
    });
  }

  test('a combination with no match can be cleared', async ({ page }) => {
    await pressButtons(page, 'Game: All games');
    await chooseOption(page, 'Hold’em');
    await pressButtons(page, 'Type: All types');
    await chooseOption(page, 'Drill');
    await expect(page.getByText('No matching sessions')).toBeVisible();
    await pressButtons(page, 'Clear filters');
    await expect(page.getByText('Session 1', { exact: true })).toBeVisible();
  });
});

test.describe('deletion', () => {
  const sessions = [
    { label: 'Wednesday' },
    { ...playHands([['656', 'stand']]), label: 'Tuesday' },
    { label: 'Monday' },
  ];

  for (const [inputName, dragRow] of [
    ['mouse', dragWithMouse],
    ['touch', dragWithTouch],
  ] as const) {
    test(`a session deleted by a ${inputName} swipe is gone after a restart`, async ({ page }) => {
      await openHistory(page, sessions);
      await dragRow(getRows(page, 'Tuesday'), -200);
      await expect(page.getByText('Session deleted')).toBeVisible();
      await expect(page).toHaveURL('/history');
      await page.reload();
      await expect(getSessionRows(page)).toHaveText([/Wednesday/, /Monday/]);
    });
  }

  for (const deltaX of [-25, 25]) {
    test(`a mouse drag of ${deltaX} points neither opens nor deletes the row`, async ({ page }) => {
      await openHistory(page, sessions);
      await dragWithMouse(getRows(page, 'Tuesday'), deltaX);
      await pressButtons(page, 'Delete Monday', 'Delete session');
      await expect(getSessionRows(page)).toHaveText([/Wednesday/, /Tuesday/]);
    });
  }

  test('a row opens after a cancelled swipe', async ({ page }) => {
    await openHistory(page, sessions);
    await dragWithTouch(getRows(page, 'Tuesday'), -40);
    await expect(async () => {
      await getRows(page, 'Tuesday').tap();
      await expect(page).toHaveURL(/review/, { timeout: 5000 });
    }).toPass();
  });

  test('a vertical touch drag on a row scrolls the list', async ({ page }) => {
    await openHistory(page, listNumberedSessions(10));
    await dragWithTouch(getRows(page, 'Session 4'), 0, -250);
    await expect(getSessionRows(page).first()).not.toBeInViewport();
  });

  test('Undo restores the row and its record', async ({ page }) => {
    const entries = await openHistory(page, sessions);
    await dragWithMouse(getRows(page, 'Tuesday'), -200);
    await pressButtons(page, 'Undo');
    await expect(getSessionRows(page)).toHaveText([/Wednesday/, /Tuesday/, /Monday/]);
    expect(await readStorage(page)).toEqual(entries);
  });

  test('a session can be deleted with the keyboard', async ({ page }) => {
    await openHistory(page, sessions);
    await getButton(page, 'Delete Tuesday').press('Enter');
    await getButton(page, 'Delete session').press('Enter');
    await expect(getSessionRows(page)).toHaveText([/Wednesday/, /Monday/]);
  });
});

test.describe('storage', () => {
  test('a corrupt record is skipped, and is untouched after more practice', async ({ page }) => {
    const [readableEntry, [corruptKey, record]] = listStorageEntries(
      createHistory([{ label: 'Readable' }, {}]),
    );
    const corruptValue = record.slice(0, -9);
    await openWithStorage(
      page,
      Object.fromEntries([readableEntry, [corruptKey, corruptValue]]),
      '/history',
    );
    await expect(page.getByText('1 record could not be read')).toBeVisible();
    await playShortSession(page);
    await expect(getSessionRows(page)).toHaveText([/3 cards/, /Readable/]);
    expect((await readStorage(page))[corruptKey]).toBe(corruptValue);
  });

  test('a session played on a full store is saved once a deletion frees space', async ({
    page,
  }) => {
    await openHistory(page, [{ label: 'Small' }, { label: 'Large', notes: 'x'.repeat(4000) }]);
    await fillStorage(page);
    await Promise.all([
      expect(page.getByText('The last action was not saved')).toBeVisible(),
      playShortSession(page),
    ]);
    await pressButtons(page, 'Delete Large', 'Delete session');
    await expect(page.getByText('Session deleted')).toBeVisible();
    await page.reload();
    await expect(getSessionRows(page)).toHaveText([/3 cards/, /Small/]);
  });

  test('export, reset and import give back the same history', async ({ page }) => {
    const entries = await openHistory(page, createSampleSessions(16, 0));
    await expect(getSessionRows(page)).toHaveCount(10);
    const expectedRowTexts = await getSessionRows(page).allTextContents();

    await openTab(page, 'Settings');
    const file = await downloadFile(page, 'Export all data');
    await pressButtons(page, 'Close', 'Reset all data', 'Delete everything');
    await expect(page.getByText('All data was removed')).toBeVisible();
    expect(await readStorage(page)).toEqual({});

    await openTab(page, 'Settings');
    await chooseFile(page, file);
    await pressButtons(page, 'Import', 'Done');
    await openTab(page, 'History');
    await expect(getSessionRows(page)).toContainText(expectedRowTexts);
    expect(parseRecords(await readStorage(page))).toEqual(parseRecords(entries));
  });
});
