import { decodeSession, encodeSession } from '@/persistence/sessionRecord';

import { answerRequest, createGame } from '../support/tableBuilders';

const { session } = answerRequest(createGame({ seed: 1 })).loaded;

function decodeChangedRecord(changes: object) {
  return decodeSession(session.id, { ...encodeSession(session), ...changes });
}

test('the cards that a seed deals are part of the storage format', () => {
  expect(encodeSession(session).log).toBe('| p5h uJd pQd');
});

test.each([
  ['another seed', { table: { ...session.table, seed: 2 } }],
  ['another spot count', { table: { ...session.table, spotCount: 2 } }],
  ['a card before any round', { log: 'p5h' }],
  ['an unfinished deal', { log: '| p5h uJd' }],
  ['a new round during a hand', { log: '| p5h uJd pQd |' }],
  ['a shuffle during a hand', { log: '| p5h uJd pQd /' }],
  ['a decision on another hand', { log: '| p5h uJd pQd 5hJdvQd:S Qc' }],
  ['another hole card', { log: '| p5h uJd pQd 5hQdvJd:S Kc' }],
])('an unfinished table record with %s is rejected', (_, changes) => {
  expect(() => decodeChangedRecord(changes)).toThrow(RangeError);
});

test('a finished table record is read without its seed', () => {
  const changes = { table: { ...session.table, seed: 2 }, endedAt: session.startedAt };
  expect(decodeChangedRecord(changes).state.cardCount).toBe(3);
});
