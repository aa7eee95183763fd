import { getTableRequest } from '@/engine/table/tableRequest';

import { buildStorageEntries, createGame, playUntil } from '../../../support/tableBuilders';
import { chooseOption, logCards, logHand, pressButtons } from '../actions';
import { LOW_HAND_SEED, waitForControl } from '../tablePlayer';
import { visitOverlay, type Tour } from '../tour';

export const PRACTICE_TOURS: Tour[] = [
  {
    name: 'Card Logger',
    startPath: '/',
    async visitViews(page, inspectView) {
      await inspectView('No sessions yet');
      await pressButtons(page, 'New session');
      await inspectView('Session setup');
      await pressButtons(page, 'Start session');
      await logCards(page, '2 5 K 4');
      await inspectView('Card Logger');
      await logHand(page, '6 5 6', 'Stand');
      await inspectView('Card Logger');
      await visitOverlay(page, inspectView, 'Check', 'Check');
      await visitOverlay(page, inspectView, 'Deck', 'Deck Visualizer');
      await page.getByRole('switch', { name: 'Test me' }).click();
      await page.keyboard.type('789'.repeat(10));
      await pressButtons(page, 'Enter count');
      await inspectView('Running count?');
      await pressButtons(page, '0', 'Submit', 'Back');
      await inspectView('Practice');
      await pressButtons(page, 'New session');
      await chooseOption(page, 'Deal for me');
      await inspectView('Session setup');
      await pressButtons(page, 'Start session');
      await inspectView('A session is in progress');
      await pressButtons(page, 'Resume it', 'End session');
      await inspectView('Summary');
    },
  },
  {
    name: 'guided table',
    startPath: '/table',
    buildStorage: () => buildStorageEntries(createGame({ seed: LOW_HAND_SEED })),
    async visitViews(page, inspectView) {
      await pressButtons(page, 'Deal', 'Hint');
      await inspectView('Practice table');
      await pressButtons(page, 'Stand');
      await waitForControl(page);
      await inspectView('Practice table');
      await visitOverlay(page, inspectView, 'Speed', 'Dealing speed');
    },
  },
  {
    name: 'coached table',
    startPath: '/table',
    buildStorage() {
      const game = createGame({ helpLevel: 'coached' });
      return buildStorageEntries(
        playUntil(game, (table) => getTableRequest(table).kind === 'countCheck'),
      );
    },
    async visitViews(page, inspectView) {
      await pressButtons(page, 'Enter count');
      await inspectView('Running count?');
      await pressButtons(page, '9', '8', 'Submit');
      await inspectView('Recount');
    },
  },
];
