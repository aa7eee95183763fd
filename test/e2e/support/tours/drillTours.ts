import type { Page } from '@playwright/test';

import { chooseOption, getButton, pressButtons } from '../actions';
import { findChartPlay } from '../drillAnswers';
import type { InspectView, Tour } from '../tour';

function buildStorage() {
  return { settings: JSON.stringify({ drillSpeed: 0.3 }) };
}

async function visitSetup(page: Page, inspectView: InspectView, drillName: string) {
  await page.getByRole('button', { name: new RegExp(`^${drillName}`) }).click();
  await inspectView(drillName);
}

export const DRILL_TOURS: Tour[] = [
  {
    name: 'primer and counting drills',
    startPath: '/drills',
    buildStorage,
    async visitViews(page, inspectView) {
      await inspectView('Drills');
      await visitSetup(page, inspectView, 'Pairs count');
      await chooseOption(page, 'Self-paced');
      await pressButtons(page, 'Start', 'Next pair');
      await inspectView('Pairs count');
      await pressButtons(page, 'Pause');
      await inspectView('Paused');
      await pressButtons(page, 'Back');

      await page.getByRole('button', { name: 'primer' }).click();
      for (const title of ['The Hi-Lo tags', 'The running count', 'The true count']) {
        await inspectView(title);
        await pressButtons(page, 'Next');
      }
      await inspectView('Expected value');
      await pressButtons(page, 'Try counting');
      await chooseOption(page, 'Timed');
      await chooseOption(page, 'Short');
      await pressButtons(page, 'Start', '9', '8');
      await inspectView('Count a deck');
      await pressButtons(page, 'Submit');
      await inspectView('Results');
    },
  },
  {
    name: 'quiz drills',
    startPath: '/drills',
    buildStorage,
    async visitViews(page, inspectView) {
      await visitSetup(page, inspectView, 'Chart quiz');
      await pressButtons(page, 'Start');
      await getButton(page, 'Stand').waitFor();
      await pressButtons(page, (await findChartPlay(page)) === 'Stand' ? 'Hit' : 'Stand');
      await inspectView('Chart quiz');
      await pressButtons(page, 'Pause', 'Back');

      for (const drillName of ['True count', 'Index plays']) {
        await visitSetup(page, inspectView, drillName);
        await pressButtons(page, 'Start');
        await page.getByText(/^Question 1 of/).waitFor();
        await inspectView(drillName);
        await pressButtons(page, 'Pause', 'Back');
      }

      await visitSetup(page, inspectView, 'Card recall');
      await pressButtons(page, 'Start', 'A', '2', '3', 'Check');
      await inspectView('Card recall');
      await pressButtons(page, 'Pause', 'Back');

      await visitSetup(page, inspectView, 'Guess the equity');
      await pressButtons(page, 'Start', '5', '0');
      await inspectView('Guess the equity');
      await pressButtons(page, 'Submit');
      await getButton(page, 'Next').waitFor();
      await inspectView('Guess the equity');
    },
  },
];
