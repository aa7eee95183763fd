import { DRILL_TOURS } from './drillTours';
import { EQUITY_TOURS } from './equityTours';
import { HISTORY_TOURS } from './historyTours';
import { PRACTICE_TOURS } from './practiceTours';
import { SETTINGS_TOURS } from './settingsTours';

export const TOURS = [
  ...PRACTICE_TOURS,
  ...DRILL_TOURS,
  ...EQUITY_TOURS,
  ...HISTORY_TOURS,
  ...SETTINGS_TOURS,
];
