import { useState, type ReactNode } from 'react';

import { NumberKeypad } from '@/components/blackjack/NumberKeypad';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { FigureText, TitleText } from '@/components/common/Typography';
import { dealCountRun, gradeCountRun, type CountDealOptions } from '@/engine/drills/countDeal';
import { formatWithSign } from '@/engine/text/numbers';
import { useServices } from '@/hooks/useServices';

import { AdvanceButton } from '../run/AdvanceButton';
import { AnswerFeedback } from '../run/AnswerFeedback';
import { FlashPlayer } from '../run/FlashPlayer';
import { RunLayout } from '../run/RunLayout';
import { useRunControls } from '../run/useRunControls';

interface CountDealRunProps {
  readonly options: CountDealOptions;
  /** 0 lets the user set the pace. */
  readonly speedSec: number;
}

export function CountDealRun({ options, speedSec }: CountDealRunProps): ReactNode {
  const { random } = useServices();
  const { finishRun } = useRunControls();
  const [deal] = useState(() => dealCountRun(options, random));
  const [isDealing, setIsDealing] = useState(true);
  const [stopIndex, setStopIndex] = useState(0);
  const [enteredCounts, setEnteredCounts] = useState<readonly number[]>([]);
  const [durationMs, setDurationMs] = useState(0);
  const stop = deal.stops[stopIndex];
  const previousStop = deal.stops[stopIndex - 1] ?? { flashCount: 0, runningCount: 0 };
  const isLastStop = stopIndex === deal.stops.length - 1;
  const enteredCount = enteredCounts.at(stopIndex);
  const isAnswered = enteredCount !== undefined;
  const countText = formatWithSign(stop.runningCount);

  function askForCount(segmentMs: number): void {
    setDurationMs(durationMs + segmentMs);
    setIsDealing(false);
  }

  function submitCount(count: number): void {
    const counts = [...enteredCounts, count];
    if (isLastStop) finishRun(gradeCountRun(deal, counts, { speedSec, durationMs }));
    else setEnteredCounts(counts);
  }

  function resumeDealing(): void {
    setStopIndex(stopIndex + 1);
    setIsDealing(true);
  }

  if (isDealing) {
    return (
      <FlashPlayer
        flashes={deal.flashes}
        startIndex={previousStop.flashCount}
        endIndex={stop.flashCount}
        speedSec={speedSec}
        hint={`Count from ${formatWithSign(previousStop.runningCount)}`}
        onComplete={askForCount}
      />
    );
  }

  return (
    <RunLayout
      status={isLastStop ? 'Final count' : `Stop ${stopIndex + 1}`}
      remainingFraction={1 - stop.flashCount / deal.flashes.length}
      controlsKey={enteredCounts.length}
      controls={
        isAnswered ? (
          <AdvanceButton label="Continue" onPress={resumeDealing} />
        ) : (
          <NumberKeypad onSubmit={submitCount} />
        )
      }
    >
      <FeltSurface flexGrow={1} justifyContent="center" padding="$lg">
        <TitleText size="xxl" textAlign="center">
          {isAnswered ? 'Carry on from' : 'What is the running count?'}
        </TitleText>
        {isAnswered && (
          <FigureText size="xxxl" textAlign="center" color="$goldBright">
            {countText}
          </FigureText>
        )}
      </FeltSurface>
      {isAnswered && (
        <AnswerFeedback
          isCorrect={enteredCount === stop.runningCount}
          detail={`You said ${formatWithSign(enteredCount)}. The count is ${countText}.`}
        />
      )}
    </RunLayout>
  );
}
