import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palette } from '@/theme/palette';

import { getChromiumLaunchOptions } from './chromium';

const ICON_BACKGROUND = `radial-gradient(circle at 50% 35%, ${palette.selected}, ${palette.panel})`;

/** `markScale` keeps the mark inside each platform's mask. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, markScale: 0.84, background: ICON_BACKGROUND },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.58, background: 'none' },
  { path: 'public/icon-192.png', size: 192, markScale: 0.76, background: palette.track },
  { path: 'public/icon-512.png', size: 512, markScale: 0.76, background: palette.track },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { path, size, markScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="width:${markScale * size}px;line-height:0">${mark}</div>
      </body>`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
