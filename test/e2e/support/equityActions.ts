import { expect, type Page } from '@playwright/test';

import { pressButtons } from './actions';

/** `texts` maps a field's label, such as "Seat 1" or "Board", to what is typed in it. */
export async function typeDeal(page: Page, texts: Record<string, string>) {
  await pressButtons(page, 'Type');
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await pressButtons(page, 'Use these cards');
}

/** Waits for a result, then returns each seat's shown equity in per cent. */
export async function readEquities(page: Page) {
  const figures = page.getByRole('group', { name: /^Seat \d equity: \d/ });
  await expect(figures.first()).toBeVisible();
  const texts = await figures.allInnerTexts();
  return texts.map((text) => Number(/([\d.]+)%/.exec(text)![1]));
}
