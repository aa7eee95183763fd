import * as fc from 'fast-check';

import { RANKS } from '@/engine/cards/card';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { traceTrueCount } from '@/engine/session/countTrace';
import { createDecisionStep } from '@/engine/session/hand';
import { getPendingDecision } from '@/engine/session/loggedHand';
import { regradeTimedOutDecisions } from '@/engine/session/regrade';
import { deleteHand } from '@/engine/session/session';
import { extendSession, getShoeTrueCount, replaySession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';
import { buildTimeline, isCostlyError, isErrorEntry } from '@/engine/session/timeline';
import { createBlackjackServices } from '@/services/blackjackServices';

import { createSteppingClock } from '../../standIns/steppingClock';
import { changeDecisions, playHands, TIMED_OUT_GRADE } from '../../support/historyBuilders';
import { createEmptySession, logCards, logHand } from '../../support/sessionBuilders';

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

describe('traceTrueCount', () => {
  test('equals the true count of the session after every card', () => {
    const tokensArbitrary = fc.array(fc.constantFrom(...RANKS, 'shuffle'), {
      maxLength: 24,
      size: 'max',
    });
    const property = fc.property(tokensArbitrary, (tokens) => {
      let loaded = createEmptySession();
      const expected = [0];
      for (const token of tokens) {
        if (token === 'shuffle') {
          loaded = extendSession(loaded, [
            { kind: 'shuffle', cardsInPlay: loaded.state.cardsSeen.slice(-3) },
          ]);
        } else {
          loaded = logCards(loaded, token);
          expected.push(getShoeTrueCount(loaded.state));
        }
      }
      expect(traceTrueCount(loaded).trueCounts).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
  });

  test('positions errors and shuffles by the cards seen in all shoes', () => {
    const shuffled = extendSession(logCards(createEmptySession(), 'KK'), [FULL_SHUFFLE_STEP]);
    expect(traceTrueCount(replaySession(playHands([['656', 'stand']], shuffled)))).toMatchObject({
      shufflePositions: [2],
      errors: [{ position: 5, trueCount: 0.5, isCostly: true }],
    });
  });
});

describe('regradeTimedOutDecisions', () => {
  const { blackjackEvaluator } = createBlackjackServices(createSteppingClock(0));
  const dealt = logHand(createEmptySession({ ...SIX_DECK_PRESET, surrender: 'early' }), 'T6A');
  const { input } = getPendingDecision(dealt)!;
  const evaluation = blackjackEvaluator.evaluate(input);
  const evaluations = new Map([[dealt.state.stepCount, evaluation]]);

  test.each(['stand', 'playOn'] as const)('grades "%s" as if it had not timed out', (action) => {
    const step = { ...createDecisionStep(input.situation, action, evaluation), isHinted: true };
    const expected = extendSession(dealt, [step]).session;
    expect(
      regradeTimedOutDecisions(changeDecisions(expected, TIMED_OUT_GRADE), evaluations),
    ).toEqual(expected);
  });

  test('keeps a decision that was estimated for another reason', () => {
    const step = createDecisionStep(input.situation, 'stand', {
      ...evaluation,
      kind: 'estimated',
      reason: 'insufficientCards',
    });
    const { session } = extendSession(dealt, [step]);
    expect(regradeTimedOutDecisions(session, evaluations)).toEqual(session);
  });
});
