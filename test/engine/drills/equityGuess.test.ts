import { createDrillSession } from '@/engine/drills/drillSession';
import {
  dealEquitySpots,
  getMeanGuessError,
  getSpotInput,
  gradeEquityGuess,
  GUESS_STREETS,
} from '@/engine/drills/equityGuess';
import { findInputProblems } from '@/engine/holdem/validation';
import { STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import { createSeededRandom } from '@/engine/random/random';
import { decodeSession, encodeSession } from '@/persistence/sessionRecord';

const spots = dealEquitySpots(GUESS_STREETS, 100, createSeededRandom(1));

test('every spot is a legal deal', () => {
  expect(spots.flatMap((spot) => findInputProblems(getSpotInput(spot)))).toEqual([]);
});

test('mixed spots have boards of 0, 3 and 4 cards', () => {
  expect(new Set(spots.map(({ board }) => board.length))).toEqual(new Set([0, 3, 4]));
});

test.each([
  [60, 65, true],
  [60, 55, true],
  [60, 65.1, false],
  [60, 54.9, false],
])('for a guess of %i and an equity of %f, isCorrect is %s', (guess, equity, expected) => {
  expect(gradeEquityGuess(spots[0], guess, equity).isCorrect).toBe(expected);
});

test('high and low guesses do not cancel in the score', () => {
  const answers = [gradeEquityGuess(spots[0], 50, 60.5), gradeEquityGuess(spots[1], 50, 46)];
  expect(getMeanGuessError(answers)).toBe(7.25);
});

test('answers keep their cards through storage', () => {
  const answers = spots.map((spot) => gradeEquityGuess(spot, 50, 60));
  const session = createDrillSession(
    { kind: 'equityguess', preset: STANDARD_HOLDEM_PRESET, startEpochMs: 0 },
    { answers, durationMs: 1234.5 },
    createSeededRandom(1),
  );
  expect(decodeSession(session.id, encodeSession(session)).session.drill?.answers).toEqual(answers);
});
