import { SINGLE_DECK_PRESET, SIX_DECK_PRESET } from '@/engine/presets/preset';
import { deleteHand } from '@/engine/session/session';
import { extendSession, isPenetrationReached, replaySession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';

import { logDecision, createEmptySession, logCards, logHand } from '../../support/sessionBuilders';

const sessionWithHand = logDecision(logHand(createEmptySession(), '656'), 'stand');

test('the cards of a hand enter the count and leave the shoe once', () => {
  expect(sessionWithHand.state).toMatchObject({ runningCount: 3, unseen: { 5: 23, 6: 22 } });
});

test('a shuffle resets the shoe and keeps the hands', () => {
  const { state } = extendSession(sessionWithHand, [FULL_SHUFFLE_STEP]);
  expect(state).toMatchObject({
    runningCount: 0,
    cardsSeen: [],
    unseen: { 6: 24 },
    hands: [{ action: 'stand' }],
  });
});

test('deleting a hand leaves its cards seen', () => {
  const { session, state } = sessionWithHand;
  const edited = replaySession(deleteHand(session, state.hands[0].stepIndex));
  expect(edited.state).toMatchObject({ hands: [], cardsSeen: state.cardsSeen });
});

test.each([
  ['a fifth ace', SINGLE_DECK_PRESET, 'AAAAA'],
  ['a second ace of spades', SINGLE_DECK_PRESET, 'AsAs'],
  ['a ten in a Spanish shoe', { ...SIX_DECK_PRESET, variant: 'spanish48' as const }, 'T'],
])('rejects %s', (_, preset, codes) => {
  expect(() => logCards(createEmptySession(preset), codes)).toThrow('exceeds its supply');
});

test.each([
  [233, false],
  [234, true],
])('with %i of 312 cards seen, 75% penetration is %s', (cardCount, expected) => {
  const { state } = logCards(createEmptySession(), '23456789TJQKA'.repeat(24).slice(0, cardCount));
  expect(isPenetrationReached(state, SIX_DECK_PRESET)).toBe(expected);
});

test('a count check is graded against the count at that step', () => {
  const checked = extendSession(logCards(createEmptySession(), '23'), [
    { kind: 'countCheck', enteredCount: 1 },
  ]);
  expect(logCards(checked, 'K').state.countChecks).toMatchObject([
    { actualCount: 2, isCorrect: false },
  ]);
});

test('extending a session does not change the earlier state', () => {
  const earlier = logCards(createEmptySession(), '5s');
  logCards(earlier, '5s');
  expect(earlier).toEqual(logCards(createEmptySession(), '5s'));
});
