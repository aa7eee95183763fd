import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Uses the browser at `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of [${COMMAND_NAMES.join(', ')}] is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
