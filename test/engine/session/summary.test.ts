import { createSituation } from '@/engine/blackjack/actions';
import { parseCardCodes } from '@/engine/cards/card';
import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { createDecisionStep } from '@/engine/session/hand';
import { extendSession } from '@/engine/session/sessionState';
import { createInsuranceStep } from '@/engine/session/step';
import { summarizeSession } from '@/engine/session/summary';

import {
  logDecision,
  createEmptySession,
  gradePendingDecision,
  logCards,
  logHand,
} from '../../support/sessionBuilders';

const tenRichShoe = logCards(createEmptySession(), '23456'.repeat(4));
const standOnSixteen = logDecision(logHand(tenRichShoe, 'T6T'), 'stand');

test('an off-chart play that beats the chart has a negative evLoss', () => {
  const [hand] = standOnSixteen.state.hands;
  expect(hand.verdict).toBe('betterForShoe');
  expect(hand.evLoss).toBeCloseTo(-0.5838 + 0.5665, 3);
});

test('a play that is better for the shoe does not lower accuracy', () => {
  expect(summarizeSession(standOnSixteen).accuracy).toBe(1);
});

test('a gain is not netted against errors', () => {
  const loaded = logDecision(logHand(standOnSixteen, '656'), 'stand');
  expect(summarizeSession(loaded).errorEv).toBe(loaded.state.hands[1].evLoss);
});

test('a hinted play does not count toward accuracy', () => {
  const pending = logHand(createEmptySession(), '656');
  const loaded = extendSession(pending, [
    { ...gradePendingDecision(pending, 'double'), isHinted: true },
  ]);
  expect(summarizeSession(loaded)).toMatchObject({ handCount: 1, accuracy: null });
});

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
