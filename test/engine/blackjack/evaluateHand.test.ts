import { createInput, getExactEvaluation, evaluateInput } from './support/inputs';

describe('EVs on six decks', () => {
  test.each([
    ['JK v 6', 'stand', 0.7028],
    ['A34 v 4', 'stand', 0.1776],
    ['AAT v 7', 'hit', -0.2122],
    ['65 v T', 'double', 0.1785],
    ['65 v T', 'hit', 0.1186],
  ] as const)('%s: %s is worth %d', (label, action, expected) => {
    expect(getExactEvaluation(createInput(label)).actionEvs[action]).toBeCloseTo(expected, 4);
  });

  test('standing on 16 against a ten beats hitting once twenty low cards are gone', () => {
    const { actionEvs } = getExactEvaluation(
      createInput('T6 v T', { seenCodes: '23456'.repeat(4) }),
    );

    expect(actionEvs.stand).toBeCloseTo(-0.5665, 4);
    expect(actionEvs.hit).toBeCloseTo(-0.5838, 4);
  });

  test('only legal actions have an EV', () => {
    const { actionEvs } = getExactEvaluation(
      createInput('A34 v 4', { rules: { surrender: 'late' } }),
    );

    expect(Object.keys(actionEvs)).toEqual(['hit', 'stand']);
  });

  test('hitting hard 21 always loses', () => {
    expect(getExactEvaluation(createInput('T65 v 9')).actionEvs.hit).toBe(-1);
  });
});

describe('surrender', () => {
  const evsAfterPeek = getExactEvaluation(createInput('88 v A')).actionEvs;

  test('late surrender is worth -0.5 and changes no other EV', () => {
    expect(evaluateInput(createInput('88 v A', { rules: { surrender: 'late' } }))).toMatchObject({
      actionEvs: { ...evsAfterPeek, surrender: -0.5 },
      isBeforePeek: false,
    });
  });

  test.each(['hit', 'stand', 'double', 'split'] as const)(
    'early surrender values %s before the peek',
    (action) => {
      const noBlackjackChance = 1 - 96 / 309;
      const expected = noBlackjackChance * evsAfterPeek[action]! - (1 - noBlackjackChance);

      expect(evaluateInput(createInput('88 v A', { rules: { surrender: 'early' } }))).toMatchObject(
        {
          actionEvs: { [action]: expect.closeTo(expected, 12), surrender: -0.5 },
          isBeforePeek: true,
        },
      );
    },
  );

  test('declined early surrender leaves the EVs after the peek', () => {
    const input = createInput('88 v A', { rules: { surrender: 'early' }, isSurrenderClosed: true });

    expect(getExactEvaluation(input).actionEvs).toEqual(evsAfterPeek);
  });

  test('an up card that cannot make a blackjack has no peek to precede', () => {
    const input = createInput('T6 v 9', { rules: { surrender: 'early' } });

    expect(getExactEvaluation(input).isBeforePeek).toBe(false);
  });
});

describe('estimates', () => {
  test.each([
    ['T6 v A', 'KQJT'],
    ['T6 v K', 'AA'],
  ])('%s with only %s unseen is a certain dealer blackjack', (label, unseenCodes) => {
    expect(evaluateInput(createInput(label, { unseenCodes }))).toMatchObject({
      kind: 'estimated',
      reason: 'dealerBlackjack',
    });
  });

  test.each([
    ['no card is left', 'T6 v A', ''],
    ['only the hole card is left', 'T6 v T', '9'],
    ['the dealer cannot reach 17', 'T9 v 2', '2345'],
    ['a hit can take a card that the dealer needs', 'T2 v 6', '56'],
    ['split aces need two cards besides the hole card', 'AA v 9', 'KK'],
    ['resplits can use up the shoe', 'KK v 9', 'KKKKKK'],
  ])('cards are insufficient when %s', (_, label, unseenCodes) => {
    expect(evaluateInput(createInput(label, { unseenCodes }))).toMatchObject({
      kind: 'estimated',
      reason: 'insufficientCards',
    });
  });

  test('two cards are enough when no line of play needs a third', () => {
    const { actionEvs } = getExactEvaluation(createInput('T9 v 8', { unseenCodes: 'KK' }));

    expect(actionEvs).toEqual({ stand: 1, hit: -1, double: -2 });
  });

  test('seven tens are enough for four hands of tens', () => {
    const { actionEvs } = getExactEvaluation(createInput('KK v 9', { unseenCodes: 'KKKKKKK' }));

    expect(actionEvs.split).toBeCloseTo(4, 12);
  });

  test('the other EVs are kept when only the split might not finish', () => {
    expect(evaluateInput(createInput('KK v 9', { unseenCodes: 'KKKK' }))).toHaveProperty(
      'partial.actionEvs',
      { stand: 1, hit: -1, double: -2 },
    );
  });
});
