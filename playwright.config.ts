import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: `npm run -s serve -- --port ${port} --quiet`, url: baseURL },
});
