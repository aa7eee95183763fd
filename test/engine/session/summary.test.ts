import { extendSession } from '@/engine/session/sessionState';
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
