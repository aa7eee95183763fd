import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the page logs an error or throws. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') pageErrors.push(message.text());
      });
      await runTest(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
