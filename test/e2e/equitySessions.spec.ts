import type { Page } from '@playwright/test';

import { getTableRequest } from '@/engine/table/tableRequest';

import { createGame, playUntil } from '../support/tableBuilders';
import {
  chooseOption,
  expectFigure,
  getButton,
  logCards,
  logHand,
  openTab,
  pressButtons,
  startSession,
} from './support/actions';
import { readEquities, typeDeal } from './support/equityActions';
import { expect, test } from './support/fixtures';
import { openTable, readTurn } from './support/tablePlayer';

const LOW_CARDS = '2 3 4 5 6 2 3 4 5 6 2 3 4 5 6 2 3 4 5 6';

async function openBlackjackCalculator(page: Page) {
  await page.goto('/');
  await openTab(page, 'Equity');
  await chooseOption(page, 'Blackjack');
}

test.describe('blackjack calculator', () => {
  test('removing low cards from a fresh shoe makes 16 v 10 a stand', async ({ page }) => {
    await openBlackjackCalculator(page);
    await logCards(page, '10 6 10');
    await expectFigure(page, 'Best play', 'Hit');
    await chooseOption(page, 'Remove');
    await logCards(page, LOW_CARDS);
    await expectFigure(page, 'Best play', 'Stand');
    await expectFigure(page, 'EV', '−0.5665');
  });

  test('a natural shows its EV at the payout', async ({ page }) => {
    await openBlackjackCalculator(page);
    await logCards(page, 'A K 6');
    await expectFigure(page, 'EV', '+1.5000');
  });

  test("the Logger's hand leaves the session shoe only once", async ({ page }) => {
    await startSession(page);
    await logCards(page, LOW_CARDS);
    await logHand(page, '10 6 10');
    await openBlackjackCalculator(page);
    await pressButtons(page, 'Use the Logger’s hand');
    await expect(getButton(page, 'Session shoe: 6-deck S17 DAS, 289 cards left')).toBeVisible();
    await expectFigure(page, 'EV', '−0.5665');
  });

  test('"Test me" leaves only fresh shoes on offer', async ({ page }) => {
    await startSession(page);
    await logCards(page, '5');
    await page.getByRole('switch', { name: 'Test me' }).click();
    await openBlackjackCalculator(page);
    await expect(page.getByText('Your session is hiding its count')).toBeVisible();
    await pressButtons(page, 'Fresh shoe: 6-deck S17 DAS, 312 cards left');
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/^Fresh/, /^Fresh/]);
  });
});

test.describe("Hold'em session", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressButtons(page, 'New session');
    await chooseOption(page, 'Hold’em');
    await pressButtons(page, 'Start session', 'Ace of spades', 'King of diamonds', 'King of clubs');
    await pressButtons(page, 'Calculator');
    await typeDeal(page, { 'Seat 1': 'AsAh', 'Seat 2': 'KsKh', Board: '2c 7d 9h Js' });
  });

  test('logged cards can be taken as dead', async ({ page }) => {
    await page.getByRole('switch', { name: 'Logged cards are dead' }).click();
    await expect(page.getByRole('status')).toHaveText('Exact · 42 iterations');
    expect(await readEquities(page)).toEqual([100, 0]);
  });

  test('a double press saves one hand to the current session', async ({ page }) => {
    await pressButtons(page, 'Save');
    await getButton(page, 'Save to current session').dblclick();
    await page.goto('/logger');
    await expect(page.getByRole('button', { name: /^Open saved hand/ })).toHaveCount(1);
  });

  test('saving to a new session leaves the active one alone', async ({ page }) => {
    await pressButtons(page, 'Save', 'Save to a new session', 'Back to the Logger');
    await expectFigure(page, 'Cards seen', '3');
    await expectFigure(page, 'Saved hands', '0');
  });

  test('Undo asks before it deletes a saved hand', async ({ page }) => {
    await pressButtons(page, 'Save', 'Save to current session', 'Back to the Logger');
    await pressButtons(page, 'Undo', 'Cancel');
    await expectFigure(page, 'Saved hands', '1');
  });
});

test.describe("a Hold'em hand in a blackjack session", () => {
  async function saveHandToCurrentSession(page: Page) {
    await page.goto('/equity');
    await typeDeal(page, { 'Seat 1': 'AsAh', 'Seat 2': 'KsKh' });
    await pressButtons(page, 'Save', 'Save to current session');
    await expect(page.getByText('Hand saved to the current session')).toBeVisible();
  }

  test("the Logger's Undo asks before it deletes the hand", async ({ page }) => {
    await startSession(page);
    await saveHandToCurrentSession(page);
    await page.goto('/logger');
    await pressButtons(page, 'Undo');
    await expect(page.getByText('Undo the saved hand?')).toBeVisible();
  });

  test('the Logger does not return to a finished blackjack hand', async ({ page }) => {
    await startSession(page);
    await logHand(page, '10 9 6', 'Stand');
    await logCards(page, '5');
    await saveHandToCurrentSession(page);
    await page.goto('/logger');
    await expect(page.getByRole('group', { name: 'Latest cards' })).toBeVisible();
  });

  test('the practice table plays on after a hand is saved in mid-round', async ({ page }) => {
    const game = playUntil(createGame(), (table) => getTableRequest(table).kind === 'action');
    await openTable(page, game);
    const expected = await readTurn(page);
    await saveHandToCurrentSession(page);
    await page.goto('/table');
    expect(await readTurn(page)).toBe(expected);
    await pressButtons(page, 'Stand');
    await expect(getButton(page, 'Deal')).toBeEnabled();
  });

  test('Review shows a hand saved in the middle of a blackjack hand', async ({ page }) => {
    await startSession(page);
    await logHand(page, '10 9 6');
    await saveHandToCurrentSession(page);
    await page.goto('/logger');
    await pressButtons(page, 'Stand', 'End session');
    await page.waitForURL(/summary/);
    await page.goto(page.url().replace('summary', 'review'));
    await expect(page.getByRole('button', { name: /^Open saved hand/ })).toHaveCount(1);
  });
});
