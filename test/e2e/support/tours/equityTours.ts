import { chooseOption, expectFigure, logCards, pressButtons } from '../actions';
import { readEquities, typeDeal } from '../equityActions';
import { visitOverlay, type Tour } from '../tour';

export const EQUITY_TOURS: Tour[] = [
  {
    name: 'Hold’em session and calculator',
    startPath: '/',
    async visitViews(page, inspectView) {
      await pressButtons(page, 'New session');
      await chooseOption(page, 'Hold’em');
      await pressButtons(page, 'Start session', 'Ace of spades');
      await inspectView('Card Logger');
      await visitOverlay(page, inspectView, 'Deck', 'Deck Visualizer');
      await pressButtons(page, 'Calculator');
      await inspectView('Equity');
      await visitOverlay(page, inspectView, 'Type', 'Type the cards');
      await pressButtons(page, 'Add seat');
      await typeDeal(page, {
        'Seat 1': '8h7h',
        'Seat 2': 'TT+',
        'Seat 3': 'AcKc',
        Board: 'Kh2hQc',
      });
      await page.getByLabel('Equity by next card').waitFor();
      await inspectView('Equity');
      await pressButtons(page, 'Save');
      await inspectView('Save this hand');
      await pressButtons(page, 'Save to current session', 'Back to the Logger');
      await inspectView('Saved hands');
      await visitOverlay(page, inspectView, 'Undo', 'Undo the saved hand?');
    },
  },
  {
    name: 'Range Picker',
    startPath: '/equity',
    async visitViews(page, inspectView) {
      await pressButtons(page, 'Range for Seat 1');
      await page.getByRole('textbox', { name: 'Range as text' }).fill('15%');
      await inspectView('Range Picker');
      await pressButtons(page, 'Save');
      await page.getByLabel('Name').fill('Early open');
      await inspectView('Save this range');
      await pressButtons(page, 'Save range', 'Load');
      await inspectView('My ranges');
      await visitOverlay(page, inspectView, 'Delete Early open', 'Delete this range?');
      await pressButtons(page, 'Use Early open', 'Done');
      await typeDeal(page, { 'Seat 2': 'AsQd', Board: 'Kd 7c 7s 2h 3d' });
      await readEquities(page);
      await inspectView('Equity');
    },
  },
  {
    name: 'blackjack calculator',
    startPath: '/equity',
    async visitViews(page, inspectView) {
      await chooseOption(page, 'Blackjack');
      const shoeButtonName = 'Fresh shoe: 6-deck S17 DAS, 312 cards left';
      await visitOverlay(page, inspectView, shoeButtonName, 'Which shoe?');
      await logCards(page, '8 8 6');
      await chooseOption(page, 'Remove');
      await logCards(page, '5 K');
      await expectFigure(page, 'Best play', 'Split');
      await inspectView('Equity');
    },
  },
];
