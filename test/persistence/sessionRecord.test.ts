import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { decodeSession, encodeSession } from '@/persistence/sessionRecord';

import { createEmptySession } from '../support/sessionBuilders';

const { session } = createEmptySession({ ...SINGLE_DECK_PRESET, surrender: 'early' });

function decodeChangedRecord(changes: object) {
  return decodeSession(session.id, { ...encodeSession(session), ...changes });
}

test.each([
  '2 Ks =0 / =-3 /AsK',
  '| p6 p5 u6 65v6:D',
  '| p6 p5 u6 65v6:SD0.83',
  '| pT p6 uT T6vT:SH-1.5e-7',
  '| pT p6 uT T6vT:HHt',
  '| p8s p8h uAd 8s8hvAd:N 8s8hvAd:O 8s8hvAd!?~:P p3c 8s3cvAd*2:H',
])('the log "%s" round-trips', (log) => {
  expect(encodeSession(decodeChangedRecord({ log }).session).log).toBe(log);
});

test.each([
  ['five aces in one deck', { log: 'A A A A A' }],
  ['an unknown token', { log: '2 X' }],
  ['a decision on cards that were not seen', { log: '65v6:D' }],
  ['a split of unequal cards', { log: '| p6 p5 u6 65v6:P' }],
  ['a cost for the chart action', { log: '| p6 p5 u6 65v6:DD0.5' }],
  ['insurance against a six', { log: '| p6 p5 u6 65v6:I' }],
  ['a saved hand with no data', { log: '#' }],
  ['a drill with no result', { type: 'drill' }],
  ['nine decks', { preset: { ...SINGLE_DECK_PRESET, decks: 9 } }],
  ['a newer format', { version: 2 }],
])('rejects %s', (_, changes) => {
  expect(() => decodeChangedRecord(changes)).toThrow();
});
