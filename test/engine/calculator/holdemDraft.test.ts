import * as fc from 'fast-check';

import {
  addSeat,
  EMPTY_HOLDEM_DRAFT,
  enterCard,
  getAreaCards,
  removeCardAt,
  removeSeat,
  setDeal,
  setSeat,
  type HoldemDraft,
} from '@/engine/calculator/holdemDraft';
import { formatCardCodes, parseSuitedCardCodes } from '@/engine/cards/card';
import { buildDeck } from '@/engine/cards/deck';

import { buildInput } from '../holdem/support/inputs';

function enterCards(codes: string, draft = EMPTY_HOLDEM_DRAFT) {
  return parseSuitedCardCodes(codes).reduce(enterCard, draft);
}

test('cards fill the seats and then the board', () => {
  const { seats, board } = buildInput(['AsAh', 'KsKh'], { board: '2c3c4c' });
  expect(enterCards('AsAhKsKh2c3c4c')).toMatchObject({ seats, board });
});

test('no slot is selected after the river', () => {
  expect(enterCards('AsAhKsKh2c3c4c5c6c').cursor).toBeNull();
});

test('the cursor skips a seat that plays a range', () => {
  const draft = setSeat(EMPTY_HOLDEM_DRAFT, 1, { cards: null, range: ['AA'] });
  expect(enterCards('KsKh', draft).cursor).toEqual({ area: 'board', cardIndex: 0 });
});

test('a card entered on a filled slot replaces it', () => {
  const cursor = { area: 'seat', seatIndex: 0, cardIndex: 0 } as const;
  const { seats } = enterCards('2d', { ...enterCards('AsAhKsKh'), cursor });
  expect(seats).toEqual(buildInput(['2dAh', 'KsKh']).seats);
});

test('the cursor stays on the dead cards', () => {
  const draft = { ...EMPTY_HOLDEM_DRAFT, cursor: { area: 'dead', cardIndex: 0 } } as const;
  expect(formatCardCodes(enterCards('2c3c4c', draft).dead)).toBe('2c3c4c');
});

test('removing a card selects the slot that it frees', () => {
  const draft = removeCardAt(enterCards('AsAhKsKh'), { area: 'seat', seatIndex: 1, cardIndex: 0 });
  expect(draft.cursor).toEqual({ area: 'seat', seatIndex: 1, cardIndex: 1 });
});

test('after any edits the cursor is on a card or on the first empty slot of its area', () => {
  type Edit = (draft: HoldemDraft) => HoldemDraft;
  const editArbitrary = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(...buildDeck('std52')).map(
        (card): Edit =>
          (draft) =>
            enterCard(draft, card),
      ),
    },
    fc.constant<Edit>(addSeat),
    fc.nat().map(
      (index): Edit =>
        (draft) =>
          removeSeat(draft, index % draft.seats.length),
    ),
    fc.nat().map(
      (index): Edit =>
        (draft) =>
          setSeat(draft, index % draft.seats.length, { cards: null, range: ['AA'] }),
    ),
  );
  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 40, size: 'max' }), (edits) => {
      const draft = edits.reduce((current, edit) => edit(current), EMPTY_HOLDEM_DRAFT);
      fc.pre(draft.cursor !== null);
      expect(draft.cursor.cardIndex).toBeLessThanOrEqual(getAreaCards(draft, draft.cursor)!.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a typed deal selects its first empty slot', () => {
  const { cursor } = setDeal(EMPTY_HOLDEM_DRAFT, buildInput(['AsAh', 'Ks']));
  expect(cursor).toEqual({ area: 'seat', seatIndex: 1, cardIndex: 1 });
});
