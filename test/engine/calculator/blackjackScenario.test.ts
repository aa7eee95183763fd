import {
  clearHand,
  EMPTY_BLACKJACK_DRAFT,
  enterRank,
  restoreRank,
} from '@/engine/calculator/blackjackDraft';
import {
  buildFreshScenario,
  buildSessionScenario,
  isShoeConcealed,
} from '@/engine/calculator/blackjackScenario';
import { formatCardCodes, parseCardCodes } from '@/engine/cards/card';
import { SINGLE_DECK_PRESET, SIX_DECK_PRESET } from '@/engine/presets/preset';
import { sumRankCounts } from '@/engine/shoe/shoe';

import { logDecision, createEmptySession, logCards, logHand } from '../../support/sessionBuilders';

function enterRanks(codes: string, draft = EMPTY_BLACKJACK_DRAFT) {
  return parseCardCodes(codes).reduce((current, { rank }) => enterRank(current, rank), draft);
}

function removeRanks(codes: string) {
  return clearHand(enterRanks(codes, { ...EMPTY_BLACKJACK_DRAFT, target: 'removed' }));
}

test('the third card is the up card, and later ones go to the player', () => {
  expect(enterRanks('A345')).toMatchObject({
    playerCards: parseCardCodes('A35'),
    dealerUp: { rank: '4' },
  });
});

test('a bust hand takes no more cards', () => {
  expect(formatCardCodes(enterRanks('KQ5J2').playerCards)).toBe('KQJ');
});

test('restoring a rank puts back one card', () => {
  expect(formatCardCodes(restoreRank(removeRanks('565'), '5').removedCards)).toBe('56');
});

test('a fresh shoe loses the removed cards and the hand', () => {
  const { shoe } = buildFreshScenario(enterRanks('T65', removeRanks('55')), SIX_DECK_PRESET);
  expect(shoe.unseen).toMatchObject({ T: 23, 6: 23, 5: 21 });
});

test('a draft that exceeds the supply names the rank', () => {
  expect(buildFreshScenario(removeRanks('AAAAA'), SINGLE_DECK_PRESET).overdrawnRank).toBe('A');
});

test.each([
  ['the same hand', 'T6K', 309],
  ['the same hand in another order', '6TK', 309],
  ['the same hand plus a card', 'T6K2', 308],
  ['another up card', 'T69', 306],
  ['another hand', 'T5K', 306],
])('after logging T,6 v K, entering %s (%s) leaves %i cards', (_, codes, expectedCount) => {
  const { shoe } = buildSessionScenario(enterRanks(codes), logHand(createEmptySession(), 'T6K'));
  expect(sumRankCounts(shoe.unseen)).toBe(expectedCount);
});

test('removed cards do not apply to a session shoe', () => {
  const { shoe } = buildSessionScenario(removeRanks('55'), createEmptySession());
  expect(sumRankCounts(shoe.unseen)).toBe(312);
});

test('a logged split hand keeps its split count', () => {
  const splitSession = logDecision(logHand(createEmptySession(), '886'), 'split');
  const { situation } = buildSessionScenario(enterRanks('836'), logCards(splitSession, '3'));
  expect(situation?.splitHandCount).toBe(2);
});

test.each([
  ['guided', false],
  ['coached', true],
  ['exam', true],
] as const)('at a %s table, isShoeConcealed is %s', (helpLevel, expected) => {
  const table = { seed: 1, spotCount: 1, helpLevel, pace: 'normal' } as const;
  expect(isShoeConcealed({ ...createEmptySession().session, table })).toBe(expected);
});
