import { useState, type ReactNode } from 'react';

import { DealtCardsTray, TRAY_ASPECT_RATIO } from '@/components/cards/DealtCardsTray';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { LabelledFigure, FigureStrip, getSignColor } from '@/components/common/FigureStrip';
import { SwitchRow } from '@/components/common/SwitchRow';
import { CARDS_PER_DECK } from '@/engine/counting/counts';
import { createShoePreset } from '@/engine/drills/drillSession';
import {
  dealTrayQuestions,
  explainTrayAnswer,
  formatDeckFraction,
  gradeTrayAnswer,
  TRAY_SHOE_DECKS,
} from '@/engine/drills/trayQuiz';
import { formatWithSign } from '@/engine/text/numbers';

import { DrillFlow } from '../DrillFlow';
import { FEEDBACK_HEIGHT } from '../run/AnswerFeedback';
import { AnswerTiles } from '../run/AnswerTiles';
import { QuestionLayout } from '../run/QuestionLayout';
import { useQuestionSequence } from '../run/useQuestionSequence';
import { useStageSize } from '../run/useStageSize';
import { NumberTiles } from '../SetupFields';

const TILES_HEIGHT = 168;

interface TrayQuizRunProps {
  readonly shoeDecks: number;
  readonly trayCount: number;
  readonly hasDeckMarks: boolean;
}

function TrayQuizRun({ shoeDecks, trayCount, hasDeckMarks }: TrayQuizRunProps): ReactNode {
  const sequence = useQuestionSequence((random) => dealTrayQuestions(shoeDecks, trayCount, random));
  const { question, answer, submitAnswer } = sequence;
  const { step, dealtCount, decksLeft, runningCount, choices } = question;
  const { width, height } = useStageSize(FEEDBACK_HEIGHT + TILES_HEIGHT);
  const isEstimated = step === 'convert' || answer !== null;

  return (
    <QuestionLayout
      sequence={sequence}
      prompt={
        step === 'estimate'
          ? 'How many decks are left to deal?'
          : 'What is the true count? Round down to a whole number.'
      }
      controls={
        <AnswerTiles
          choices={choices}
          answer={answer}
          onChoose={(choice) => submitAnswer(gradeTrayAnswer(question, choice))}
        />
      }
      explainAnswer={({ expected }) => `The answer is ${expected}. ${explainTrayAnswer(question)}`}
    >
      <FeltSurface
        flexGrow={1}
        flexDirection="row"
        alignItems="center"
        justifyContent="space-evenly"
        paddingVertical="$sm"
      >
        <DealtCardsTray
          dealtCount={dealtCount}
          shoeSize={shoeDecks * CARDS_PER_DECK}
          width={Math.min(width * 0.58, height / TRAY_ASPECT_RATIO)}
          hasDeckMarks={hasDeckMarks || isEstimated}
        />
        <FigureStrip flexDirection="column" flexWrap="nowrap" paddingHorizontal="$sm">
          <LabelledFigure label="Decks in all" value={String(shoeDecks)} isFlexible={false} />
          <LabelledFigure
            label="Running"
            spokenLabel="Running count"
            value={formatWithSign(runningCount)}
            color={getSignColor(runningCount)}
            isFlexible={false}
          />
          <LabelledFigure
            label="Decks left"
            value={isEstimated ? formatDeckFraction(decksLeft) : '?'}
            color="goldBright"
            isFlexible={false}
          />
        </FigureStrip>
      </FeltSurface>
    </QuestionLayout>
  );
}

export function TrayQuizView(): ReactNode {
  const [shoeDecks, setShoeDecks] = useState(6);
  const [trayCount, setTrayCount] = useState(5);
  const [hasDeckMarks, setHasDeckMarks] = useState(true);

  const setupFields = (
    <>
      <NumberTiles
        label="Decks"
        values={TRAY_SHOE_DECKS}
        value={shoeDecks}
        onChange={setShoeDecks}
      />
      <NumberTiles label="Trays" values={[5, 10, 20]} value={trayCount} onChange={setTrayCount} />
      <SwitchRow
        label="Deck marks"
        description="A notch on the tray for each deck"
        value={hasDeckMarks}
        onChange={setHasDeckMarks}
      />
    </>
  );

  return (
    <DrillFlow
      kind="truecount"
      preset={createShoePreset(shoeDecks, false)}
      setupFields={setupFields}
    >
      <TrayQuizRun shoeDecks={shoeDecks} trayCount={trayCount} hasDeckMarks={hasDeckMarks} />
    </DrillFlow>
  );
}
