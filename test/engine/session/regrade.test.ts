import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { createDecisionStep } from '@/engine/session/hand';
import { getPendingDecision } from '@/engine/session/loggedHand';
import { regradeTimedOutDecisions } from '@/engine/session/regrade';
import { extendSession } from '@/engine/session/sessionState';
import { createBlackjackServices } from '@/services/blackjackServices';

import { createSteppingClock } from '../../standIns/steppingClock';
import { changeDecisions, TIMED_OUT_GRADE } from '../../support/historyBuilders';
import { createEmptySession, logHand } from '../../support/sessionBuilders';

describe('regradeTimedOutDecisions', () => {
  const { blackjackEvaluator } = createBlackjackServices(createSteppingClock(0));
  const dealt = logHand(createEmptySession({ ...SIX_DECK_PRESET, surrender: 'early' }), 'T6A');
  const { input } = getPendingDecision(dealt)!;
  const evaluation = blackjackEvaluator.evaluateHand(input);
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
