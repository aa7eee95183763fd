import { useState } from 'react';

import type { DrillAnswer } from '@/engine/drills/drillResult';
import type { RandomSource } from '@/engine/random/random';
import { useServices } from '@/hooks/useServices';

import { useRunControls } from './useRunControls';
import { useRunStopwatch } from './useRunTimers';

export interface QuestionSequence<Question> {
  readonly question: Question;
  readonly questionIndex: number;
  readonly questionCount: number;
  /** Null until `question` is answered. */
  readonly answer: DrillAnswer | null;
  /** Only the first answer to a question counts. */
  submitAnswer(answer: DrillAnswer): void;
  /** Finishes the run after the last question. */
  showNextQuestion(): void;
}

/** Asks each dealt question in turn, and times only the wait for an answer. */
export function useQuestionSequence<Question>(
  dealQuestions: (random: RandomSource) => readonly Question[],
  getScore?: (answers: readonly DrillAnswer[]) => number,
): QuestionSequence<Question> {
  const { random } = useServices();
  const { finishRun } = useRunControls();
  const [questions] = useState(() => dealQuestions(random));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<readonly DrillAnswer[]>([]);
  const answer = answers.at(questionIndex) ?? null;
  const stopwatch = useRunStopwatch(answer === null);

  function submitAnswer(submitted: DrillAnswer): void {
    setAnswers((current) => (current.length === questionIndex ? [...current, submitted] : current));
  }

  function showNextQuestion(): void {
    if (questionIndex + 1 < questions.length) setQuestionIndex(questionIndex + 1);
    else
      finishRun({
        answers,
        durationMs: stopwatch.getElapsedMs(),
        score: getScore?.(answers) ?? null,
      });
  }

  const question = questions[questionIndex];
  const questionCount = questions.length;
  return { question, questionIndex, questionCount, answer, submitAnswer, showNextQuestion };
}
