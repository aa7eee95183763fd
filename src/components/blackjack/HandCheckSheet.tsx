import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { BottomSheet } from '@/components/common/BottomSheet';
import { CaptionText, HeadingText, StrongText } from '@/components/common/Typography';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import type { Hand } from '@/engine/session/hand';
import { describeHand } from '@/engine/text/blackjackLabels';
import { formatTrueCount } from '@/engine/text/numbers';

import { HandEvs } from './HandEvs';
import { SituationCards } from './SituationCards';
import { VerdictBanner } from './VerdictBanner';

interface HandCheckSheetProps {
  readonly title?: string;
  /** Shown in this order. */
  readonly hands: readonly Hand[];
  readonly rules: BlackjackRules;
  readonly isCountHidden?: boolean;
  readonly isOpen: boolean;
  readonly footer?: ReactNode;
  onClose(): void;
}

export function HandCheckSheet({
  title = 'Check',
  hands,
  rules,
  isCountHidden,
  isOpen,
  footer,
  onClose,
}: HandCheckSheetProps): ReactNode {
  return (
    <BottomSheet title={title} isOpen={isOpen} footer={footer} onClose={onClose}>
      <YStack gap="$xl">
        {hands.map((hand) => (
          <YStack key={hand.stepIndex} gap="$md">
            <XStack alignItems="center" justifyContent="space-between" gap="$md">
              <SituationCards situation={hand.situation} cardWidth={34} />
              <YStack alignItems="flex-end">
                <StrongText>{describeHand(hand)}</StrongText>
                {!isCountHidden && (
                  <CaptionText>True count {formatTrueCount(hand.trueCountAtDecision)}</CaptionText>
                )}
              </YStack>
            </XStack>
            <VerdictBanner hand={hand} />
            <YStack gap="$xs">
              <HeadingText>EV on this shoe</HeadingText>
              <HandEvs hand={hand} rules={rules} />
            </YStack>
          </YStack>
        ))}
      </YStack>
    </BottomSheet>
  );
}
