import { getButton, pressButtons, writeStorage } from './support/actions';
import { expect, test } from './support/fixtures';
import { listLayoutFaults, scaleText } from './support/layoutFaults';
import { runTour } from './support/tour';
import { TOURS } from './support/tours';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];
/** Ends at 1, so that the tour continues with normal text. */
const TEXT_SCALES = [1.5, 1];

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    for (const tour of TOURS) {
      test(`${tour.name}: nothing clips with text at 100% or 150%`, async ({ page }) => {
        await writeStorage(page, tour.buildStorage?.() ?? {});
        await runTour(page, tour, async (title) => {
          for (const scale of TEXT_SCALES) {
            await page.evaluate(scaleText, scale);
            await expect
              .poll(() => page.evaluate(listLayoutFaults), `${title}, text scale ${scale}`)
              .toEqual([]);
          }
        });
      });
    }
  });
}

test('a sheet stays usable when the on-screen keyboard shrinks the window', async ({ page }) => {
  await page.goto('/equity');
  await pressButtons(page, 'Type');
  await page.getByRole('textbox', { name: 'Dead cards' }).click();
  await page.setViewportSize({ width: 360, height: 360 });
  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => page.evaluate(listLayoutFaults)).toEqual([]);
});
