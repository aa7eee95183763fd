import { SAMPLE_ENTRIES } from '../../../support/backupSamples';
import { chooseFile, downloadFile, getButton, openTab, pressButtons } from '../actions';
import { visitOverlay, type Tour } from '../tour';

const LONG_PRESET_NAME = 'Downtown double deck with late surrender';

export const SETTINGS_TOURS: Tour[] = [
  {
    name: 'presets and chart',
    startPath: '/settings',
    async visitViews(page, inspectView) {
      await pressButtons(page, 'Rule Presets', 'Add preset');
      await page.getByLabel('Name').fill(LONG_PRESET_NAME);
      await inspectView('New preset');
      await pressButtons(page, 'Save');
      await inspectView('Rule Presets');
      await visitOverlay(page, inspectView, 'Delete', 'Delete this preset?');
      await pressButtons(page, 'Back');
      await visitOverlay(page, inspectView, 'Default preset: 6-deck S17 DAS', 'Default preset');
      await pressButtons(page, 'Strategy Chart');
      const cellName = 'Hard 11 v 6: Double if allowed, otherwise hit';
      await visitOverlay(page, inspectView, cellName, 'Hard 11 v 6');
      await inspectView('Strategy Chart');
    },
  },
  {
    name: 'backup and reset',
    startPath: '/settings',
    buildStorage: () => Object.fromEntries(SAMPLE_ENTRIES),
    async visitViews(page, inspectView) {
      await inspectView('Settings');
      const file = await downloadFile(page, 'Export all data');
      await inspectView('Export all data');
      await pressButtons(page, 'Close', 'Reset all data');
      await inspectView('Reset all data?');
      await pressButtons(page, 'Delete everything');
      await page.getByText('No sessions yet').waitFor();
      await openTab(page, 'History');
      await inspectView('No saved sessions');
      await openTab(page, 'Settings');
      await chooseFile(page, file);
      await getButton(page, 'Import').waitFor();
      await inspectView('Import data');
      await pressButtons(page, 'Import');
      await getButton(page, 'Done').waitFor();
      await inspectView('Import data');
    },
  },
  {
    name: 'unknown address and second tab',
    startPath: '/no-such-page',
    async visitViews(page, inspectView) {
      await inspectView('Page not found');
      const secondPage = await page.context().newPage();
      await secondPage.goto('/');
      await pressButtons(secondPage, 'Continue in this tab');
      await page.bringToFront();
      await inspectView('Already open in another tab');
    },
  },
];
