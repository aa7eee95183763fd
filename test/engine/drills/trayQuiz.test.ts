import {
  dealTrayQuestions,
  formatDeckFraction,
  gradeTrayAnswer,
  TRAY_SHOE_DECKS,
} from '@/engine/drills/trayQuiz';
import { createSeededRandom } from '@/engine/random/random';

describe.each(TRAY_SHOE_DECKS)('with %i decks', (shoeDecks) => {
  const questions = dealTrayQuestions(shoeDecks, 500, createSeededRandom(1));

  test('exactly one choice is correct', () => {
    const correctCounts = questions.map(
      (question) =>
        question.choices.filter((choice) => gradeTrayAnswer(question, choice).isCorrect).length,
    );
    expect(new Set(correctCounts)).toEqual(new Set([1]));
  });

  test('the tray is within two cards of the expected decks', () => {
    const offsets = questions.map(({ decksLeft, dealtCount }) =>
      Math.abs((shoeDecks - decksLeft) * 52 - dealtCount),
    );
    expect(Math.max(...offsets)).toBe(2);
  });
});

test('each tray asks for the estimate and then the conversion', () => {
  const steps = dealTrayQuestions(6, 2, createSeededRandom(1)).map(({ step }) => step);
  expect(steps).toEqual(['estimate', 'convert', 'estimate', 'convert']);
});

test.each([
  [7, 2, '+3'],
  [-7, 2, '−4'],
  [-1, 5.5, '−1'],
  [1, 5.5, '0'],
  [9, 1.5, '+6'],
])('running count %i over %f decks floors to %s', (runningCount, decksLeft, expected) => {
  const [, conversion] = dealTrayQuestions(6, 1, createSeededRandom(1));
  expect(gradeTrayAnswer({ ...conversion, runningCount, decksLeft }, '0').expected).toBe(expected);
});

test.each([
  [0.25, '¼'],
  [2.5, '2½'],
  [3, '3'],
])('%f decks is written %s', (deckCount, expected) => {
  expect(formatDeckFraction(deckCount)).toBe(expected);
});
