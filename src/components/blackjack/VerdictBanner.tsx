import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Glyph, type GlyphName } from '@/components/common/Glyph';
import { BodyText, CaptionText, StrongText } from '@/components/common/Typography';
import type { Hand, Verdict } from '@/engine/session/hand';
import { CHOICE_LABELS, VERDICT_LABELS } from '@/engine/text/blackjackLabels';
import { formatEvDifference } from '@/engine/text/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorName } from '@/theme/palette';

export type GradedChoice = Pick<Hand, 'kind' | 'verdict' | 'action' | 'correctAction' | 'evLoss'>;

export const VERDICT_STYLES: Readonly<
  Record<Verdict, { glyph: GlyphName; color: ColorName; fill: ColorName }>
> = {
  correct: { glyph: 'check-circle', color: 'positive', fill: 'positiveFaint' },
  error: { glyph: 'x-circle', color: 'negative', fill: 'negativeFaint' },
  betterForShoe: { glyph: 'star', color: 'goldBright', fill: 'goldFaint' },
};

function describeCost(evLoss: number): string {
  const amount = formatEvDifference(evLoss);
  const betCount = (Math.abs(evLoss) * 100).toFixed(2);
  return evLoss > 0
    ? `EV lost: ${amount}. Over 100 hands like this, that costs ${betCount} bets.`
    : `EV gained: ${amount}. The cards left in the shoe favour your play, so it is not an error.`;
}

export function VerdictBanner({ hand }: { readonly hand: GradedChoice }): ReactNode {
  const { glyph, color, fill } = VERDICT_STYLES[hand.verdict];
  const verdictText = VERDICT_LABELS[hand.verdict];
  const actionText = `Your action: ${CHOICE_LABELS[hand.action]}`;
  const source = hand.kind === 'insurance' ? 'Best action' : 'Chart action';
  const correctText = `${source}: ${CHOICE_LABELS[hand.correctAction]}`;
  useAnnouncement(`${verdictText}. ${actionText}. ${correctText}.`);

  return (
    <YStack
      role="alert"
      gap="$xs"
      padding="$md"
      borderRadius="$md"
      borderWidth={1}
      borderColor={`$${color}`}
      backgroundColor={`$${fill}`}
    >
      <XStack alignItems="center" gap="$sm">
        <Glyph name={glyph} color={color} />
        <StrongText flex={1} size="lg" color={`$${color}`}>
          {verdictText}
        </StrongText>
      </XStack>
      <XStack flexWrap="wrap" columnGap="$lg">
        <CaptionText fontFamily="$strong" color={`$${color}`}>
          {actionText}
        </CaptionText>
        <CaptionText fontFamily="$strong" color="$positive">
          {correctText}
        </CaptionText>
      </XStack>
      {hand.evLoss !== null && hand.evLoss !== 0 && (
        <BodyText size="sm">{describeCost(hand.evLoss)}</BodyText>
      )}
    </YStack>
  );
}
