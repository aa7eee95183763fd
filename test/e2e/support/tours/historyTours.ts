import { createSampleSessions } from '../../../../dev/sampleHistory';
import { createHistory, listStorageEntries, playHands } from '../../../support/historyBuilders';
import { chooseOption, downloadFile, pressButtons } from '../actions';
import { getRows } from '../history';
import { visitOverlay, type Tour } from '../tour';

/** Enough for the samples to include every kind of session. */
const SAMPLE_SESSION_COUNT = 16;

function buildStorage() {
  const sessions = [
    ...createHistory([{ ...playHands([['656', 'stand']]), label: 'Monday' }]),
    ...createSampleSessions(SAMPLE_SESSION_COUNT, Date.UTC(2024, 11, 30)),
  ];
  return Object.fromEntries(listStorageEntries(sessions));
}

export const HISTORY_TOURS: Tour[] = [
  {
    name: 'History and Review',
    startPath: '/history',
    buildStorage,
    async visitViews(page, inspectView) {
      await visitOverlay(page, inspectView, 'Preset: All presets', 'Preset');
      await inspectView('History');
      await getRows(page, 'Monday').first().click();
      await getRows(page, 'Hard 11 v 6').waitFor();
      await inspectView('Session Review');
      await downloadFile(page, 'Export session');
      await visitOverlay(page, inspectView, 'Delete session', 'Delete this session?');
      await pressButtons(page, 'Edit label and notes');
      await page.getByRole('textbox', { name: 'Notes' }).fill('Always double 11');
      await inspectView('Label and notes');
      await visitOverlay(page, inspectView, 'Back', 'Discard your changes?');
      await pressButtons(page, 'Save');
      await getRows(page, 'Hard 11 v 6').click();
      await inspectView('Hand');
      await visitOverlay(page, inspectView, 'Delete hand', 'Delete this hand?');
    },
  },
  {
    name: 'Progress',
    startPath: '/progress',
    buildStorage,
    async visitViews(page, inspectView) {
      await page.getByRole('button', { name: /^Hard 11 v 6: Missed/ }).click();
      await inspectView('Hard 11 v 6');
      await pressButtons(page, 'Close');
      await inspectView('Progress');
      await chooseOption(page, 'Drills');
      await inspectView('Progress');
    },
  },
];
