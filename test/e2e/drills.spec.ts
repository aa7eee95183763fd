import type { Page } from '@playwright/test';

import {
  chooseOption,
  expectFigure,
  getButton,
  logCards,
  logHand,
  openTab,
  openWithStorage,
  pressButtons,
  readStorage,
  startSession,
} from './support/actions';
import {
  calculateShownEquity,
  estimateDecksLeft,
  findChartPlay,
  findIndexPlay,
  parseCardName,
  readFigure,
} from './support/drillAnswers';
import { expect, test } from './support/fixtures';
import { recordFlashes } from './support/flashRecorder';
import { sumTags } from './support/publishedStrategy';

async function openDrill(page: Page, name: string) {
  await openWithStorage(page, { settings: JSON.stringify({ drillSpeed: 0.3 }) }, '/drills');
  await page.getByRole('button', { name }).click();
}

async function watchCards(page: Page, buttonName = 'Start') {
  const flashes = await recordFlashes(page, () => pressButtons(page, buttonName));
  return flashes.flatMap((flash) => flash.cardNames);
}

async function enterNumber(page: Page, value: number) {
  await pressButtons(page, ...(value < 0 ? ['Minus'] : []), ...String(Math.abs(value)), 'Submit');
}

async function playShortRun(page: Page) {
  await openDrill(page, 'Count a deck');
  await chooseOption(page, 'Short');
  await enterNumber(page, sumTags(await watchCards(page)));
}

async function playQuiz(
  page: Page,
  questionCount: number,
  answerQuestion: (index: number) => Promise<void>,
) {
  await pressButtons(page, 'Start');
  for (let index = 0; index < questionCount; index++) {
    await expect(page.getByText(`Question ${index + 1} of ${questionCount}`)).toBeVisible();
    await answerQuestion(index);
  }
}

async function expectHeading(page: Page, name: string | RegExp) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test('a correct count is shown as correct and appears in History', async ({ page }) => {
  await openDrill(page, 'Count a deck');
  await enterNumber(page, sumTags(await watchCards(page)));
  await expectHeading(page, 'Correct');
  await pressButtons(page, 'Done');
  await openTab(page, 'History');
  await expect(page.getByText('1 question · 100% right')).toBeVisible();
});

test('Pairs count marks the stretch in which the count was lost', async ({ page }) => {
  await openDrill(page, 'Pairs count');
  await page.getByRole('switch', { name: 'Stops along the way' }).click();
  const cardNames = await watchCards(page);
  const firstStretch = page.getByRole('group', { name: `Cards 1–${cardNames.length}` });
  await enterNumber(page, sumTags(cardNames) + 1);
  for (let isFinal = false; !isFinal;) {
    cardNames.push(...(await watchCards(page, 'Continue')));
    isFinal = await page.getByText('Final count').isVisible();
    await enterNumber(page, sumTags(cardNames));
  }
  await expect(firstStretch).toContainText('Count lost here');
  await expect(page.getByText('Count lost here')).toHaveCount(1);
});

test('a self-paced run is played by keyboard', async ({ page }) => {
  await openDrill(page, 'Count a deck');
  await chooseOption(page, 'Self-paced');
  await chooseOption(page, 'Short');
  const dealtCards = page.getByRole('group', { name: 'Dealt cards' });
  const flashes = await recordFlashes(page, async () => {
    await getButton(page, 'Start').press('Enter');
    await dealtCards.waitFor();
    while (await dealtCards.isVisible()) await page.keyboard.press('Space');
  });
  await page.keyboard.type(`${sumTags(flashes.flatMap((flash) => flash.cardNames))}\n`);
  await expectHeading(page, 'Correct');
});

test('Chart quiz grades against the published chart', async ({ page }) => {
  await openDrill(page, 'Chart quiz');
  await playQuiz(page, 10, async () => pressButtons(page, await findChartPlay(page)));
  await expectHeading(page, '10 of 10 right');
});

