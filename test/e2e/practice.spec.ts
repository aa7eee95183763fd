import {
  chooseOption,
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

test('a fresh install has no sessions and only the built-in presets', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByText('No saved sessions')).toBeVisible();
  await openTab(page, 'Practice');
  await pressButtons(page, 'Rule Presets');
  await expect(page.getByRole('group')).toHaveText([/^6-deck S17 DAS/, /^Single deck H17/]);
});

test('logging 2, 5, K, A, 7 gives both counts as 0', async ({ page }) => {
  await startSession(page);
  await logCards(page, '2 5 K A 7');
  await expectFigure(page, 'Running count', '0');
  await expectFigure(page, 'Cards seen', '5');
  await pressButtons(page, 'True count: hidden');
  await expectFigure(page, 'True count', '0');
});

test('a fifth ace in a single deck is refused with a toast', async ({ page }) => {
  await startSession(page, 'Single deck H17');
  await logCards(page, 'A A A A');
  await expect(getButton(page, 'A')).toBeDisabled();
  await getButton(page, 'A').click({ force: true });
  await expect(page.getByRole('alert')).toHaveText('All of this rank are used');
  await expectFigure(page, 'Cards seen', '4');
});

test('undo restores the count and the bar of the rank', async ({ page }) => {
  await startSession(page);
  await logCards(page, '3 5');
  await pressButtons(page, 'Deck');
  await expect(page.getByLabel('5: 23 left')).toBeVisible();
  await pressButtons(page, 'Close', 'Undo');
  await expectFigure(page, 'Running count', '+1');
  await pressButtons(page, 'Deck');
  await expect(page.getByLabel('5: 24 left')).toBeVisible();
});

test('standing on 11 against a 6 is wrong and has a cost', async ({ page }) => {
  await startSession(page);
  await logHand(page, '6 5 6', 'Stand');
  await pressButtons(page, 'Check');
  const verdict = page.getByRole('dialog').getByRole('alert');
  await expect(verdict).toContainText('Wrong');
  await expect(verdict).toContainText('Chart action: Double');
  await expect(verdict).toContainText(/EV lost: 0\.8\d{3}/);
  await expect(page.getByRole('listitem')).toHaveText([/^Double/, /^Hit/, /^Stand/]);
});

test('a closed app resumes with the same count and hands', async ({ page, context }) => {
  await startSession(page);
  await logHand(page, '6 5 6', 'Stand');
  await logCards(page, '4');
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expect(reopenedPage.getByText('4 cards · 1 hand')).toBeVisible();
  await pressButtons(reopenedPage, 'Resume session');
  await expectFigure(reopenedPage, 'Running count', '+4');
  await pressButtons(reopenedPage, 'Check');
  await expect(reopenedPage.getByText('Your action: Stand')).toBeVisible();
});

test('a preset with 9 decks is not saved', async ({ page }) => {
  await page.goto('/presets');
  await pressButtons(page, 'Add preset');
  await page.getByLabel('Name').fill('Nine decks');
  await page.getByRole('textbox', { name: 'Decks' }).fill('9');
  await pressButtons(page, 'Save');
  await expect(page.getByText('1–8 decks', { exact: true })).toBeVisible();
  expect(await readStorage(page)).not.toHaveProperty('presets');
});

test('a duplicated preset shows what 6:5 costs', async ({ page }) => {
  await page.goto('/presets');
  const original = page.getByRole('group', { name: '6-deck S17 DAS', exact: true });
  await expect(original).toContainText('House edge 0.40%');
  await pressButtons(original, 'Duplicate');
  await chooseOption(page, '6:5');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('group', { name: '6-deck S17 DAS copy' })).toContainText(
    'House edge 1.76%',
  );
});

