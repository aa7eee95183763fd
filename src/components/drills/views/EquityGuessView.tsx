import { useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { NumberKeypad } from '@/components/blackjack/NumberKeypad';
import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import {
  dealEquitySpots,
  getGuessError,
  getMeanGuessError,
  getSpotInput,
  gradeEquityGuess,
  GUESS_STREETS,
  type GuessStreet,
} from '@/engine/drills/equityGuess';
import { roundSeatEquities } from '@/engine/holdem/rounding';
import { FULL_BOARD_SIZE } from '@/engine/holdem/scenario';
import { STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import { useCalculation } from '@/hooks/useCalculation';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';

import { DrillFlow } from '../DrillFlow';
import { LabelledCards } from '../run/LabelledCards';
import { QuestionLayout } from '../run/QuestionLayout';
import { useQuestionSequence } from '../run/useQuestionSequence';
import { useStageSize } from '../run/useStageSize';
import { NumberTiles } from '../SetupFields';
import { GuessComparison } from './GuessComparison';

/** The number pad, and the labels of the two rows of cards. */
const RESERVED_HEIGHT = 364;

const STREET_OPTIONS = [
  { value: GUESS_STREETS, label: 'Mixed' },
  ...GUESS_STREETS.map((street) => ({ value: [street], label: street })),
];

interface EquityGuessRunProps {
  readonly streets: readonly GuessStreet[];
  readonly spotCount: number;
}

function EquityGuessRun({ streets, spotCount }: EquityGuessRunProps): ReactNode {
  const { equityEvaluator } = useServices();
  const sequence = useQuestionSequence(
    (random) => dealEquitySpots(streets, spotCount, random),
    getMeanGuessError,
  );
  const { question: spot, questionIndex, answer, submitAnswer } = sequence;
  const { result: equityPercent } = useCalculation(String(questionIndex), async ({ signal }) => {
    const report = await equityEvaluator.evaluateEquity(getSpotInput(spot), {
      method: 'exact',
      signal,
    });
    return roundSeatEquities(report.result.perSeat)[0].equityPercent;
  });
  const { width, height } = useStageSize(RESERVED_HEIGHT);
  const cardWidth = Math.min(width / FULL_BOARD_SIZE - SPACE.sm, height / 2 / CARD_ASPECT_RATIO);

  function submitGuess(guessPercent: number): void {
    if (equityPercent !== null) submitAnswer(gradeEquityGuess(spot, guessPercent, equityPercent));
  }

  return (
    <QuestionLayout
      sequence={sequence}
      controls={
        answer ? (
          <GuessComparison answer={answer} />
        ) : (
          <NumberKeypad isPercent isBusy={equityPercent === null} onSubmit={submitGuess} />
        )
      }
      explainAnswer={(graded) =>
        `You were ${getGuessError(graded).toFixed(1)} points from the exact figure.`
      }
    >
      <FeltSurface flexGrow={1} justifyContent="space-evenly" padding="$xs">
        <XStack justifyContent="space-evenly">
          <LabelledCards label="Your hand" cards={spot.playerCards} cardWidth={cardWidth} />
          <LabelledCards label="Opponent" cards={spot.opponentCards} cardWidth={cardWidth} />
        </XStack>
        <LabelledCards
          label="Board"
          cards={spot.board}
          cardWidth={cardWidth}
          slotCount={FULL_BOARD_SIZE}
        />
      </FeltSurface>
    </QuestionLayout>
  );
}

export function EquityGuessView(): ReactNode {
  const [streets, setStreets] = useState(GUESS_STREETS);
  const [spotCount, setSpotCount] = useState(5);

  const setupFields = (
    <>
      <ChoiceTiles label="Street" options={STREET_OPTIONS} value={streets} onChange={setStreets} />
      <NumberTiles
        label="Questions"
        values={[5, 10, 20]}
        value={spotCount}
        onChange={setSpotCount}
      />
    </>
  );

  return (
    <DrillFlow kind="equityguess" preset={STANDARD_HOLDEM_PRESET} setupFields={setupFields}>
      <EquityGuessRun streets={streets} spotCount={spotCount} />
    </DrillFlow>
  );
}
