import { createDecisionStep } from '@/engine/session/hand';
import { getTableRequest, type ChoiceRequest } from '@/engine/table/tableRequest';

import { answerRequest, dealFixedRound } from '../../support/tableBuilders';

describe('insurance in a single deck', () => {
  test('is an error with 16 tens in 49 unseen cards', () => {
    const game = answerRequest(dealFixedRound('2 A 3 K', { decks: 1 }), ['insure']);
    expect(game.loaded.state.hands[0].evLoss).toBeCloseTo(1 / 98, 8);
  });

  test('is correct with 16 tens in 45 unseen cards', () => {
    const game = answerRequest(dealFixedRound('789 A 789 5', { decks: 1 }, 3), ['insure']);
    expect(game.loaded.state.hands[0].verdict).toBe('correct');
  });
});

test.each([
  ['surrender', { correctAction: 'surrender', evLoss: 0.07 }],
  ['hit', { correctAction: 'playOn', evLoss: 0 }],
] as const)('"playOn" is graded against the chart action %s', (chartAction, expected) => {
  const { table } = dealFixedRound('T K 6 9', { surrender: 'early' });
  const step = createDecisionStep((getTableRequest(table) as ChoiceRequest).situation, 'playOn', {
    kind: 'exact',
    chartAction,
    actionEvs: { hit: -0.57, stand: -0.58, surrender: -0.5 },
    dealer: { 17: 0, 18: 0, 19: 1, 20: 0, 21: 0, bust: 0 },
    bustChance: 0,
    isBeforePeek: true,
  });
  expect(step).toMatchObject(expected);
});
