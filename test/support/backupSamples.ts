import { parseSuitedCardCodes } from '@/engine/cards/card';
import { SIX_DECK_PRESET, STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import { createSeededRandom } from '@/engine/random/random';
import { createSession, finishSession, type SessionOptions } from '@/engine/session/session';

import { listStorageEntries } from './historyBuilders';
import { logDecision, createEmptySession, logCards, logHand } from './sessionBuilders';

const FIRST_START_MS = Date.UTC(2027, 0, 1, 12);
const MINUTE_MS = 60_000;

/** Cards 2 and K, then 11 against 6, played as a stand. */
const { steps } = logDecision(
  logHand(logCards(createEmptySession(), '2K'), '656'),
  'stand',
).session;

export function createSampleSession(index: number, options: Partial<SessionOptions> = {}) {
  const startMs = FIRST_START_MS + index * MINUTE_MS;
  const allOptions = { type: 'count', presetSnapshot: SIX_DECK_PRESET, steps, ...options } as const;
  return finishSession(
    createSession(allOptions, startMs, createSeededRandom(index)),
    startMs + 30_000,
  );
}

export const SAMPLE_PRESET = {
  ...SIX_DECK_PRESET,
  id: 'two-decks',
  name: 'Two decks',
  decks: 2,
  builtIn: false,
};
export const SAMPLE_RANGE = { id: 'premium', name: 'Premium', hands: ['AA', 'KK', 'AKs'] };
export const SAMPLE_SETTINGS = {
  defaultPresetId: SAMPLE_PRESET.id,
  haptics: false,
  drillSpeed: 0.7,
  showTrueCount: true,
};

export const BLACKJACK_SESSION = {
  ...createSampleSession(0, { label: 'Café evening' }),
  notes: 'Double "11"\nnext time',
};

export const HOLDEM_SESSION = createSampleSession(1, {
  type: 'equity',
  presetSnapshot: STANDARD_HOLDEM_PRESET,
  steps: [
    {
      kind: 'holdemHand',
      hand: {
        variant: 'std52',
        seats: [
          { cards: parseSuitedCardCodes('AsAh'), range: [] },
          { cards: null, range: ['KK', 'QQ'] },
        ],
        board: parseSuitedCardCodes('Ad7c2h9s4d'),
        dead: parseSuitedCardCodes('3c'),
        result: {
          perSeat: [
            { win: 1, tie: 0, equity: 1 },
            { win: 0, tie: 0, equity: 0 },
          ],
          iterations: 12,
          exact: true,
          margin: 0,
        },
        note: 'Top set',
      },
    },
  ],
});

export const DRILL_SESSION = createSampleSession(2, {
  type: 'drill',
  steps: [],
  drill: {
    kind: 'countdeck',
    speedSec: 1,
    items: 1,
    correctCount: 1,
    enteredCount: 0,
    actualCount: 0,
    durationMs: 30_000,
    score: null,
    answers: [
      {
        prompt: 'Final count',
        given: '0',
        expected: '0',
        isCorrect: true,
        cellKey: null,
        evLoss: null,
      },
    ],
  },
});

export const ACTIVE_SESSION = {
  ...createSampleSession(3, { presetSnapshot: SAMPLE_PRESET }),
  endedAt: null,
};

/** The storage of a device that has one record of every kind. */
export const SAMPLE_ENTRIES: [string, string][] = [
  ['settings', JSON.stringify(SAMPLE_SETTINGS)],
  ['presets', JSON.stringify([SAMPLE_PRESET])],
  ['ranges', JSON.stringify([SAMPLE_RANGE])],
  ['activeSessionId', JSON.stringify(ACTIVE_SESSION.id)],
  ...listStorageEntries([BLACKJACK_SESSION, HOLDEM_SESSION, DRILL_SESSION, ACTIVE_SESSION]),
];

/** For comparisons that ignore key order. */
export function parseEntries(entries: Iterable<[string, string]>) {
  return Object.fromEntries([...entries].map(([key, text]) => [key, JSON.parse(text)]));
}
