import type { Action } from '@/engine/blackjack/actions';
import { formatCardCodes } from '@/engine/cards/card';
import {
  getLoggedHand,
  getPendingDecision,
  isLoggingOtherCards,
} from '@/engine/session/loggedHand';
import { extendSession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';

import { logDecision, createEmptySession, logCards, logHand } from '../../support/sessionBuilders';

/** Each play is an action and the cards logged after it. */
function playHand(codes: string, ...plays: [Action, string][]) {
  return plays.reduce(
    (loaded, [action, drawnCodes]) => logCards(logDecision(loaded, action), drawnCodes),
    logHand(createEmptySession(), codes),
  );
}

test('a hand goes on after a hit', () => {
  const { situation } = getPendingDecision(playHand('AA7', ['hit', 'T']))!.input;
  expect(formatCardCodes(situation.playerCards)).toBe('AAT');
});

test.each([
  ['a natural', playHand('AK5')],
  ['a bust', playHand('T67', ['hit', 'K'])],
  ['a double', playHand('656', ['double', '2'])],
  ['split aces', playHand('AA6', ['split', 'A5'])],
])('the hand is finished after %s', (_, { session }) => {
  expect(getLoggedHand(session.steps)?.isFinished).toBe(true);
});

test('split hands take their cards in playing order', () => {
  const { session } = playHand(
    '886',
    ['split', '8'],
    ['split', 'T'],
    ['stand', '9'],
    ['stand', '2'],
  );
  const hands = getLoggedHand(session.steps)!.playerHands;
  expect(hands.map((hand) => formatCardCodes(hand.cards))).toEqual(['8T', '89', '82']);
});

test('a pair cannot split into a fifth hand', () => {
  const loaded = playHand('886', ['split', '8'], ['split', '8'], ['split', '8']);
  expect(getPendingDecision(loaded)?.legalActions).toEqual(['hit', 'stand', 'double']);
});

test('a card logged before the decision leaves the shoe without joining the hand', () => {
  const { situation, unseen } = getPendingDecision(playHand('T6T5'))!.input;
  expect([formatCardCodes(situation.playerCards), unseen[5]]).toEqual(['T6', 23]);
});

test('a shuffle abandons the hand in progress', () => {
  expect(getPendingDecision(extendSession(playHand('T6T'), [FULL_SHUFFLE_STEP]))).toBeNull();
});

test('a count check does not end the logging of other cards', () => {
  const { session } = extendSession(playHand('TT6', ['stand', '59']), [
    { kind: 'countCheck', enteredCount: 0 },
  ]);
  expect(isLoggingOtherCards(session.steps)).toBe(true);
});
