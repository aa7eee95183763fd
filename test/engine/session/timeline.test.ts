import { deleteHand } from '@/engine/session/session';
import { extendSession, replaySession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';
import { buildTimeline, isCostlyError, isErrorEntry } from '@/engine/session/timeline';

import { changeDecisions, playHands, TIMED_OUT_GRADE } from '../../support/historyBuilders';
import { createEmptySession, logCards } from '../../support/sessionBuilders';

describe('buildTimeline', () => {
  test('lists hands, count checks and shuffles in log order', () => {
    const shuffled = extendSession(replaySession(playHands([['656', 'stand']])), [
      { kind: 'countCheck', enteredCount: 3 },
      FULL_SHUFFLE_STEP,
    ]);
    const entries = buildTimeline(replaySession(playHands([['TT6', 'stand']], shuffled)));
    expect(entries.map(({ kind }) => kind)).toEqual(['hand', 'countCheck', 'shuffle', 'hand']);
  });

  test('omits a deleted hand', () => {
    const { session, state } = replaySession(
      playHands([
        ['656', 'stand'],
        ['TT6', 'stand'],
      ]),
    );
    const entries = buildTimeline(replaySession(deleteHand(session, state.hands[0].stepIndex)));
    expect(entries).toMatchObject([{ handNumber: 1, hand: { cellKey: 'pairs:10:6' } }]);
  });

  test('lists the cards of a session with no decisions in entries of at most 24', () => {
    const entries = buildTimeline(logCards(createEmptySession(), '23456'.repeat(6)));
    expect(entries.map((entry) => entry.kind === 'cards' && entry.cards.length)).toEqual([24, 6]);
  });
});

describe('isErrorEntry', () => {
  const wrongPlay = playHands([['656', 'stand']]);
  const richShoe = logCards(createEmptySession(), '23456'.repeat(4));
  const createCheckedSession = (enteredCount: number) =>
    extendSession(createEmptySession(), [{ kind: 'countCheck', enteredCount }]).session;

  test.each([
    ['a wrong play', true, wrongPlay],
    ['a wrong play of unknown cost', true, changeDecisions(wrongPlay, TIMED_OUT_GRADE)],
    ['a wrong count', true, createCheckedSession(1)],
    ['a correct count', false, createCheckedSession(0)],
    ['a hinted play', false, changeDecisions(wrongPlay, { isHinted: true })],
    ['a play that is better for the shoe', false, playHands([['T6T', 'stand']], richShoe)],
  ])('for %s is %s', (_, expected, session) => {
    expect(buildTimeline(replaySession(session)).map(isErrorEntry)).toEqual([expected]);
  });
});

test.each([
  ['656', true],
  ['T6T', false],
])('isCostlyError for standing on %s is %s', (codes, expected) => {
  expect(isCostlyError(replaySession(playHands([[codes, 'stand']])).state.hands[0])).toBe(expected);
});
