import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { SituationCards } from '@/components/blackjack/SituationCards';
import { VERDICT_STYLES } from '@/components/blackjack/VerdictBanner';
import { Glyph } from '@/components/common/Glyph';
import { Panel } from '@/components/common/Panel';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { CaptionText, FigureText, StrongText } from '@/components/common/Typography';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import type { Hand } from '@/engine/session/hand';
import { isCostlyError } from '@/engine/session/timeline';
import {
  CHOICE_LABELS,
  describeHand,
  describeWrongChoice,
  VERDICT_LABELS,
} from '@/engine/text/blackjackLabels';
import { formatEvMagnitude, formatTrueCount } from '@/engine/text/numbers';

import { HandEvStrip } from './HandEvStrip';

interface HandEntryProps {
  readonly hand: Hand;
  readonly handNumber: number;
  readonly rules: BlackjackRules;
  onPress(): void;
}

function describeVerdict(hand: Hand): string {
  if (hand.verdict === 'error') return describeWrongChoice(hand);
  return `${CHOICE_LABELS[hand.action]} · ${VERDICT_LABELS[hand.verdict]}`;
}

export function HandEntry({ hand, handNumber, rules, onPress }: HandEntryProps): ReactNode {
  const { glyph, color } = VERDICT_STYLES[hand.verdict];
  const isCostly = isCostlyError(hand);
  const evLoss = hand.evLoss ?? 0;

  return (
    <Touchable onPress={onPress}>
      <Panel
        gap="$sm"
        padding="$md"
        borderColor={isCostly ? '$negative' : '$border'}
        backgroundColor={isCostly ? '$track' : '$panel'}
      >
        <XStack flexWrap="wrap" alignItems="center" gap="$sm">
          <SituationCards situation={hand.situation} />
          <YStack flexGrow={1} flexShrink={1}>
            <StrongText textAlign="right">{describeHand(hand)}</StrongText>
            <CaptionText size="xs" textAlign="right">
              {`Hand ${handNumber} · True\u00A0count\u00A0${formatTrueCount(hand.trueCountAtDecision)}`}
            </CaptionText>
          </YStack>
        </XStack>
        <HandEvStrip hand={hand} rules={rules} />
        <XStack alignItems="center" gap="$sm">
          <Glyph name={glyph} size={18} color={color} />
          <YStack flex={1}>
            <StrongText size="sm" color={`$${color}`}>
              {describeVerdict(hand)}
            </StrongText>
            {evLoss !== 0 && (
              <FigureText size="sm">
                EV {evLoss > 0 ? 'lost' : 'gained'} {formatEvMagnitude(evLoss)}
              </FigureText>
            )}
          </YStack>
          {hand.isHinted && <Tag label="Hinted" />}
          {isCostly && <Tag label="Costly" color="negative" isFilled />}
        </XStack>
      </Panel>
    </Touchable>
  );
}
