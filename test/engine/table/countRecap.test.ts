import { formatCardCodes } from '@/engine/cards/card';
import { extendSession, type LoadedSession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';
import { getCountRecap } from '@/engine/table/countRecap';

import { createEmptySession, logCards } from '../../support/sessionBuilders';

describe('the recap of a wrong count', () => {
  function enterCount(loaded: LoadedSession, enteredCount: number) {
    return extendSession(loaded, [{ kind: 'countCheck', enteredCount }]);
  }

  function getWrongCountRecap(initial: LoadedSession) {
    const loaded = enterCount(initial, 99);
    const { startCount, cards } = getCountRecap(loaded, loaded.state.countChecks.at(-1)!);
    return [startCount, formatCardCodes(cards)];
  }

  const afterCorrectCheck = enterCount(logCards(createEmptySession(), '23'), 2);

  test('starts at the last correct count, past any wrong ones', () => {
    const loaded = logCards(enterCount(logCards(afterCorrectCheck, 'K'), 7), '89');
    expect(getWrongCountRecap(loaded)).toEqual([2, 'K89']);
  });

  test('starts at a shuffle that follows the last correct count', () => {
    const loaded = logCards(extendSession(afterCorrectCheck, [FULL_SHUFFLE_STEP]), 'A5');
    expect(getWrongCountRecap(loaded)).toEqual([0, 'A5']);
  });
});
