import { applyTableStep } from '@/engine/table/tableState';
import { findPeekResult } from '@/engine/table/tableView';

import { answerRequest, dealFixedRound, type TableGame } from '../../support/tableBuilders';

function getPeekResult({ table, loaded: { state } }: TableGame) {
  return findPeekResult({ table, state, event: null, discardedRound: null });
}

test.each(['K', '5'])('is null while insurance is offered with %s in the hole', (holeRank) => {
  expect(getPeekResult(dealFixedRound(`2 A 3 ${holeRank}`))).toBeNull();
});

test.each(['A', '5'])(
  'is null while early surrender is offered with %s in the hole',
  (holeRank) => {
    expect(getPeekResult(dealFixedRound(`T K 6 ${holeRank}`, { surrender: 'early' }))).toBeNull();
  },
);

test('is null for an up card that needs no peek', () => {
  expect(getPeekResult(dealFixedRound('2 9 3 5'))).toBeNull();
});

test('is "noBlackjack" when play continues against a ten', () => {
  expect(getPeekResult(dealFixedRound('2 K 3 5'))).toBe('noBlackjack');
});

test.each([
  ['K', 'insuranceWon'],
  ['5', 'insuranceLost'],
])('insurance with %s in the hole gives "%s"', (holeRank, expected) => {
  const game = answerRequest(dealFixedRound(`2 A 3 ${holeRank}`), ['insure']);
  expect(getPeekResult(game)).toBe(expected);
});

test('is null while the hole card of a blackjack is still face down', () => {
  const game = dealFixedRound('2 A 3 K');
  const { loaded } = answerRequest(game, ['insure']);
  const insuranceStep = loaded.session.steps[game.loaded.state.stepCount];
  expect(getPeekResult({ loaded, table: applyTableStep(game.table, insuranceStep) })).toBeNull();
});
