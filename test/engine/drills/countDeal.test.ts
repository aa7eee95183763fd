import * as fc from 'fast-check';

import { DECK_VARIANTS } from '@/engine/cards/deck';
import { sumHiLoTags } from '@/engine/counting/counts';
import {
  dealCountRun,
  gradeCountRun,
  listDeckCounts,
  type CountDealOptions,
} from '@/engine/drills/countDeal';
import { listReplaySegments } from '@/engine/drills/countReplay';
import { createDrillSession, createShoePreset } from '@/engine/drills/drillSession';
import { createSeededRandom } from '@/engine/random/random';
import { replaySession } from '@/engine/session/sessionState';
import { decodeSession, encodeSession } from '@/persistence/sessionRecord';

const DECK_COUNTS = [0.5, 1, 2, 3, 4, 5, 6, 7, 8];
const FLASH_SIZES = [1, 2] as const;
const ONE_DECK: CountDealOptions = {
  deckCount: 1,
  variant: 'std52',
  cardsPerFlash: 1,
  hasStops: true,
};

/** Answers every stop correctly, except for the one at `wrongStopIndex`. */
function createGradedRun(options: CountDealOptions, seed: number, wrongStopIndex = -1) {
  const random = createSeededRandom(seed);
  const deal = dealCountRun(options, random);
  const counts = deal.stops.map(
    (stop, index) => stop.runningCount + Number(index === wrongStopIndex),
  );
  const outcome = gradeCountRun(deal, counts, {
    speedSec: 0,
    durationMs: deal.flashes.length * 450,
  });
  const preset = {
    ...createShoePreset(Math.ceil(options.deckCount), false),
    variant: options.variant,
  };
  return {
    options,
    deal,
    session: createDrillSession({ kind: 'countdeck', preset, startEpochMs: 0 }, outcome, random),
  };
}

function assertForAnyRun(checkRun: (run: ReturnType<typeof createGradedRun>) => void) {
  const anyOptions = fc.record({
    deckCount: fc.constantFrom(...DECK_COUNTS),
    variant: fc.constantFrom(...DECK_VARIANTS),
    cardsPerFlash: fc.constantFrom(...FLASH_SIZES),
    hasStops: fc.boolean(),
  });
  fc.assert(
    fc.property(anyOptions, fc.integer(), (options, seed) =>
      checkRun(createGradedRun(options, seed)),
    ),
    { seed: 1 },
  );
}

describe.each(DECK_VARIANTS)('with the %s deck', (variant) => {
  // Stops change the number of cards held back in a short run only.
  const cases = FLASH_SIZES.flatMap((cardsPerFlash) => [
    { deckCount: 0.5, cardsPerFlash, hasStops: true },
    ...DECK_COUNTS.map((deckCount) => ({ deckCount, cardsPerFlash, hasStops: false })),
  ]);

  test.each(cases)(
    'at most one run in five ends on 0: $deckCount decks, $cardsPerFlash per flash, stops $hasStops',
    (length) => {
      // The shortest runs are nearest the limit, so they get the largest sample.
      const runCount = Math.round(4000 / length.deckCount);
      const random = createSeededRandom(1);
      const finalCounts = Array.from(
        { length: runCount },
        () => dealCountRun({ ...length, variant }, random).stops[0].runningCount,
      );
      expect(finalCounts.filter((count) => count === 0).length / runCount).toBeLessThanOrEqual(0.2);
    },
  );
});

test('8 to 15 cards are held back', () => {
  assertForAnyRun(({ deal }) => {
    expect([8, 9, 10, 11, 12, 13, 14, 15]).toContain(deal.heldBackCards.length);
  });
});

test('dealt and held-back cards count to 0 per standard deck and +4 per Spanish deck', () => {
  assertForAnyRun(({ deal, options }) => {
    const expected = options.variant === 'std52' ? 0 : 4 * options.deckCount;
    expect(sumHiLoTags([...deal.flashes.flat(), ...deal.heldBackCards])).toBe(expected);
  });
});

test('every flash has cardsPerFlash cards', () => {
  assertForAnyRun(({ deal, options }) => {
    expect(new Set(deal.flashes.map((flash) => flash.length))).toEqual(
      new Set([options.cardsPerFlash]),
    );
  });
});

test('a run has an intermediate stop exactly when hasStops is set', () => {
  assertForAnyRun(({ deal, options }) => {
    expect(deal.stops.length > 1).toBe(options.hasStops);
  });
});

test('stops are at least 8 cards apart', () => {
  assertForAnyRun(({ session }) => {
    const lengths = listReplaySegments(replaySession(session)).map(({ cards }) => cards.length);
    expect(Math.min(...lengths)).toBeGreaterThanOrEqual(8);
  });
});

test('the session log agrees with the count at every stop', () => {
  assertForAnyRun(({ deal, session }) => {
    const actual = replaySession(session).state.countChecks.map((check) => check.actualCount);
    expect(actual).toEqual(deal.stops.map((stop) => stop.runningCount));
  });
});

test('a run is unchanged by storage', () => {
  assertForAnyRun(({ session }) => {
    const record = JSON.parse(JSON.stringify(encodeSession(session)));
    expect(decodeSession(session.id, record).session).toEqual(session);
  });
});

test('items counts the questions asked', () => {
  const { deal, session } = createGradedRun(ONE_DECK, 1, 1);
  expect(session.drill).toMatchObject({
    items: deal.stops.length,
    correctCount: deal.stops.length - 1,
  });
});

test('the replay marks only the segment before a wrong answer', () => {
  const segments = listReplaySegments(replaySession(createGradedRun(ONE_DECK, 1, 1).session));
  expect(segments.filter(({ check }) => !check.isCorrect)).toEqual([segments[1]]);
});

test('a self-paced run scores its mean seconds per flash', () => {
  expect(createGradedRun(ONE_DECK, 1).session.drill?.score).toBe(0.45);
});

test.each([
  [1, [0.5, 1]],
  [2, [0.5, 1, 2]],
  [8, [0.5, 1, 2, 8]],
])('a shoe of %i decks offers the lengths %j', (shoeDecks, expected) => {
  expect(listDeckCounts(shoeDecks)).toEqual(expected);
});