test('leaving the editor with typed text asks first', async ({ page }) => {
  await page.goto('/presets');
  await pressButtons(page, 'Add preset');
  await page.getByLabel('Name').fill('Unsaved');
  await pressButtons(page, 'Back', 'Keep editing');
  await expect(page.getByLabel('Name')).toHaveValue('Unsaved');
});

test('a play that suits the shoe is not counted as an error', async ({ page }) => {
  await startSession(page);
  await page.keyboard.type('23456'.repeat(4));
  await logHand(page, '10 6 10', 'Stand');
  await pressButtons(page, 'Check');
  await expect(page.getByText('Off chart, but better for this shoe')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText(['−0.5665', '−0.5838']);
  await pressButtons(page, 'Close', 'End session');
  await expectFigure(page, 'Accuracy', '100%');
  await expectFigure(page, 'Error EV', '0.0000');
});

test('the Summary grades every decision of a split hand', async ({ page }) => {
  await startSession(page);
  await logHand(page, '8 8 6', 'Split');
  await pressButtons(page, '3', 'Double', '9', 'K', 'Hit', '5', 'End session');
  await expectFigure(page, 'Cards', '7');
  await expectFigure(page, 'Hands', '3');
  await expectFigure(page, 'Accuracy', '67%');
  await expect(page.getByRole('button', { name: 'Hard 18 v 6' })).toContainText(
    'Hit instead of stand',
  );
});

test('the shuffle suggestion waits for the hand to end', async ({ page }) => {
  await startSession(page, 'Single deck H17');
  await page.keyboard.type('23456789'.repeat(4));
  await logHand(page, 'K Q J');
  await expect(page.getByRole('status')).toHaveText('Choose your action');
  await pressButtons(page, 'Stand');
  await expect(page.getByRole('status')).toContainText('Time to shuffle');
});

test.describe('"Test me" after 18 kings', () => {
  test.beforeEach(async ({ page }) => {
    await startSession(page);
    await page.getByRole('switch', { name: 'Test me' }).click();
    await page.keyboard.type('k'.repeat(18));
    await expect(getButton(page, 'Enter count')).toBeVisible();
  });

  test('hides the count and the deck', async ({ page }) => {
    await expectFigure(page, 'Running count', 'hidden');
    await expect(getButton(page, 'Deck')).toBeDisabled();
  });

  test('logs the cards that are pressed while it asks, and grades with them', async ({ page }) => {
    await pressButtons(page, '5', 'Enter count');
    await pressButtons(page.getByRole('dialog'), 'Minus', '1', '7', 'Submit');
    await pressButtons(page, 'End session');
    await expect(page.getByText('1 of 1 right')).toBeVisible();
  });

  test('still asks after a reload', async ({ page }) => {
    await page.reload();
    await expect(getButton(page, 'Enter count')).toBeVisible();
  });

  test('does not ask again when a graded answer is undone', async ({ page }) => {
    await pressButtons(page, 'Enter count', '0', 'Submit', 'Undo');
    await expect(page.getByRole('status')).toHaveText('Tap each card as it is dealt');
  });

  test('stores one answer for a double tap on Submit', async ({ page }) => {
    await pressButtons(page, 'Enter count', '0');
    await getButton(page, 'Submit').dblclick({ delay: 40 });
    await pressButtons(page, 'End session');
    await expect(page.getByText('0 of 1 right')).toBeVisible();
    await expectFigure(page, 'Cards', '18');
  });
});

test('a double tap on "Start session" logs no card', async ({ page }) => {
  await page.goto('/setup');
  await getButton(page, 'Start session').dblclick({ delay: 40 });
  await expectFigure(page, 'Cards seen', '0');
});

test('a double tap on Check leaves its sheet open', async ({ page }) => {
  await startSession(page);
  await logHand(page, '6 5 6', 'Stand');
  await getButton(page, 'Check').dblclick({ delay: 40 });
  await expect(page.getByText('Chart action: Double')).toBeInViewport();
});

test('a double tap on Done does not open the tab beneath it', async ({ page }) => {
  await startSession(page);
  await pressButtons(page, 'End session');
  await getButton(page, 'Done').dblclick({ delay: 40 });
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Practice');
});

test('a typed suit does not choose an action in exact-card mode', async ({ page }) => {
  await page.goto('/setup');
  await page.getByRole('switch', { name: 'Exact cards' }).click();
  await pressButtons(page, 'Start session', 'New hand');
  await page.keyboard.type('6c5c9c');
  await expect(getButton(page, 'Hit')).toBeEnabled();
  await page.keyboard.type('kh');
  await expect(page.getByRole('radio', { name: 'Others, King of hearts' })).toBeVisible();
});

test.describe('at 320x568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the empty state is fully visible', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText(/^Start one/)).toBeInViewport({ ratio: 1 });
  });

  test('the tools are fully visible during a hand', async ({ page }) => {
    await startSession(page);
    await logHand(page, '8 8 6');
    await expect(getButton(page, 'Shuffle')).toBeInViewport({ ratio: 1 });
  });
});

