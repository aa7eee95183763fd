import { parseCardCodes } from '@/engine/cards/card';
import type { Session } from '@/engine/session/session';
import { createFileName } from '@/persistence/backup/fileName';
import { parseSessionFile, serializeSessionFile } from '@/persistence/backup/sessionFile';

import { openDevice } from '../stores/transferHarness';
import {
  ACTIVE_SESSION,
  BLACKJACK_SESSION,
  DRILL_SESSION,
  HOLDEM_SESSION,
} from '../support/backupSamples';

const LOCAL_NOON_MS = new Date(2027, 0, 8, 12).getTime();

function createFileValue(session: Session = BLACKJACK_SESSION) {
  return JSON.parse(serializeSessionFile(session));
}

test('a file has the session and its derived count', () => {
  const { id, presetSnapshot, label, notes, startedAt, endedAt } = BLACKJACK_SESSION;
  expect(createFileValue()).toMatchObject({
    id,
    presetSnapshot,
    label,
    notes,
    startedAt,
    endedAt,
    type: 'count',
    game: 'blackjack',
    presetId: presetSnapshot.id,
    status: 'finished',
    cardsSeen: parseCardCodes('2K656'),
    runningCount: 3,
    drill: null,
  });
});

test('a blackjack hand has its cards and its grade', () => {
  expect(createFileValue().hands).toMatchObject([
    {
      id: `${BLACKJACK_SESSION.id}-6`,
      playerCards: parseCardCodes('65'),
      dealerUp: { rank: '6', suit: null },
      trueCountAtDecision: 0.5,
      action: 'stand',
      correctAction: 'double',
      correct: false,
      evLoss: expect.closeTo(0.83, 1),
    },
  ]);
});

test("a Hold'em hand has its deal and its result", () => {
  expect(createFileValue(HOLDEM_SESSION).hands).toMatchObject([
    {
      id: `${HOLDEM_SESSION.id}-0`,
      seats: [{ cards: parseCardCodes('AsAh') }, { cards: null, range: ['KK', 'QQ'] }],
      board: parseCardCodes('Ad7c2h9s4d'),
      dead: parseCardCodes('3c'),
      result: { perSeat: [{ equity: 1 }, { equity: 0 }], iterations: 12, exact: true },
      note: 'Top set',
    },
  ]);
});

test('a drill has its result', () => {
  expect(createFileValue(DRILL_SESSION).drill).toEqual(DRILL_SESSION.drill);
});

test.each([BLACKJACK_SESSION, HOLDEM_SESSION, DRILL_SESSION, ACTIVE_SESSION])(
  'an import restores the $type session $id',
  async (session) => {
    const { stores, importText } = await openDevice();
    await importText(serializeSessionFile(session));
    expect(await stores.data.sessions.readSessions([session.id])).toMatchObject([{ session }]);
  },
);

test('an edited label is imported as the file shows it', () => {
  const file = { ...createFileValue(), label: 'Renamed' };
  expect(parseSessionFile(file)).toMatchObject({ sessions: [{ label: 'Renamed' }] });
});

test.each([
  ['runningCount', { runningCount: 9 }],
  ['cardsSeen', { cardsSeen: [] }],
  ['status', { status: 'active' }],
  ['hands[0].action', { hands: [{ ...createFileValue().hands[0], action: 'double' }] }],
])('an edited %s is refused by name', (fieldPath, changes) => {
  const file = { ...createFileValue(), ...changes };
  expect(parseSessionFile(file)).toEqual({ problem: 'inconsistentField', fieldPath });
});

test.each([
  ['startedAt', { startedAt: '2027-01-01 12:00:00' }],
  ['endedAt', { endedAt: '2027-02-30T12:00:00.000Z' }],
  ['presetSnapshot.decks', { presetSnapshot: { ...BLACKJACK_SESSION.presetSnapshot, decks: 9 } }],
  ['restore.log', { restore: { version: 1 } }],
  ['id', { id: '../settings' }],
])('an invalid %s is refused by name', (fieldPath, changes) => {
  const file = { ...createFileValue(), ...changes };
  expect(parseSessionFile(file)).toEqual({ problem: 'invalidField', fieldPath });
});

test('nine aces in two decks are refused', () => {
  const file = {
    ...createFileValue(ACTIVE_SESSION),
    restore: { version: 1, log: 'A A A A A A A A A' },
  };
  expect(parseSessionFile(file)).toEqual({ problem: 'impossibleSession' });
});

test.each([
  ["Hold'em night", 'cutcard-Holdem-night-2027-01-08.json'],
  ['../../a\\b: 100%?.exe', 'cutcard-a-b-100-exe-2027-01-08.json'],
  ['Café 夜の練習', 'cutcard-Café-夜の練習-2027-01-08.json'],
  ['🃏 ♠️', 'cutcard-2027-01-08.json'],
  ['x'.repeat(60), `cutcard-${'x'.repeat(40)}-2027-01-08.json`],
])('the label %j gives the file name %s', (label, expected) => {
  expect(createFileName(label, LOCAL_NOON_MS)).toBe(expected);
});
