import { EMPTY_HOLDEM_DRAFT, setDeal } from '@/engine/calculator/holdemDraft';
import {
  buildEquityInput,
  getRemainingDeck,
  isEntryPending,
} from '@/engine/calculator/holdemInput';
import { formatCardCodes, parseSuitedCardCodes } from '@/engine/cards/card';
import { findInputProblems } from '@/engine/holdem/validation';

import { buildInput } from '../holdem/support/inputs';

const ACES_AGAINST_KINGS = setDeal(EMPTY_HOLDEM_DRAFT, buildInput(['AsAh', 'KsKh']));

test('logged cards that are in the deal are not dead as well', () => {
  const draft = { ...ACES_AGAINST_KINGS, areLoggedCardsDead: true };
  const { dead } = buildEquityInput(draft, 'std52', parseSuitedCardCodes('As7d'));
  expect(formatCardCodes(dead)).toBe('7d');
});

test('logged cards are live by default', () => {
  const { dead } = buildEquityInput(ACES_AGAINST_KINGS, 'std52', parseSuitedCardCodes('7d'));
  expect(dead).toEqual([]);
});

test('a duplicate card leaves the remaining deck once', () => {
  expect(getRemainingDeck(buildInput(['AsAh', 'AsKh'])).unseen.A).toBe(2);
});

test.each([
  ['pending', { area: 'board', cardIndex: 1 }, true],
  ['an error', { area: 'dead', cardIndex: 0 }, false],
  ['an error', null, false],
] as const)('a one-card board is %s with the cursor at %j', (_, cursor, expected) => {
  const [problem] = findInputProblems(buildInput(['AsAh', 'KsKh'], { board: '2c' }));
  expect(isEntryPending(problem, cursor)).toBe(expected);
});
