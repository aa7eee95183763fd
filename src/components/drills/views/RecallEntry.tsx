import { useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { RankKeypad } from '@/components/cards/RankKeypad';
import { Button } from '@/components/common/Button';
import type { Card, Rank } from '@/engine/cards/card';
import type { DrillAnswer } from '@/engine/drills/drillResult';
import { clampValue } from '@/engine/math/arithmetic';
import { useKeyPress } from '@/hooks/useKeyPress';
import { SPACE } from '@/theme/metrics';

import { AdvanceButton } from '../run/AdvanceButton';
import { AnswerFeedback } from '../run/AnswerFeedback';
import { LabelledCards } from '../run/LabelledCards';
import { RunLayout } from '../run/RunLayout';
import { useRunControls } from '../run/useRunControls';
import { useStageSize } from '../run/useStageSize';

const CARD_WIDTH_RANGE = { min: 28, max: 64 } as const;
/** The keypad, the feedback and the labels of the two rows of cards. */
const RESERVED_HEIGHT = 356;

interface RecallEntryProps {
  /** The run that was shown. */
  readonly cards: readonly Card[];
  /** Null until the entry is graded. */
  readonly answer: DrillAnswer | null;
  readonly feedbackText: string;
  onSubmit(entered: readonly Card[]): void;
  onContinue(): void;
}

export function RecallEntry({
  cards,
  answer,
  feedbackText,
  onSubmit,
  onContinue,
}: RecallEntryProps): ReactNode {
  const [entered, setEntered] = useState<readonly Card[]>([]);
  const isEditable = !useRunControls().isPaused && answer === null;
  const { width, height } = useStageSize(RESERVED_HEIGHT);
  const fittedWidth = Math.min(width / cards.length - SPACE.xs, height / 2 / CARD_ASPECT_RATIO);
  const cardWidth = clampValue(fittedWidth, CARD_WIDTH_RANGE.min, CARD_WIDTH_RANGE.max);

  function enterRank(rank: Rank): void {
    setEntered((current) => [...current, { rank, suit: null }].slice(0, cards.length));
  }

  function undoRank(): void {
    setEntered((current) => current.slice(0, -1));
  }

  useKeyPress((key) => {
    const isUndo = isEditable && key === 'backspace';
    if (isUndo) undoRank();
    return isUndo;
  });

  const controls = (
    <>
      <XStack gap="$sm">
        <Button
          label="Undo"
          glyph="rotate-ccw"
          isCompact
          isFlexible
          disabled={!isEditable || entered.length === 0}
          onPress={undoRank}
        />
        <AdvanceButton
          label={answer ? 'Next' : 'Check'}
          isCompact
          isFlexible
          disabled={entered.length < cards.length}
          onPress={answer ? onContinue : () => onSubmit(entered)}
        />
      </XStack>
      <RankKeypad onPressRank={enterRank} />
    </>
  );

  return (
    <RunLayout
      status={`Log ${cards.length} cards in order`}
      remainingFraction={1 - entered.length / cards.length}
      controls={controls}
      controlsKey={answer ? 1 : 0}
    >
      <FeltSurface flexGrow={1} justifyContent="space-evenly" gap="$sm" padding="$sm">
        <LabelledCards
          label="You logged"
          cards={entered}
          cardWidth={cardWidth}
          slotCount={cards.length}
        />
        {answer && <LabelledCards label="The run was" cards={cards} cardWidth={cardWidth} />}
      </FeltSurface>
      {answer && <AnswerFeedback isCorrect={answer.isCorrect} detail={feedbackText} />}
    </RunLayout>
  );
}
