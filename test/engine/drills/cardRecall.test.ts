import { parseCardCodes } from '@/engine/cards/card';
import {
  dealRecallRun,
  getRecallSpan,
  gradeRecall,
  isRecallFinished,
} from '@/engine/drills/cardRecall';
import { gradeText } from '@/engine/drills/drillSession';
import { createSeededRandom } from '@/engine/random/random';

/** `results` has "1" for a success and "0" for a miss. */
function buildAnswers(results: string) {
  return Array.from(results, (result) => gradeText('Run', result, '1'));
}

test.each([
  ['', 3],
  ['0', 3],
  ['1', 4],
  ['101', 5],
])('after results "%s" the run has %i cards', (results, expected) => {
  expect(dealRecallRun(buildAnswers(results), createSeededRandom(1))).toHaveLength(expected);
});

test.each([
  ['00', 0],
  ['100', 3],
  ['101100', 5],
])('results "%s" give a span of %i', (results, expected) => {
  expect(getRecallSpan(buildAnswers(results))).toBe(expected);
});

test.each([
  ['0', false],
  ['010', false],
  ['100', true],
  ['1'.repeat(24), true],
])('after results "%s" isRecallFinished is %s', (results, expected) => {
  expect(isRecallFinished(buildAnswers(results))).toBe(expected);
});

test.each([
  ['KT2', true],
  ['TK2', false],
  ['QT2', false],
])('for KsTh2d, isCorrect of %s is %s', (enteredCodes, expected) => {
  expect(gradeRecall(parseCardCodes('KsTh2d'), parseCardCodes(enteredCodes)).isCorrect).toBe(
    expected,
  );
});
