import { useState, type ReactNode } from 'react';

import { ActionButtons } from '@/components/blackjack/ActionButtons';
import { OfferButtons } from '@/components/blackjack/OfferButtons';
import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { LabelledFigure, FigureStrip, getSignColor } from '@/components/common/FigureStrip';
import {
  dealDeviationQuestions,
  explainDeviation,
  gradeDeviationAnswer,
  type DeviationQuestion,
} from '@/engine/drills/deviationQuiz';
import { FAB_FOUR, ILLUSTRIOUS_EIGHTEEN, type DealerRule } from '@/engine/drills/deviationTable';
import { createShoePreset } from '@/engine/drills/drillSession';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import type { RandomSource } from '@/engine/random/random';
import type { Choice } from '@/engine/session/hand';
import { formatWithSign } from '@/engine/text/numbers';

import { DrillFlow } from '../DrillFlow';
import { HandStage } from '../run/HandStage';
import { QuestionLayout } from '../run/QuestionLayout';
import { useQuestionSequence } from '../run/useQuestionSequence';
import { NumberTiles } from '../SetupFields';
import { DeviationListPanel } from './DeviationListPanel';

const SET_OPTIONS = [
  { value: ILLUSTRIOUS_EIGHTEEN, label: 'Illustrious 18' },
  { value: FAB_FOUR, label: 'Fab 4' },
  { value: [...ILLUSTRIOUS_EIGHTEEN, ...FAB_FOUR], label: 'Both' },
];
const DEALER_RULE_OPTIONS = listTileOptions<DealerRule>({ s17: 'Stands (S17)', h17: 'Hits (H17)' });
const INSURANCE_CHOICES = ['insure', 'declineInsurance'] as const;

function DeviationQuizRun({
  dealQuestions,
}: {
  dealQuestions(random: RandomSource): DeviationQuestion[];
}): ReactNode {
  const sequence = useQuestionSequence(dealQuestions);
  const { question, answer, submitAnswer } = sequence;
  const { deviation, trueCount, situation, legalActions } = question;
  const isInsurance = deviation.play === 'insure';

  function submitChoice(choice: Choice): void {
    submitAnswer(gradeDeviationAnswer(question, choice));
  }

  const controls = isInsurance ? (
    <OfferButtons choices={INSURANCE_CHOICES} disabled={answer !== null} onChoose={submitChoice} />
  ) : (
    <ActionButtons legalActions={answer ? [] : legalActions} onChoose={submitChoice} />
  );

  return (
    <QuestionLayout
      sequence={sequence}
      prompt={isInsurance ? 'Do you take insurance?' : 'What is the play at this count?'}
      controls={controls}
      explainAnswer={() => explainDeviation(question)}
    >
      <HandStage situation={situation}>
        <FigureStrip padding="$sm">
          <LabelledFigure
            label="True count"
            value={formatWithSign(trueCount)}
            color={getSignColor(trueCount)}
            isFlexible={false}
          />
        </FigureStrip>
      </HandStage>
    </QuestionLayout>
  );
}

export function DeviationQuizView(): ReactNode {
  const [deviations, setDeviations] = useState(ILLUSTRIOUS_EIGHTEEN);
  const [dealerRule, setDealerRule] = useState<DealerRule>('s17');
  const [questionCount, setQuestionCount] = useState(10);

  const setupFields = (
    <>
      <ChoiceTiles
        label="Plays"
        options={SET_OPTIONS}
        value={deviations}
        onChange={setDeviations}
      />
      <ChoiceTiles
        label="Dealer on soft 17"
        options={DEALER_RULE_OPTIONS}
        value={dealerRule}
        onChange={setDealerRule}
      />
      <NumberTiles
        label="Questions"
        values={[10, 20, 50]}
        value={questionCount}
        onChange={setQuestionCount}
      />
    </>
  );

  return (
    <DrillFlow
      kind="indexplays"
      preset={createShoePreset(SIX_DECK_PRESET.decks, dealerRule === 'h17')}
      setupFields={setupFields}
      reference={<DeviationListPanel deviations={deviations} dealerRule={dealerRule} />}
    >
      <DeviationQuizRun
        dealQuestions={(random) =>
          dealDeviationQuestions(deviations, dealerRule, questionCount, random)
        }
      />
    </DrillFlow>
  );
}
