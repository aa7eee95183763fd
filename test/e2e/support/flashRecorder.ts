import type { Page } from '@playwright/test';

export interface RecordedFlash {
  /** Such as "Card 3 of 40". */
  status: string;
  cardNames: string[];
  startMs: number;
  endMs: number;
  /** It was still on screen when the next frame was drawn. */
  isPainted: boolean;
}

/**
 * Calls `startDealing`, and resolves to the flashes once the cards leave the screen. They are read
 * inside the page, so a slow test runner cannot miss one.
 */
export async function recordFlashes(page: Page, startDealing: () => Promise<unknown>) {
  const recorder = await page.evaluateHandle(() => ({
    result: new Promise<RecordedFlash[]>((resolve) => {
      const flashes: RecordedFlash[] = [];
      const observer = new MutationObserver(() => {
        const cards = document.querySelectorAll('[aria-label="Dealt cards"] [role="img"]');
        const subtitles = [...document.querySelectorAll('[role="heading"] + *')].map(
          (element) => element.textContent,
        );
        const status = subtitles.find((text) => /^(Card|Pair) \d+ of \d+$/.test(text));
        const previous = flashes.at(-1);
        if (status === previous?.status) return;
        if (previous) previous.endMs = performance.now();
        if (status === undefined) {
          observer.disconnect();
          resolve(flashes);
          return;
        }
        const cardNames = [...cards].map((card) => card.ariaLabel!);
        const flash = { status, cardNames, startMs: performance.now(), endMs: 0, isPainted: false };
        flashes.push(flash);
        requestAnimationFrame(() => (flash.isPainted = flash.endMs === 0));
      });
      observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    }),
  }));
  await startDealing();
  return recorder.evaluate(({ result }) => result);
}
