import type { Page } from '@playwright/test';

import { STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import type { Session } from '@/engine/session/session';

import { createSampleHoldemSteps } from '../../dev/samples/sampleHoldem';
import {
  changeDecisions,
  createDrillRun,
  playHands,
  TIMED_OUT_GRADE,
} from '../support/historyBuilders';
import { createEmptySession, logCards } from '../support/sessionBuilders';
import {
  chooseOption,
  downloadFile,
  expectFigure,
  getButton,
  logHand,
  pressButtons,
  startSession,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getRows, openHistory } from './support/history';

/** A play that is better for the shoe, a costly error and a correct play. */
const threeVerdicts = playHands(
  [
    ['T6T', 'stand'],
    ['656', 'stand'],
    ['T96', 'stand'],
  ],
  logCards(createEmptySession(), '23456'.repeat(4)),
);

// A constant just below 1 leaves the sample deals unshuffled, so AsAh v KsKh is first.
const equitySession = {
  type: 'equity',
  presetSnapshot: STANDARD_HOLDEM_PRESET,
  steps: createSampleHoldemSteps(() => 0.99),
} as const;

async function openReview(page: Page, session: Partial<Session>) {
  await openHistory(page, [{ ...session, label: 'Monday' }]);
  await getRows(page, 'Monday').click();
}

function getHandRows(page: Page) {
  return getRows(page, /True\scount/);
}

test('a hand shows its true count and each EV on the shoe as it stood', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await expect(getHandRows(page).first()).toHaveText(
    /True\scount\s\+3\.0Hit−0\.5838Stand−0\.5665.*Off chart, but better for this shoe/,
  );
});

test('"Errors only" lists the costly error with its EV lost', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await chooseOption(page, 'Errors only');
  await expect(getHandRows(page)).toHaveText([
    /Hard 11 v 6.*Stand instead of doubleEV lost 0\.\d{4}Costly/,
  ]);
});

test('the true-count graph has a text alternative', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await expect(
    page.getByRole('img', { name: 'True count over 29 cards: 0 to +4.0, with 1 wrong play' }),
  ).toBeVisible();
});

test('a deleted hand stays deleted and leaves its cards seen', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await getRows(page, 'Hard 11 v 6').click();
  await pressButtons(page, 'Delete hand');
  await pressButtons(page.getByRole('alertdialog'), 'Delete hand');
  await expectFigure(page, 'Accuracy', '100%');
  await page.reload();
  await expect(getHandRows(page)).toHaveText([/Hard 16 v 10/, /Hard 19 v 6/]);
  await expectFigure(page, 'Cards', '29');
});

test('a decision that timed out is graded and saved', async ({ page }) => {
  await openReview(page, changeDecisions(playHands([['656', 'stand']]), TIMED_OUT_GRADE));
  await expectFigure(page, 'Error EV', '0.8335');
  await page.goto('/history');
  await expect(getRows(page, 'Monday')).toContainText('0.8335');
});

test('an edited label and notes survive a restart', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await pressButtons(page, 'Edit label and notes');
  await page.getByRole('textbox', { name: 'Label' }).fill('  <b>Friday</b> ');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Always double 11');
  await getButton(page, 'Save').dblclick();
  await expect(page.getByText('<b>Friday</b>').filter({ visible: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: '<b>Friday</b>' })).toBeVisible();
  await expect(page.getByText('Always double 11')).toBeVisible();
});

test('leaving with unsaved notes asks first', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await pressButtons(page, 'Edit label and notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Draft');
  await pressButtons(page, 'Back', 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Draft');
});

test("the browser's Back button asks before it discards notes", async ({ page }) => {
  await openReview(page, threeVerdicts);
  await pressButtons(page, 'Edit label and notes');
  await page.getByRole('textbox', { name: 'Notes' }).pressSequentially('Draft');
  await page.evaluate(() => history.back());
  await pressButtons(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Session Review' })).toBeVisible();
});

test('an overlong label is refused, not cut', async ({ page }) => {
  await openReview(page, threeVerdicts);
  await pressButtons(page, 'Edit label and notes');
  await page.getByRole('textbox', { name: 'Label' }).fill('x'.repeat(61));
  await expect(page.getByText('At most 60 characters. This has 61.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('Export downloads the session as JSON', async ({ page }) => {
  await openReview(page, threeVerdicts);
  const { buffer } = await downloadFile(page, 'Export session');
  expect(JSON.parse(buffer.toString())).toMatchObject({
    label: 'Monday',
    hands: [{ correctAction: 'hit' }, { correctAction: 'double' }, { correctAction: 'stand' }],
  });
});

test('deleting a session opened from its Summary goes to History, with Undo', async ({ page }) => {
  await startSession(page);
  await logHand(page, '6 5 6', 'Stand');
  await pressButtons(page, 'End session', 'Review session', 'Delete session');
  await pressButtons(page.getByRole('alertdialog'), 'Delete session');
  await expect(page.getByText('No saved sessions')).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect(getRows(page, 'Blackjack practice')).toBeVisible();
});

test("a Hold'em hand reopens in the calculator", async ({ page }) => {
  await openReview(page, equitySession);
  await getRows(page, 'Aces against kings').click();
  await expect(page).toHaveURL('/equity');
  await expect(
    page
      .getByText(/^8[23]\.\d%$/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test("a Hold'em hand can be deleted", async ({ page }) => {
  await openReview(page, equitySession);
  await pressButtons(page, 'Delete Hold’em hand 2', 'Delete hand');
  await expect(page.getByRole('button', { name: 'Open saved hand' })).toHaveText([
    /Aces against kings/,
    /Open-ended/,
  ]);
});

test('a drill shows its result', async ({ page }) => {
  await openReview(page, createDrillRun('truecount', [true, true, true, false]));
  await expectFigure(page, 'Accuracy', '75%');
});
