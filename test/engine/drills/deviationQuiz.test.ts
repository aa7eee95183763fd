import { getHandTotal, isPair } from '@/engine/blackjack/hand';
import {
  dealDeviationQuestions,
  gradeDeviationAnswer,
  type DeviationQuestion,
} from '@/engine/drills/deviationQuiz';
import { FAB_FOUR, ILLUSTRIOUS_EIGHTEEN } from '@/engine/drills/deviationTable';
import { createSeededRandom } from '@/engine/random/random';

import { getPublishedPlay, PUBLISHED_INDEX_ROWS } from '../../fixtures/publishedIndices';

const DEVIATIONS = [...ILLUSTRIOUS_EIGHTEEN, ...FAB_FOUR];

function findPublishedRow({ deviation, situation: { playerCards, dealerUp } }: DeviationQuestion) {
  const total = isPair(playerCards) ? 'TT' : String(getHandTotal(playerCards).total);
  const hand = deviation.play === 'insure' ? 'insurance' : total;
  const upRank = dealerUp.rank.replace(/[JQK]/, 'T');
  return PUBLISHED_INDEX_ROWS.find(
    (row) => row.hand === hand && row.up === upRank && row.play === deviation.play,
  )!;
}

describe.each(['s17', 'h17'] as const)('under %s', (dealerRule) => {
  const questions = dealDeviationQuestions(DEVIATIONS, dealerRule, 2200, createSeededRandom(1));

  test('the first 22 questions cover the 22 published plays', () => {
    expect(new Set(questions.slice(0, 22).map(findPublishedRow))).toEqual(
      new Set(PUBLISHED_INDEX_ROWS),
    );
  });

  test('the expected answer follows the published index', () => {
    const actual = questions.map((question) => gradeDeviationAnswer(question, 'hit').expected);
    expect(actual).toEqual(
      questions.map((question) =>
        getPublishedPlay(findPublishedRow(question), dealerRule, question.trueCount),
      ),
    );
  });

  test('no question is at a count where the sources disagree', () => {
    const otherRulePrefix = dealerRule === 's17' ? 'H17:' : 'S17:';
    const disputedQuestions = questions.filter((question) => {
      const row = findPublishedRow(question);
      if (!row.disputed || row.disputed.startsWith(otherRulePrefix)) return false;
      const otherIndex = Number(/:.*?(-?\d)/.exec(row.disputed)![1]);
      return question.trueCount >= row[dealerRule] !== question.trueCount >= otherIndex;
    });
    expect(disputedQuestions).toEqual([]);
  });

  test('surrender is offered on the Fab 4 only', () => {
    const offers = questions.filter(({ legalActions }) => legalActions.includes('surrender'));
    expect(new Set(offers.map(({ deviation }) => deviation))).toEqual(new Set(FAB_FOUR));
  });

  test('about half of the questions are below their index', () => {
    const belowCount = questions.filter(({ trueCount, index }) => trueCount < index).length;
    expect(belowCount / questions.length).toBeCloseTo(0.5, 1);
  });
});
