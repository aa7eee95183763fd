import {
  dealRecallRun,
  getRecallSpan,
  gradeRecall,
  isRecallFinished,
} from '@/engine/drills/cardRecall';
import { dealChartQuestion, gradeChartAnswer, pickQuizCells } from '@/engine/drills/chartQuiz';
import { dealCountRun, gradeCountRun } from '@/engine/drills/countDeal';
import { dealDeviationQuestions, gradeDeviationAnswer } from '@/engine/drills/deviationQuiz';
import { ILLUSTRIOUS_EIGHTEEN } from '@/engine/drills/deviationTable';
import type { DrillAnswer, DrillKind } from '@/engine/drills/drillResult';
import { createDrillSession, type DrillOutcome } from '@/engine/drills/drillSession';
import {
  dealEquitySpots,
  getMeanGuessError,
  getSpotInput,
  gradeEquityGuess,
} from '@/engine/drills/equityGuess';
import { dealTrayQuestions, gradeTrayAnswer } from '@/engine/drills/trayQuiz';
import { calculateEquity } from '@/engine/holdem/calculateEquity';
import { clampValue } from '@/engine/math/arithmetic';
import { SIX_DECK_PRESET, STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import { pickInteger, type RandomSource } from '@/engine/random/random';
import type { Session } from '@/engine/session/session';
import { runTaskToCompletion } from '@/engine/tasks/task';

import { pickEnteredCount, pickSamplePlay, shouldMakeError } from './samplePlayer';

const QUESTION_COUNT = 20;

type DrillPlayer = (skill: number, random: RandomSource) => DrillOutcome;

function getFlashSpeed(skill: number): number {
  return Math.round(15 - 11 * skill) / 10;
}

function addDuration(answers: DrillAnswer[], skill: number, random: RandomSource): DrillOutcome {
  return { answers, durationMs: answers.length * (5500 - 3800 * skill + 700 * random()) };
}

/** `candidates` is the graded answer for each choice of one question. */
function pickAnswer(candidates: DrillAnswer[], skill: number, random: RandomSource): DrillAnswer {
  const isCorrect = !shouldMakeError(skill, random);
  return candidates.filter((answer) => answer.isCorrect === isCorrect)[0];
}

function playCountRun(cardsPerFlash: 1 | 2, skill: number, random: RandomSource): DrillOutcome {
  const deal = dealCountRun(
    { deckCount: 1, variant: 'std52', cardsPerFlash, hasStops: true },
    random,
  );
  const enteredCounts = deal.stops.map((stop) =>
    pickEnteredCount(stop.runningCount, skill, random),
  );
  const speedSec = getFlashSpeed(skill);
  return gradeCountRun(deal, enteredCounts, {
    speedSec,
    durationMs: deal.flashes.length * speedSec * 1000,
  });
}

const DRILL_PLAYERS: Readonly<Record<DrillKind, DrillPlayer>> = {
  countdeck: (skill, random) => playCountRun(1, skill, random),
  pairs: (skill, random) => playCountRun(2, skill, random),

  chartquiz(skill, random) {
    const answers = pickQuizCells('all', new Map(), QUESTION_COUNT, random).map((address) => {
      const input = dealChartQuestion(address, SIX_DECK_PRESET, random);
      const { action, evaluation } = pickSamplePlay(input, skill, random);
      return gradeChartAnswer(input, action, evaluation);
    });
    return addDuration(answers, skill, random);
  },

  truecount(skill, random) {
    const questions = dealTrayQuestions(SIX_DECK_PRESET.decks, QUESTION_COUNT / 2, random);
    const answers = questions.map((question) => {
      const candidates = question.choices.map((choice) => gradeTrayAnswer(question, choice));
      return pickAnswer(candidates, skill, random);
    });
    return addDuration(answers, skill, random);
  },

  indexplays(skill, random) {
    const questions = dealDeviationQuestions(ILLUSTRIOUS_EIGHTEEN, 's17', QUESTION_COUNT, random);
    const answers = questions.map((question) => {
      const { play, basePlay } = question.deviation;
      const candidates = [play, basePlay].map((choice) => gradeDeviationAnswer(question, choice));
      return pickAnswer(candidates, skill, random);
    });
    return addDuration(answers, skill, random);
  },

  recall(skill, random) {
    const span = Math.round(3 + 4 * skill + random());
    const answers: DrillAnswer[] = [];
    while (!isRecallFinished(answers)) {
      const cards = dealRecallRun(answers, random);
      answers.push(gradeRecall(cards, cards.length <= span ? cards : [...cards].reverse()));
    }
    const speedSec = getFlashSpeed(skill);
    return { ...addDuration(answers, skill, random), speedSec, score: getRecallSpan(answers) };
  },

  equityguess(skill, random) {
    const maxError = Math.round(14 - 9 * skill);
    const answers = dealEquitySpots(['Flop', 'Turn'], QUESTION_COUNT / 2, random).map((spot) => {
      const { result } = runTaskToCompletion(calculateEquity(getSpotInput(spot)));
      const equityPercent = result.perSeat[0].equity * 100;
      const guess = Math.round(equityPercent) + pickInteger(random, -maxError, maxError);
      return gradeEquityGuess(spot, clampValue(guess, 0, 100), equityPercent);
    });
    return { ...addDuration(answers, skill, random), score: getMeanGuessError(answers) };
  },
};

/** A run of the real drill by a player of `skill` in [0, 1], starting at epoch 0. */
export function createSampleDrill(kind: DrillKind, skill: number, random: RandomSource): Session {
  const preset = kind === 'equityguess' ? STANDARD_HOLDEM_PRESET : SIX_DECK_PRESET;
  return createDrillSession(
    { kind, preset, startEpochMs: 0 },
    DRILL_PLAYERS[kind](skill, random),
    random,
  );
}
