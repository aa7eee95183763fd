import type { Page } from '@playwright/test';

import { chooseOption, expectFigure, getButton, openTab, pressButtons } from './support/actions';
import { readEquities, typeDeal } from './support/equityActions';
import { expect, test } from './support/fixtures';

const ACES_AND_KINGS = ['Ace of spades', 'Ace of hearts', 'King of spades', 'King of hearts'];

function getRangeField(page: Page) {
  return page.getByRole('textbox', { name: 'Range as text' });
}

async function getCellCenter(page: Page, code: string) {
  const box = (await page.getByRole('checkbox', { name: code, exact: true }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends one touch event per code, so consecutive events can be many cells apart. */
async function dragByTouch(page: Page, codes: string[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, code] of codes.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [await getCellCenter(page, code)],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ page }) => page.goto('/equity'));

test.describe("Hold'em calculator", () => {
  test('AsAh has 82% ± 1 against KsKh, and the seats sum to 100%', async ({ page }) => {
    await pressButtons(page, ...ACES_AND_KINGS);
    const [acesEquity, kingsEquity] = await readEquities(page);
    expect(Math.abs(acesEquity - 82)).toBeLessThanOrEqual(1);
    expect(acesEquity + kingsEquity).toBeCloseTo(100, 6);
    await expect(page.getByLabel(/^Seat 2 equity/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('status')).toHaveText(/^±0\.\d% · 20,000 iterations$/);
  });

  test('the same card in two seats blocks the calculation and is marked in both', async ({
    page,
  }) => {
    await pressButtons(
      page,
      'Ace of spades',
      'Ace of hearts',
      'Ace of spades, in use',
      'King of hearts',
    );
    await expect(page.getByRole('alert')).toContainText('The Ace of spades is used more than once');
    for (const seatName of ['Seat 1', 'Seat 2']) {
      const slot = getButton(page, `${seatName} card 1: Ace of spades, duplicate`);
      await expect(slot).toHaveCSS('border-color', 'rgb(245, 138, 132)');
      await expectFigure(page, `${seatName} equity`, 'none yet');
    }
  });

  test('Exact enumerates every preflop board', async ({ page }) => {
    await pressButtons(page, ...ACES_AND_KINGS);
    await chooseOption(page, 'Exact');
    await expect(page.getByRole('status')).toHaveText('Exact · 1,712,304 iterations');
    expect(await readEquities(page)).toEqual([82.6, 17.4]);
  });

  test('the Spanish deck deals no tens', async ({ page }) => {
    await typeDeal(page, { 'Seat 1': 'AsAh', 'Seat 2': 'KsKh', Board: '2c 7d 9h Js' });
    await chooseOption(page, 'Spanish 48');
    await expect(page.getByRole('status')).toHaveText('Exact · 40 iterations');
  });

  for (const [texts, message] of [
    [{ 'Seat 1': 'AsAh', 'Seat 2': 'Ks' }, 'Seat 2 needs a second card'],
    [{ 'Seat 1': 'AsAh', 'Seat 2': 'KK', Board: '2c 3c' }, 'The board needs 3, 4 or 5 cards'],
    [{ 'Seat 1': 'AsAh', 'Seat 2': 'AA', 'Dead cards': 'Ad' }, 'Range has no valid combos'],
    [{ 'Seat 1': 'AA', 'Seat 2': 'AA', 'Dead cards': 'Ad' }, 'cannot be dealt together'],
  ] as const) {
    test(`an unusable deal shows "${message}"`, async ({ page }) => {
      await typeDeal(page, texts);
      await expect(page.getByText(message)).toBeInViewport();
      await expect(getButton(page, 'Save')).toBeDisabled();
    });
  }

  test('a flush draw on the turn has its outs on the heat map', async ({ page }) => {
    await typeDeal(page, { 'Seat 1': '8h 7h', 'Seat 2': 'As Ad', Board: 'Kh 2h Qc 3s' });
    await expect(page.getByText('9 outs to the best hand')).toBeVisible();
    await expect(page.getByRole('img', { name: /of hearts: 100\.0%, an out$/ })).toHaveCount(9);
  });

  test('the river names the hands that play', async ({ page }) => {
    await typeDeal(page, { 'Seat 1': 'KsKh', 'Seat 2': 'AsQd', Board: 'Kd 7c 7s 2h 3d' });
    await expect(page.getByText('Full house, kings full of sevens')).toBeVisible();
  });

  test('text that was not submitted is still there when the sheet reopens', async ({ page }) => {
    await typeDeal(page, { 'Seat 1': 'AsK' });
    await pressButtons(page, 'Close');
    await expect(page.getByText('Type the cards')).toHaveCount(0);
    await pressButtons(page, 'Type');
    await expect(page.getByRole('textbox', { name: 'Seat 1' })).toHaveValue('AsK');
  });

  test('a double tap removes one seat', async ({ page }) => {
    await pressButtons(page, 'Add seat', 'Add seat');
    await getButton(page, 'Remove Seat 1').dblclick();
    await expect(page.getByRole('group', { name: /^Seat \d$/ })).toHaveCount(3);
  });

  test('the Deck Visualizer greys out the dealt cards', async ({ page }) => {
    await pressButtons(page, ...ACES_AND_KINGS, 'Deck');
    await expect(page.getByRole('img', { name: /: used$/ })).toHaveCount(4);
  });

  test('a hand saved to a new session reopens from History after a restart', async ({ page }) => {
    await typeDeal(page, { 'Seat 1': 'AsKs', 'Seat 2': 'TT+, AQs+' });
    const savedEquities = await readEquities(page);
    await pressButtons(page, 'Save');
    await page.getByLabel('Note (optional)').fill('Four-bet pot');
    await pressButtons(page, 'Save to a new session');
    await page.reload();
    await openTab(page, 'History');
    await page.getByText('Equity study').click();
    await page.getByRole('button', { name: /^Open saved hand.*Four-bet pot/ }).click();
    expect(await readEquities(page)).toEqual(savedEquities);
  });
});

test.describe('Range Picker', () => {
  test.beforeEach(({ page }) => pressButtons(page, 'Range for Seat 1'));

  test('a touch drag selects every cell on its path and does not scroll', async ({ page }) => {
    const initialCenter = await getCellCenter(page, 'AA');
    await dragByTouch(page, ['A2o', 'AA', 'A9s']);
    await expect(getRangeField(page)).toHaveValue('AA, A9s+, A2o+');
    await expectFigure(page, 'Combos', '170');
    await expectFigure(page, 'Selected', '12.8%');
    expect(await getCellCenter(page, 'AA')).toEqual(initialCenter);
  });

  test('a tap toggles one hand once', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'T9s' }).tap();
    await expect(getRangeField(page)).toHaveValue('T9s');
  });

  test('a mouse drag beside the diagonal selects only pairs', async ({ page }) => {
    const [start, end] = [await getCellCenter(page, 'AA'), await getCellCenter(page, '66')];
    await page.mouse.move(start.x + 5, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x + 5, end.y, { steps: 70 });
    await page.mouse.up();
    await expect(getRangeField(page)).toHaveValue('66+');
  });

  test('a drag from a selected hand deselects', async ({ page }) => {
    await getRangeField(page).fill('22+');
    await dragByTouch(page, ['22', '99']);
    await expect(getRangeField(page)).toHaveValue('TT+');
  });

  test('Undo takes back a whole stroke', async ({ page }) => {
    await dragByTouch(page, ['AA', 'QQ']);
    await dragByTouch(page, ['AKs', 'A2s']);
    await pressButtons(page, 'Undo');
    await expect(getRangeField(page)).toHaveValue('QQ+');
  });

  test('the keyboard selects hands', async ({ page }) => {
    await getRangeField(page).focus();
    for (const key of ['Tab', 'ArrowRight', 'Space', 'Shift+ArrowRight'])
      await page.keyboard.press(key);
    await expect(getRangeField(page)).toHaveValue('AQs+');
  });

  test('pasted text is written back in the short form', async ({ page }) => {
    await getRangeField(page).fill('aa kk;QQ, jj,TT , aks AQS');
    await page.keyboard.press('Enter');
    await expect(getRangeField(page)).toHaveValue('TT+, AQs+');
  });

  test('Done refuses unreadable text and names the token', async ({ page }) => {
    await getRangeField(page).fill('TT+, AKs:0.5');
    await pressButtons(page, 'Done');
    await expect(page.getByRole('alert')).toContainText('"AKs:0.5" has a weight');
  });

  test('Undo takes back unreadable text and keeps the range', async ({ page }) => {
    await dragByTouch(page, ['AA', 'QQ']);
    await getRangeField(page).fill('AKs:0.5');
    await pressButtons(page, 'Undo');
    await expect(getRangeField(page)).toHaveValue('QQ+');
  });

  test('the middle of the slider selects the top half of hands', async ({ page }) => {
    await page.getByRole('slider').click();
    await expect(page.getByText('Top 50%')).toBeVisible();
  });

  test('a named range survives a restart', async ({ page }) => {
    await getRangeField(page).fill('TT+, AQs+');
    await pressButtons(page, 'Save');
    await page.getByLabel('Name').fill('Early open');
    await pressButtons(page, 'Save range');
    await expect(page.getByText('Saved “Early open”')).toBeVisible();
    await page.reload();
    await pressButtons(page, 'Load', 'Use Early open', 'Done');
    await expect(page.getByText('38 combos · TT+, AQs+')).toBeVisible();
  });
});
