import type { Locator, Page } from '@playwright/test';

import { buildStorageEntries, type TableGame } from '../../support/tableBuilders';
import { getButton, openWithStorage } from './actions';
import { ACTION_LABELS, SIX_DECK_CHART, type ChartRows } from './publishedStrategy';

/** One spot gets 3,4 v 6, then a 4. The dealer then busts. */
export const LOW_HAND_SEED = 24;

const ENABLED_CONTROL_SELECTOR = ['Deal', 'Shuffle', 'Enter count', 'Stand', 'No insurance']
  .map((label) => `[role="button"][aria-label="${label}"]:not([aria-disabled="true"])`)
  .join();
const POLL_INTERVAL_MS = 25;

export async function openTable(page: Page, game: TableGame) {
  await openWithStorage(page, buildStorageEntries(game), '/table');
}

export function getPlayArea(page: Page) {
  return page.getByRole('group', { name: 'Table', exact: true });
}

export function getDrawnCards(page: Page) {
  return getPlayArea(page).getByRole('img', { name: / of |Face-down/, includeHidden: true });
}

export function readLabels(locator: Locator) {
  return locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
}

/**
 * Waits until the table accepts input, and returns the label of a control that it offers. A locator
 * retries at up to 500 ms, which would double the wait for the table's input lock on every play.
 */
export async function waitForControl(page: Page) {
  const labelHandle = await page.waitForFunction(
    (selector) =>
      document.querySelector('[aria-label^="Dealer:"]') &&
      document.querySelector(selector)?.ariaLabel,
    ENABLED_CONTROL_SELECTOR,
    { polling: POLL_INTERVAL_MS },
  );
  return labelHandle.jsonValue();
}

/** Returns the hand to play, for example "Hard 16 v 10" or "8,8 v A". */
export async function readTurn(page: Page) {
  return (await page.getByText(/^Your turn: /).innerText()).replace('Your turn: ', '');
}

/** Looks `turn` up in the published chart for "6-deck S17 DAS". */
export async function findChartAction(page: Page, turn: string) {
  const [hand, upCard] = turn.split(' v ');
  const [prefix, value] = hand.split(/[ ,]/);
  const sections: Record<string, ChartRows> = {
    Hard: SIX_DECK_CHART.hard,
    Soft: SIX_DECK_CHART.soft,
  };
  const row = sections[prefix]?.[value] ?? SIX_DECK_CHART.pairs[value === '10' ? 'T' : value];
  const [code, fallbackCode] = row
    .split(' ')
    [upCard === 'A' ? 9 : Number(upCard) - 2].toUpperCase();
  const isLegal = await getButton(page, ACTION_LABELS[code]).isEnabled();
  return ACTION_LABELS[isLegal ? code : fallbackCode];
}
