import { createDrillRun, playHands } from '../support/historyBuilders';
import { chooseOption, expectFigure, pressButtons } from './support/actions';
import { expect, test } from './support/fixtures';
import { getRows, openHistory } from './support/history';

test('with no sessions, Progress says what to do next', async ({ page }) => {
  await page.goto('/drills');
  await pressButtons(page, 'Progress');
  await expect(page.getByText('No hands played yet')).toBeVisible();
  await chooseOption(page, 'Drills');
  await pressButtons(page, 'Choose a drill');
  await expect(page).toHaveURL('/drills');
});

test.describe('with sessions', () => {
  test.beforeEach(async ({ page }) => {
    await openHistory(page, [
      playHands([['656', 'double']]),
      { ...playHands([['656', 'stand']]), label: 'Monday' },
      createDrillRun('truecount', [true, true], { durationMs: 3000 }),
      createDrillRun('truecount', [true, false], { durationMs: 8000 }),
      createDrillRun('recall', [true, false, false], { score: 3 }),
    ]);
    await pressButtons(page, 'Progress');
  });

  test('EV lost per 100 hands is graphed over time', async ({ page }) => {
    await expect(
      page.getByRole('img', { name: 'EV lost per 100 hands over 2 sessions: 0.00, was 83.35' }),
    ).toBeVisible();
  });

  test('a habit starts a quiz on its cell in one tap', async ({ page }) => {
    await getRows(page, 'Hard 11 v 6').click();
    await expect(page).toHaveURL((url) => url.searchParams.get('cell') === 'hard:11:6');
    await expect(page.getByRole('button', { name: 'Stand' })).toBeEnabled();
  });

  test('a heat-map cell shows its record', async ({ page }) => {
    await pressButtons(page, 'Hard 11 v 6: Missed 1 of 2');
    await expectFigure(page, 'EV lost', '0.8335');
  });

  test('each drill has graphs of accuracy and speed', async ({ page }) => {
    await chooseOption(page, 'Drills');
    await expect(
      page.getByRole('img', { name: 'Accuracy over 2 sessions: 100%, was 50%' }),
    ).toBeVisible();
    await expect(
      page.getByRole('img', { name: /Seconds an answer.*1\.5\ss, was 4\.0\ss/ }),
    ).toBeVisible();
    await chooseOption(page, 'Card recall');
    await expect(page.getByRole('img', { name: 'Accuracy over 1 session: 33%' })).toBeVisible();
  });

  test('a personal best opens its run', async ({ page }) => {
    await chooseOption(page, 'Drills');
    await getRows(page, /100% at 1\.5\ss/).click();
    await expectFigure(page, 'Time', '3.0 s');
  });

  test('deleting a session changes the figures', async ({ page }) => {
    await expectFigure(page, 'Accuracy', '50%');
    await pressButtons(page, 'Back', 'Delete Monday', 'Delete session', 'Progress');
    await expectFigure(page, 'Accuracy', '100%');
  });
});