test('starting a second session keeps the first', async ({ page }) => {
  await startSession(page);
  await logCards(page, '2 3');
  await pressButtons(page, 'Back', 'New session', 'Start session', 'End it and start new');
  await expectFigure(page, 'Cards seen', '0');
  await pressButtons(page, 'Back');
  await expect(page.getByText('0 hands · 2 cards')).toBeVisible();
});

test('exact-card mode greys out a used card', async ({ page }) => {
  await page.goto('/setup');
  await chooseOption(page, 'Single deck H17');
  await page.getByRole('switch', { name: 'Exact cards' }).click();
  await pressButtons(page, 'Start session', 'Ace of spades', 'Deck');
  await expect(page.getByLabel('Ace of spades: used')).toBeVisible();
  await expect(page.getByLabel('Ace of hearts: 1 left')).toBeVisible();
});

test('a chart cell explains its action', async ({ page }) => {
  await startSession(page);
  await pressButtons(page, 'Chart', 'Hard 11 v 6: Double if allowed, otherwise hit');
  await expect(page.getByRole('dialog')).toContainText(/The dealer busts 42\.\d% of the time/);
  await expect(page.getByRole('listitem')).toHaveText([/^Double/, /^Hit/, /^Stand/]);
});

test('300 keys at ten a second are stored in order and survive a reload', async ({ page }) => {
  const ranks = [...'23456789TJQKA'.repeat(24)].slice(0, 300);
  await startSession(page);
  // The keys ignore touches for the length of a double tap after the screen opens.
  await getButton(page, '2').click({ trial: true });
  const keyCenters = new Map<string, [number, number]>();
  for (const rank of new Set(ranks)) {
    const box = (await getButton(page, rank === 'T' ? '10' : rank).boundingBox())!;
    keyCenters.set(rank, [box.x + box.width / 2, box.y + box.height / 2]);
  }
  for (const rank of ranks) {
    await Promise.all([page.touchscreen.tap(...keyCenters.get(rank)!), page.waitForTimeout(100)]);
  }
  await page.reload();

  await expectFigure(page, 'Cards seen', '300');
  const storage = await readStorage(page);
  const record = JSON.parse(storage[`sessions/${JSON.parse(storage.activeSessionId)}`]);
  expect(record.log).toBe(ranks.join(' '));
});

test('an unreadable record is reported', async ({ page }) => {
  await openWithStorage(page, { presets: '[{"name":' });
  await expect(page.getByRole('alert')).toHaveText('1 record could not be read');
});

test('a failed write is reported, and the next write stores its card', async ({ page }) => {
  await startSession(page);
  await fillStorage(page);
  await logCards(page, '5');
  await expect(page.getByRole('alert')).toContainText('The last action was not saved');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await logCards(page, '6');
  await page.reload();
  await expectFigure(page, 'Running count', '+2');
});
