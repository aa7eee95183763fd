import { formatCardCodes } from '@/engine/cards/card';
import type { Choice } from '@/engine/session/hand';
import { getHandOutcome } from '@/engine/table/outcome';
import { getTableRequest } from '@/engine/table/tableRequest';

import { answerRequest, dealFixedRound, type TableGame } from '../../support/tableBuilders';

function playChoices(game: TableGame, ...choices: Choice[]) {
  return choices.reduce((current, choice) => {
    expect(getTableRequest(current.table)).toMatchObject({
      choices: expect.arrayContaining([choice]),
    });
    return answerRequest(current, [choice]);
  }, game);
}

function listOutcomes({ table }: TableGame) {
  const { phase, spots, dealerCards } = table.round!;
  expect(phase).toBe('finished');
  return spots.flatMap((hands) =>
    hands.map((hand) => getHandOutcome(hand, hands.length, dealerCards)),
  );
}

function formatDealerCards({ table }: TableGame) {
  return formatCardCodes(table.round!.dealerCards);
}

describe('the hole card', () => {
  test('is not seen during the player turn', () => {
    expect(formatCardCodes(dealFixedRound('T 9 8 5').loaded.state.cardsSeen)).toBe('T98');
  });

  test('is shown, with no draw, after every hand is bust', () => {
    expect(formatDealerCards(playChoices(dealFixedRound('T 9 8 5 K'), 'hit'))).toBe('95');
  });

  test('does not affect the insurance request', () => {
    expect(dealFixedRound('T A 8 K').loaded).toEqual(dealFixedRound('T A 8 5').loaded);
  });
});

describe('naturals', () => {
  test.each([
    ['a dealer natural under a ten ends the round', '6 K 5 A', 'loss'],
    ['a player natural takes no decision', 'A 6 K 5', 'blackjack'],
    ['two naturals push', 'A Q K A', 'push'],
  ])('%s', (_, codes, expected) => {
    expect(listOutcomes(dealFixedRound(codes))).toEqual([expected]);
  });

  test('the dealer peeks under an ace after the insurance decision', () => {
    expect(listOutcomes(playChoices(dealFixedRound('T A 8 K'), 'insure'))).toEqual(['loss']);
  });

  test('a natural is skipped while the other spot plays', () => {
    const game = playChoices(dealFixedRound('AT 9 K9 T', {}, 2), 'stand');
    expect(listOutcomes(game)).toEqual(['blackjack', 'push']);
  });
});

test.each([
  [false, '6A'],
  [true, '6A4'],
])('with h17 %s, the dealer plays soft 17 to %s', (h17, expected) => {
  expect(formatDealerCards(playChoices(dealFixedRound('T 6 8 A 4', { h17 }), 'stand'))).toBe(
    expected,
  );
});

test('a double takes exactly one card', () => {
  expect(listOutcomes(playChoices(dealFixedRound('6 9 5 T 2'), 'double'))).toEqual(['loss']);
});

describe('splits', () => {
  test('aces get one card each, and 21 is not a natural', () => {
    expect(listOutcomes(playChoices(dealFixedRound('A 9 A T K A'), 'split'))).toEqual([
      'win',
      'loss',
    ]);
  });

  test('a pair resplits to four hands and no further', () => {
    const game = playChoices(dealFixedRound('8 9 8 T 8 8 8'), 'split', 'split', 'split');
    expect(getTableRequest(game.table)).toMatchObject({ choices: ['hit', 'stand', 'double'] });
  });
});

describe('surrender', () => {
  test('late surrender is not offered against a dealer natural', () => {
    expect(listOutcomes(dealFixedRound('T K 6 A', { surrender: 'late' }))).toEqual(['loss']);
  });

  test('early surrender is offered to each spot before the peek', () => {
    const game = dealFixedRound('TT K 69 A', { surrender: 'early' }, 2);
    expect(listOutcomes(playChoices(game, 'surrender', 'playOn'))).toEqual(['surrender', 'loss']);
  });

  test('declining early surrender closes it', () => {
    const game = playChoices(dealFixedRound('T K 6 9', { surrender: 'early' }), 'playOn');
    expect(getTableRequest(game.table)).toMatchObject({ choices: ['hit', 'stand', 'double'] });
  });

  test('a surrendered hand is not offered insurance', () => {
    const game = playChoices(dealFixedRound('T A 6 9', { surrender: 'early' }), 'surrender');
    expect(listOutcomes(game)).toEqual(['surrender']);
  });
});
