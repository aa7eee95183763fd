import { evaluateNatural, getBustChance } from '@/engine/blackjack/shoeOdds';

import { calculateDealerDistribution } from '../../../dev/answer/blackjack';
import { createInput, type InputOptions } from './support/inputs';

function createDealerInput(label: string, options?: InputOptions) {
  const { rules, situation, unseen } = createInput(label, options);
  return { rules, dealerUp: situation.dealerUp, unseen };
}

describe('evaluateNatural', () => {
  test.each([1.5, 1.2])('is worth the payout %d against a six', (bjPayout) => {
    expect(evaluateNatural(createDealerInput('AK v 6', { rules: { bjPayout } }))?.ev).toBe(
      bjPayout,
    );
  });

  test('counts a dealer blackjack as a push', () => {
    expect(evaluateNatural(createDealerInput('AK v A'))).toEqual({
      ev: expect.closeTo(1.5 * (1 - 95 / 309), 12),
      evAfterPeek: 1.5,
      dealerBlackjackChance: expect.closeTo(95 / 309, 12),
    });
  });

  test('returns null for an empty shoe', () => {
    expect(evaluateNatural(createDealerInput('AK v A', { unseenCodes: '' }))).toBeNull();
  });
});

test.each([
  ['must have a blackjack', 'KK'],
  ['might run out of cards', '23'],
])('calculateDealerDistribution returns null when the dealer %s', (_, unseenCodes) => {
  expect(calculateDealerDistribution(createDealerInput('T6 v A', { unseenCodes }))).toBeNull();
});

test('getBustChance returns 0 for an empty shoe', () => {
  const { situation, unseen } = createInput('T6 v A', { unseenCodes: '' });

  expect(getBustChance(situation.playerCards, unseen)).toBe(0);
});
