import { gradeText } from '@/engine/drills/drillSession';
import { deriveStrategyProgress } from '@/engine/progress/strategyProgress';
import type { Session } from '@/engine/session/session';
import { runTaskToCompletion } from '@/engine/tasks/task';

import {
  changeDecisions,
  createDrillRun,
  playHands,
  summarizeHistory,
  TIMED_OUT_GRADE,
} from '../../support/historyBuilders';

const threeCorrectHands = playHands([
  ['TT6', 'stand'],
  ['T96', 'stand'],
  ['T86', 'stand'],
]);

function createWrongStand(codes: string, evLoss: number) {
  return changeDecisions(playHands([[codes, 'stand']]), { evLoss });
}

function deriveProgress(sessions: Session[]) {
  return runTaskToCompletion(deriveStrategyProgress(summarizeHistory(sessions)));
}

describe('deriveStrategyProgress', () => {
  test('has no figures for an empty history', () => {
    expect(deriveProgress([])).toMatchObject({
      accuracy: null,
      evLostPer100: null,
      evLossTrend: [],
      habits: [],
    });
  });

  test('weights the totals by hands, not by sessions', () => {
    expect(deriveProgress([threeCorrectHands, createWrongStand('656', 0.5)])).toMatchObject({
      handCount: 4,
      accuracy: 0.75,
      evLostPer100: 12.5,
    });
  });

  test('orders the trend oldest first', () => {
    const { evLossTrend } = deriveProgress([threeCorrectHands, createWrongStand('656', 0.5)]);
    expect(evLossTrend.map(({ value }) => value)).toEqual([50, 0]);
  });

  test('does not count a decision of unknown cost as free', () => {
    const wrongStand = createWrongStand('656', 0.5);
    expect(
      deriveProgress([wrongStand, changeDecisions(wrongStand, TIMED_OUT_GRADE)]).evLostPer100,
    ).toBe(50);
  });

  test('does not net a play that was better for the shoe against losses', () => {
    const { habits } = deriveProgress([
      createWrongStand('T6T', 0.5),
      createWrongStand('T6T', -0.25),
    ]);
    expect(habits).toEqual([{ cellKey: 'hard:16:10', attemptCount: 2, missCount: 1, evLost: 0.5 }]);
  });

  test('ignores hinted plays', () => {
    const hinted = changeDecisions(createWrongStand('656', 0.5), { isHinted: true });
    expect(deriveProgress([hinted])).toMatchObject({ handCount: 0, habits: [] });
  });

  test('lists the five cells with the highest total cost', () => {
    const costs: [string, number][] = [
      ['652', 0.1],
      ['653', 0.2],
      ['654', 0.3],
      ['655', 0.4],
      ['656', 0.5],
      ['657', 0.35],
      ['657', 0.35],
    ];
    const { habits } = deriveProgress(
      costs.map(([codes, evLoss]) => createWrongStand(codes, evLoss)),
    );
    expect(habits.map(({ cellKey }) => cellKey)).toEqual(
      [7, 6, 5, 4, 3].map((upValue) => `hard:11:${upValue}`),
    );
  });

  test('counts a chart quiz toward the habits but not toward EV lost per 100 hands', () => {
    const answer = {
      ...gradeText('Soft 18 v 9', 'Stand', 'Hit'),
      cellKey: 'soft:18:9',
      evLoss: 0.08,
    } as const;
    expect(deriveProgress([createDrillRun('chartquiz', [], { answers: [answer] })])).toMatchObject({
      evLostPer100: null,
      habits: [{ cellKey: 'soft:18:9', evLost: 0.08 }],
    });
  });
});
