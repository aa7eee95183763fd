import { expect, type Page } from '@playwright/test';

import { pressButtons } from './actions';

/** Checks the screen, sheet or dialog that is showing. `title` is its heading. */
export type InspectView = (title: string) => Promise<void>;

/** A walk through one part of the app. Together, the tours open every screen, sheet and dialog. */
export interface Tour {
  name: string;
  startPath: string;
  buildStorage?(): Record<string, string>;
  visitViews(page: Page, inspectView: InspectView): Promise<void>;
}

/** Opens a sheet or dialog with the button `buttonName`, inspects it and dismisses it. */
export async function visitOverlay(
  page: Page,
  inspectView: InspectView,
  buttonName: string,
  title: string,
) {
  await pressButtons(page, buttonName);
  await inspectView(title);
  await page.keyboard.press('Escape');
}

/** Calls `inspectView` for each view of `tour`, once the view has loaded and stopped moving. */
export async function runTour(page: Page, tour: Tour, inspectView: InspectView) {
  await page.goto(tour.startPath);
  await tour.visitViews(page, async (title) => {
    const heading = page.getByRole('heading', { name: title }).first();
    await heading.scrollIntoViewIfNeeded();
    await expect(heading).toBeInViewport();
    await expect(page.locator('[role="dialog"][aria-modal="false"]')).toHaveCount(0);
    await inspectView(title);
  });
}
