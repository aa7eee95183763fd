import { AxeBuilder } from '@axe-core/playwright';

import { writeStorage } from './support/actions';
import { expect, test } from './support/fixtures';
import { runTour } from './support/tour';
import { TOURS } from './support/tours';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const tour of TOURS) {
  test(`${tour.name}: axe finds no serious violation`, async ({ page }) => {
    await writeStorage(page, tour.buildStorage?.() ?? {});
    await runTour(page, tour, async (title) => {
      // The default mode opens a further page for each run, which only cross-origin frames need.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const descriptions = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(descriptions, title).toEqual([]);
    });
  });
}