test('True count grades each step on its own', async ({ page }) => {
  await openDrill(page, 'True count');
  await playQuiz(page, 10, async (index) => {
    const decksLeft = await estimateDecksLeft(page);
    const trueCount = Math.floor((await readFigure(page, 'Running count')) / decksLeft);
    if (index === 0) await pressButtons(page, decksLeft === 1 ? '2' : '1', 'Next');
    else if (index % 2 === 0) await pressButtons(page, String(decksLeft).replace(/0?\.5/, '½'));
    else
      await pressButtons(
        page,
        trueCount > 0 ? `+${trueCount}` : String(trueCount).replace('-', '−'),
      );
  });
  await expectHeading(page, '9 of 10 right');
  await expect(page.getByText(/^Decks left, with/)).toBeVisible();
});

test('Index plays grades against the published indices', async ({ page }) => {
  await openDrill(page, 'Index plays');
  for (const option of ['Both', 'Hits (H17)', '20']) await chooseOption(page, option);
  await playQuiz(page, 20, async () => pressButtons(page, await findIndexPlay(page, 'h17')));
  await expectHeading(page, '20 of 20 right');
});

test('Card recall reports the longest run that was logged back', async ({ page }) => {
  await openDrill(page, 'Card recall');
  for (const [index, isRecalled] of [true, true, false, false].entries()) {
    const cardNames = await watchCards(page, index === 0 ? 'Start' : 'Next');
    const ranks = cardNames.map((name) => parseCardName(name)[0].replace('T', '10'));
    if (!isRecalled) ranks[0] = ranks[0] === 'A' ? 'K' : 'A';
    await pressButtons(page, ...ranks, 'Check');
  }
  await pressButtons(page, 'Next');
  await expectHeading(page, 'Span of 4');
});

test('Guess the equity scores the distance from the exact figure', async ({ page }) => {
  await openDrill(page, 'Guess the equity');
  await chooseOption(page, /^Flop/);
  let errorSum = 0;
  await playQuiz(page, 5, async () => {
    const equity = await calculateShownEquity(page);
    const guess = Math.round(equity) + (equity < 50 ? 3 : -3);
    errorSum += Math.abs(guess - equity);
    await enterNumber(page, guess);
    await pressButtons(page, 'Next');
  });
  const headline = await page.getByRole('heading', { name: 'points off' }).innerText();
  // The equities and their mean error are each rounded to 0.1.
  expect(Math.abs(parseFloat(headline) - errorSum / 5)).toBeLessThan(0.11);
});

test('two correct runs suggest a faster speed, which starts in one tap', async ({ page }) => {
  await openDrill(page, 'Pairs count');
  await chooseOption(page, 'Short');
  await pressButtons(page, 'Increase time on screen');
  for (const buttonName of ['Start', 'Go again', 'Try 0.3 s']) {
    await enterNumber(page, sumTags(await watchCards(page, buttonName)));
  }
  await expectFigure(page, 'Speed', '0.3 s');
});

test('the tab shows the last and best result after a restart', async ({ page }) => {
  await playShortRun(page);
  await enterNumber(page, sumTags(await watchCards(page, 'Go again')) + 1);
  await expectHeading(page, 'Wrong');
  await page.goto('/drills');
  await expect(page.getByRole('button', { name: 'Count a deck' })).toContainText(
    /Last 0% at 0.3\ss.*Best 100% at 0.3\ss/,
  );
});

test('a drill leaves the active session alone', async ({ page }) => {
  await startSession(page);
  await logCards(page, '2 5');
  await playShortRun(page);
  await page.goto('/logger');
  await expectFigure(page, 'Running count', '+2');
});

test('"My mistakes" includes a hand that was missed in a session', async ({ page }) => {
  await startSession(page);
  await logHand(page, '6 5 6', 'Stand');
  await openDrill(page, 'Chart quiz');
  await page.getByRole('switch', { name: 'My mistakes' }).click();
  await expect(page.getByText('1 hand to relearn')).toBeVisible();
});

test('Back pauses a run, and a second Back abandons it unsaved', async ({ page }) => {
  await openDrill(page, 'Chart quiz');
  await pressButtons(page, 'Start', 'Back');
  await expectHeading(page, 'Paused');
  await pressButtons(page, 'Back');
  await expectHeading(page, 'Drills');
  expect(Object.keys(await readStorage(page))).toEqual(['settings']);
});
