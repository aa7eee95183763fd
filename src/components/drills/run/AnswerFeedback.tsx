import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { VERDICT_STYLES } from '@/components/blackjack/VerdictBanner';
import { Glyph } from '@/components/common/Glyph';
import { BodyText, StrongText } from '@/components/common/Typography';
import { VERDICT_LABELS } from '@/engine/text/blackjackLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The feedback and the prompt that it replaces have one height, so that the cards do not move. */
export const FEEDBACK_HEIGHT = 88;

interface AnswerFeedbackProps {
  readonly isCorrect: boolean;
  readonly detail: string;
  /** A button. */
  readonly children?: ReactNode;
}

export function QuestionPrompt({ text }: { readonly text: string }): ReactNode {
  return (
    <YStack minHeight={FEEDBACK_HEIGHT} justifyContent="center" paddingHorizontal="$md">
      <StrongText size="lg" textAlign="center">
        {text}
      </StrongText>
    </YStack>
  );
}

export function AnswerFeedback({ isCorrect, detail, children }: AnswerFeedbackProps): ReactNode {
  const verdict = isCorrect ? 'correct' : 'error';
  const { glyph, color, fill } = VERDICT_STYLES[verdict];
  useAnnouncement(`${VERDICT_LABELS[verdict]}. ${detail}`);

  return (
    <XStack
      minHeight={FEEDBACK_HEIGHT}
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$md"
      borderWidth={1}
      borderColor={`$${color}`}
      backgroundColor={`$${fill}`}
    >
      <YStack role="alert" flex={1} gap={2}>
        <XStack alignItems="center" gap="$sm">
          <Glyph name={glyph} color={color} />
          <StrongText size="lg" color={`$${color}`}>
            {VERDICT_LABELS[verdict]}
          </StrongText>
        </XStack>
        <BodyText size="sm">{detail}</BodyText>
      </YStack>
      {children}
    </XStack>
  );
}
