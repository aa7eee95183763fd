import * as fc from 'fast-check';

import { RANKS } from '@/engine/cards/card';
import { traceTrueCount } from '@/engine/session/countTrace';
import { extendSession, getShoeTrueCount, replaySession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';

import { playHands } from '../../support/historyBuilders';
import { createEmptySession, logCards } from '../../support/sessionBuilders';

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
