import type { Page } from '@playwright/test';

import { getTableRequest } from '@/engine/table/tableRequest';

import {
  answerRequest,
  buildStorageEntries,
  createGame,
  playUntil,
} from '../support/tableBuilders';
import {
  chooseOption,
  expectFigure,
  getButton,
  openWithStorage,
  pressButtons,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { sumTags } from './support/publishedStrategy';
import {
  findChartAction,
  getDrawnCards,
  getPlayArea,
  LOW_HAND_SEED,
  openTable,
  readLabels,
  readTurn,
  waitForControl,
} from './support/tablePlayer';

/** Each of three spots gets a pair that resplits to four hands. */
const TWELVE_HAND_SEED = 55366;
const MISTAKE_COUNT = 3;
const WHOLE_SHOE_TIMEOUT_MS = 600_000;

function createGameAtCountCheck() {
  const game = createGame({ helpLevel: 'coached' });
  return playUntil(game, (table) => getTableRequest(table).kind === 'countCheck');
}

async function passCountCheck(page: Page, count: number) {
  await pressButtons(page, 'Enter count');
  const dialog = page.getByRole('dialog', { name: 'Running count?' });
  await expect(getButton(dialog, 'Submit')).toBeInViewport({ ratio: 1 });
  await pressButtons(
    dialog,
    ...[...String(count)].map((key) => key.replace('-', 'Minus')),
    'Submit',
  );
  await expect(getPlayArea(page).getByRole('alert')).toHaveText(/^CorrectThe running count/);
}

async function expectSameTableAfterReload(page: Page) {
  const expected = await readLabels(getPlayArea(page).getByRole('group'));
  await page.reload();
  await waitForControl(page);
  expect(await readLabels(getPlayArea(page).getByRole('group'))).toEqual(expected);
}

test('a whole shoe is played and counted from the screen, and Review lists its mistakes', async ({
  page,
}) => {
  test.setTimeout(WHOLE_SHOE_TIMEOUT_MS);
  // Software rendering of the card animations dominates the CPU time; other tests cover them.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openTable(page, createGame({ seed: 2, spotCount: 3, helpLevel: 'coached' }));
  const discards: string[] = [];
  const mistakes: RegExp[] = [];
  let checkCount = 0;
  let reloadCount = 0;

  for (
    let control = await waitForControl(page);
    control !== 'Shuffle';
    control = await waitForControl(page)
  ) {
    const tableCards = await readLabels(getDrawnCards(page));
    if (control === 'Enter count') {
      await passCountCheck(page, sumTags([...discards, ...tableCards]));
      checkCount += 1;
    } else if (control === 'Stand') {
      const turn = await readTurn(page);
      const chartAction = await findChartAction(page, turn);
      const isMistake = mistakes.length < MISTAKE_COUNT && /^Hard (9|10|11) /.test(turn);
      if (isMistake) mistakes.push(new RegExp(`${turn}.*Stand instead of ${chartAction}`, 'i'));
      await pressButtons(page, isMistake ? 'Stand' : chartAction);
      if (chartAction === 'Split' && !turn.startsWith('A')) {
        await waitForControl(page);
        await expect(page.getByLabel(/, hand \d: .*Your turn$/)).toBeVisible();
        await expectSameTableAfterReload(page);
        reloadCount += 1;
      }
    } else {
      if (control === 'Deal') discards.push(...tableCards);
      await pressButtons(page, control!);
    }
  }

  await expect(page.getByText('Cut card reached')).toBeVisible();
  const cardCount = discards.length + (await getDrawnCards(page).count());
  expect(cardCount).toBeGreaterThanOrEqual(0.75 * 312);
  expect(checkCount).toBeGreaterThanOrEqual(5);
  expect(reloadCount).toBeGreaterThanOrEqual(1);
  expect(mistakes).toHaveLength(MISTAKE_COUNT);

  await pressButtons(page, 'Shuffle');
  await expect(page.getByText('The count restarts at 0')).toBeVisible();
  await pressButtons(page, 'End session');
  await expectFigure(page, 'Cards', String(cardCount));
  await pressButtons(page, 'Review session');
  await chooseOption(page, 'Errors only');
  await expect(page.getByRole('button', { name: /Hand \d+ ·/ })).toHaveText(mistakes);
});

test('Session setup deals only when asked to', async ({ page }) => {
  await page.goto('/setup');
  await expect(page.getByRole('radio', { name: 'Log my own cards' })).toBeChecked();
  await chooseOption(page, 'Deal for me');
  await chooseOption(page, 'Exam');
  await pressButtons(page, 'Start session');
  await expect(page.getByText('Exam · 6-deck S17 DAS')).toBeVisible();
});

test('a count check that is due survives a reload', async ({ page }) => {
  await openTable(page, createGameAtCountCheck());
  await pressButtons(page, 'Enter count');
  await page.reload();
  expect(await waitForControl(page)).toBe('Enter count');
});

test('a double tap that opens the count pad types no digit', async ({ page }) => {
  await openTable(page, createGameAtCountCheck());
  await getButton(page, 'Enter count').dblclick({ delay: 40 });
  await expect(getButton(page, 'Submit')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('a double tap that closes the recount does not deal', async ({ page }) => {
  await openTable(page, createGameAtCountCheck());
  await pressButtons(page, 'Enter count', '9', '9', 'Submit');
  await getButton(page, 'Carry on').dblclick({ delay: 40 });
  expect(await waitForControl(page)).toBe('Deal');
});

test('two presses before a render play once', async ({ page }) => {
  await openTable(page, answerRequest(createGame({ seed: LOW_HAND_SEED })));
  await waitForControl(page);
  await getButton(page, 'Hit').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await waitForControl(page);
  expect(await readTurn(page)).toBe('Hard 11 v 6');
});

test('a round is played by keyboard', async ({ page }) => {
  await openTable(page, createGame({ seed: LOW_HAND_SEED }));
  for (const key of ['Enter', 'h', 's']) {
    await waitForControl(page);
    await page.keyboard.press(key);
  }
  await expect(page.getByText('11 Win')).toBeVisible();
});

test('a record that does not match its seed is reported as unreadable', async ({ page }) => {
  const entries = JSON.stringify(buildStorageEntries(answerRequest(createGame({ seed: 987654 }))));
  await openWithStorage(page, JSON.parse(entries.replace('987654', '1')), '/table');
  await expect(page.getByText('1 record could not be read')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`twelve hands leave every index visible with motion "${reducedMotion}"`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openTable(page, answerRequest(createGame({ seed: TWELVE_HAND_SEED, spotCount: 3 })));
    while ((await waitForControl(page)) === 'Stand') {
      await pressButtons(page, (await getButton(page, 'Split').isEnabled()) ? 'Split' : 'Stand');
    }
    await expect(page.getByLabel(/^Spot \d, hand \d:/)).toHaveCount(12);

    const countCoveredIndexes = () =>
      getDrawnCards(page).evaluateAll((cards) => {
        const boxes = cards.map((card) => card.getBoundingClientRect());
        return boxes.filter((box, index) => {
          const [x, y] = [box.left + 0.45 * box.width, box.top + 0.45 * box.width];
          return boxes
            .slice(index + 1)
            .some(({ left, right, top, bottom }) => left < x && x < right && top < y && y < bottom);
        }).length;
      });
    await expect.poll(countCoveredIndexes).toBe(0);
    for (const card of await getDrawnCards(page).all())
      await expect(card).toBeInViewport({ ratio: 0.99 });
  });
}

test('a hinted play is left out of accuracy after a reload', async ({ page }) => {
  await openTable(page, createGame({ seed: LOW_HAND_SEED }));
  await pressButtons(page, 'Deal', 'Hint');
  await page.reload();
  await pressButtons(page, 'Hit', 'End session');
  await expectFigure(page, 'Hands', '1');
  await expectFigure(page, 'Accuracy', '–');
});
