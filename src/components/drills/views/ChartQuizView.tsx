import { useState, type ReactNode } from 'react';

import { ActionButtons } from '@/components/blackjack/ActionButtons';
import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { SwitchRow } from '@/components/common/SwitchRow';
import { PresetPicker } from '@/components/presets/PresetPicker';
import { getLegalActions, type Action } from '@/engine/blackjack/actions';
import type { CellAddress } from '@/engine/blackjack/chartCell';
import type { BlackjackInput } from '@/engine/blackjack/evaluation';
import {
  countMissedCells,
  dealChartQuestion,
  explainChartAnswer,
  gradeChartAnswer,
  pickCellsAround,
  pickQuizCells,
  type HandFilter,
} from '@/engine/drills/chartQuiz';
import { getMissWeights } from '@/engine/drills/missWeights';
import type { RandomSource } from '@/engine/random/random';
import { summarizeSession } from '@/engine/session/summary';
import { describeCell } from '@/engine/text/blackjackLabels';
import { formatQuantity } from '@/engine/text/numbers';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';
import { useDefaultPreset } from '@/hooks/useDefaultPreset';
import { useServices } from '@/hooks/useServices';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { useActiveSession } from '@/hooks/useStores';

import { DrillFlow } from '../DrillFlow';
import { HandStage } from '../run/HandStage';
import { QuestionLayout } from '../run/QuestionLayout';
import { useQuestionSequence } from '../run/useQuestionSequence';
import { NumberTiles } from '../SetupFields';

const FILTER_OPTIONS = listTileOptions<HandFilter>({
  all: 'All',
  hard: 'Hard',
  soft: 'Soft',
  pairs: 'Pairs',
});

function ChartQuizRun({
  dealQuestions,
}: {
  dealQuestions(random: RandomSource): BlackjackInput[];
}): ReactNode {
  const { blackjackEvaluator } = useServices();
  const sequence = useQuestionSequence(dealQuestions);
  const { question, answer, submitAnswer } = sequence;
  const legalActions = answer ? [] : getLegalActions(question.situation, question.rules);
  // Calculates while the user thinks, so that grading finds the result cached.
  useBlackjackEvaluation(question);

  function submitAction(action: Action): void {
    submitAnswer(gradeChartAnswer(question, action, blackjackEvaluator.evaluateHand(question)));
  }

  return (
    <QuestionLayout
      sequence={sequence}
      prompt="What is the chart play?"
      controls={<ActionButtons legalActions={legalActions} onChoose={submitAction} />}
      explainAnswer={explainChartAnswer}
    >
      <HandStage situation={question.situation} />
    </QuestionLayout>
  );
}

export function ChartQuizView({
  initialCell,
}: {
  readonly initialCell: CellAddress | null;
}): ReactNode {
  const [preset, setPreset] = useState(useDefaultPreset('blackjack'));
  const [targetCell, setTargetCell] = useState(initialCell);
  const [filter, setFilter] = useState<HandFilter>('all');
  const [questionCount, setQuestionCount] = useState(10);
  const [usesMistakes, setUsesMistakes] = useState(false);
  const active = useActiveSession((state) => state.active);
  const { summaries, status } = useSessionSummaries(usesMistakes ? Infinity : 0);
  const activeSummaries = active ? [summarizeSession(active)] : [];
  const isLoading = usesMistakes && (status === 'unloaded' || status === 'partial');
  const missWeights = getMissWeights(
    usesMistakes && !isLoading ? [...activeSummaries, ...summaries] : [],
  );

  function describeMistakes(): string {
    if (!usesMistakes) return 'Favour the hands you have missed';
    if (isLoading) return 'Reading your history…';
    const cellCount = countMissedCells(filter, missWeights);
    return cellCount === 0
      ? 'None to relearn, so hands are random'
      : `${formatQuantity(cellCount, 'hand')} to relearn`;
  }

  function dealQuestions(random: RandomSource): BlackjackInput[] {
    const cells = targetCell
      ? pickCellsAround(targetCell, questionCount, random)
      : pickQuizCells(filter, missWeights, questionCount, random);
    return cells.map((cell) => dealChartQuestion(cell, preset, random));
  }

  const setupFields = (
    <>
      <PresetPicker game="blackjack" preset={preset} onChange={setPreset} />
      <NumberTiles
        label="Questions"
        values={[10, 20, 50]}
        value={questionCount}
        onChange={setQuestionCount}
      />
      {initialCell && (
        <SwitchRow
          label={`Focus on ${describeCell(initialCell)}`}
          description="Mixed with the hands around it"
          value={targetCell !== null}
          onChange={(isFocused) => setTargetCell(isFocused ? initialCell : null)}
        />
      )}
      {!targetCell && (
        <>
          <ChoiceTiles label="Hands" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          <SwitchRow
            label="My mistakes"
            description={describeMistakes()}
            value={usesMistakes}
            onChange={setUsesMistakes}
          />
        </>
      )}
    </>
  );

  return (
    <DrillFlow
      kind="chartquiz"
      preset={preset}
      setupFields={setupFields}
      isSetupSkipped={initialCell !== null}
      isStartDisabled={isLoading}
    >
      <ChartQuizRun dealQuestions={dealQuestions} />
    </DrillFlow>
  );
}
