import { useState, type ReactNode } from 'react';

import { CaptionText } from '@/components/common/Typography';
import {
  dealRecallRun,
  getRecallSpan,
  gradeRecall,
  isRecallFinished,
} from '@/engine/drills/cardRecall';
import type { DrillAnswer } from '@/engine/drills/drillResult';
import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { useServices } from '@/hooks/useServices';
import { usePreferences } from '@/hooks/useStores';

import { DrillFlow } from '../DrillFlow';
import { FlashPlayer } from '../run/FlashPlayer';
import { useRunControls } from '../run/useRunControls';
import { useRunStopwatch } from '../run/useRunTimers';
import { SpeedStepper } from '../SetupFields';
import { RecallEntry } from './RecallEntry';

function describeNextStep(answers: readonly DrillAnswer[]): string {
  if (isRecallFinished(answers))
    return `That ends the drill, with a span of ${getRecallSpan(answers)}.`;
  return answers.at(-1)?.isCorrect
    ? 'The next run is one card longer.'
    : 'You have one more try at this length.';
}

function CardRecallRun({ speedSec }: { readonly speedSec: number }): ReactNode {
  const { random } = useServices();
  const { finishRun } = useRunControls();
  const [answers, setAnswers] = useState<readonly DrillAnswer[]>([]);
  const [cards, setCards] = useState(() => dealRecallRun([], random));
  const [phase, setPhase] = useState<'dealing' | 'entering' | 'graded'>('dealing');
  const [dealingMs, setDealingMs] = useState(0);
  const entryStopwatch = useRunStopwatch(phase === 'entering');

  function startEntry(runMs: number): void {
    setDealingMs(dealingMs + runMs);
    setPhase('entering');
  }

  function submitAnswer(answer: DrillAnswer): void {
    setAnswers([...answers, answer]);
    setPhase('graded');
  }

  function showNextRun(): void {
    if (isRecallFinished(answers)) {
      const durationMs = dealingMs + entryStopwatch.getElapsedMs();
      finishRun({ answers, speedSec, durationMs, score: getRecallSpan(answers) });
      return;
    }
    setCards(dealRecallRun(answers, random));
    setPhase('dealing');
  }

  return phase === 'dealing' ? (
    <FlashPlayer
      flashes={cards.map((card) => [card])}
      speedSec={speedSec}
      hint={`Remember ${cards.length} cards`}
      onComplete={startEntry}
    />
  ) : (
    <RecallEntry
      cards={cards}
      answer={phase === 'graded' ? answers[answers.length - 1] : null}
      feedbackText={describeNextStep(answers)}
      onSubmit={(entered) => submitAnswer(gradeRecall(cards, entered))}
      onContinue={showNextRun}
    />
  );
}

export function CardRecallView(): ReactNode {
  const [speedSec, setSpeedSec] = useState(usePreferences((state) => state.drillSpeed));
  const setupFields = (
    <>
      <CaptionText>Pace</CaptionText>
      <SpeedStepper kind="recall" value={speedSec} onChange={setSpeedSec} />
    </>
  );

  return (
    <DrillFlow
      kind="recall"
      preset={SINGLE_DECK_PRESET}
      setupFields={setupFields}
      onChangeSpeed={setSpeedSec}
    >
      <CardRecallRun speedSec={speedSec} />
    </DrillFlow>
  );
}
