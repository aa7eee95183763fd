import { createSituation } from '@/engine/blackjack/actions';
import { parseCardCodes } from '@/engine/cards/card';
import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { createDecisionStep } from '@/engine/session/hand';
import { extendSession } from '@/engine/session/sessionState';
import { createInsuranceStep } from '@/engine/session/step';

import { createEmptySession, logCards, logHand } from '../../support/sessionBuilders';

test('an estimated decision stores a null evLoss', () => {
  const situation = createSituation(parseCardCodes('65'), { rank: '6', suit: null });
  const step = createDecisionStep(situation, 'double', {
    kind: 'estimated',
    reason: 'timeout',
    chartAction: 'double',
    bustChance: 0,
  });
  expect(step).toMatchObject({ evLoss: null, estimateReason: 'timeout' });
});

test.each([
  // 16 tens among 49, 48 and 47 unseen cards.
  ['', true, 'error', 1 / 98],
  ['2', true, 'correct', 0],
  ['2', false, 'correct', 0],
  ['23', false, 'error', 1 / 94],
])('after "%s", insurance taken=%s is graded %s', (earlierCodes, isTaken, verdict, evLoss) => {
  const pending = logHand(logCards(createEmptySession(SINGLE_DECK_PRESET), earlierCodes), '97A');
  const situation = createSituation(parseCardCodes('97'), { rank: 'A', suit: null });
  const { state } = extendSession(pending, [createInsuranceStep(situation, isTaken)]);
  expect(state.hands).toMatchObject([{ verdict, evLoss: expect.closeTo(evLoss, 8) }]);
});
