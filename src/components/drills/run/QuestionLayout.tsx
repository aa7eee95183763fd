import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { DrillAnswer } from '@/engine/drills/drillResult';

import { AdvanceButton } from './AdvanceButton';
import { AnswerFeedback, QuestionPrompt } from './AnswerFeedback';
import { RunLayout } from './RunLayout';
import type { QuestionSequence } from './useQuestionSequence';
import { useRunControls } from './useRunControls';

const AUTO_ADVANCE_MS = 700;

interface QuestionLayoutProps {
  readonly sequence: QuestionSequence<unknown>;
  readonly prompt?: string;
  readonly controls: ReactNode;
  /** The cards. */
  readonly children: ReactNode;
  explainAnswer(answer: DrillAnswer): string;
}

/** The expected answer moves on by itself. Any other stays until the user has read why. */
export function QuestionLayout({
  sequence,
  prompt,
  controls,
  children,
  explainAnswer,
}: QuestionLayoutProps): ReactNode {
  const { questionIndex, questionCount, answer, showNextQuestion } = sequence;
  const { isPaused } = useRunControls();
  const isExpectedAnswer = answer !== null && answer.given === answer.expected;
  const advanceQuestion = useEffectEvent(showNextQuestion);

  useEffect(() => {
    if (!isExpectedAnswer || isPaused) return undefined;
    const timer = setTimeout(() => advanceQuestion(), AUTO_ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [isExpectedAnswer, isPaused, questionIndex]);

  return (
    <RunLayout
      status={`Question ${questionIndex + 1} of ${questionCount}`}
      remainingFraction={1 - questionIndex / questionCount}
      controls={controls}
      controlsKey={questionIndex}
    >
      {children}
      {answer ? (
        <AnswerFeedback isCorrect={answer.isCorrect} detail={explainAnswer(answer)}>
          {!isExpectedAnswer && <AdvanceButton label="Next" onPress={showNextQuestion} />}
        </AnswerFeedback>
      ) : (
        prompt !== undefined && <QuestionPrompt text={prompt} />
      )}
    </RunLayout>
  );
}
