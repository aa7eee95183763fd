import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { SituationCards } from '@/components/blackjack/SituationCards';
import { CardRow, TaggedCard } from '@/components/cards/CardRow';
import { DealtCardsTray } from '@/components/cards/DealtCardsTray';
import { LabelledFigure, FigureStrip, getSignColor } from '@/components/common/FigureStrip';
import { FigureText, LabelText } from '@/components/common/Typography';
import { createSituation } from '@/engine/blackjack/actions';
import { parseCardCodes } from '@/engine/cards/card';
import { CARDS_PER_DECK, getHiLoTag, sumHiLoTags } from '@/engine/counting/counts';
import { createFreshShoeInput } from '@/engine/drills/chartQuiz';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { formatWithSign } from '@/engine/text/numbers';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';

const CARDS_BY_TAG = ['2s3h4c5d6s', '7h8c9d', 'TsJhQcKdAs'].map(parseCardCodes);
const EXAMPLE_RUN = parseCardCodes('5h3sKd8c6d');
const EXAMPLE_HAND = createFreshShoeInput(
  SIX_DECK_PRESET,
  createSituation(parseCardCodes('6h5s'), { rank: '6', suit: 'c' }),
);

export function TagsFigure(): ReactNode {
  return (
    <YStack gap="$sm">
      {CARDS_BY_TAG.map((cards) => {
        const tag = getHiLoTag(cards[0]);
        return (
          <XStack key={tag} alignItems="center" gap="$sm">
            <FigureText minWidth={40} size="xl" textAlign="center" color={`$${getSignColor(tag)}`}>
              {formatWithSign(tag)}
            </FigureText>
            <CardRow cards={cards} cardWidth={38} />
          </XStack>
        );
      })}
    </YStack>
  );
}

export function RunningCountFigure(): ReactNode {
  return (
    <>
      <XStack gap={6}>
        {EXAMPLE_RUN.map((card, index) => (
          <YStack key={index} alignItems="center" gap="$sm">
            <TaggedCard card={card} width={47} />
            <FigureText size="xl" color="$goldBright">
              {formatWithSign(sumHiLoTags(EXAMPLE_RUN.slice(0, index + 1)))}
            </FigureText>
          </YStack>
        ))}
      </XStack>
      <LabelText color="$secondary" textAlign="center" paddingHorizontal="$md">
        The count after each card
      </LabelText>
    </>
  );
}

export function TrueCountFigure(): ReactNode {
  return (
    <XStack alignItems="center" gap="$lg">
      <DealtCardsTray
        dealtCount={4 * CARDS_PER_DECK}
        shoeSize={6 * CARDS_PER_DECK}
        width={124}
        hasDeckMarks
      />
      <FigureStrip flexDirection="column" flexWrap="nowrap" paddingHorizontal="$sm">
        <LabelledFigure label="Running" value="+6" color="positive" isFlexible={false} />
        <LabelledFigure label="Decks left" value="÷ 2" isFlexible={false} />
        <LabelledFigure label="True count" value="= +3" color="goldBright" isFlexible={false} />
      </FigureStrip>
    </XStack>
  );
}

export function EvFigure(): ReactNode {
  const evaluation = useBlackjackEvaluation(EXAMPLE_HAND, Infinity);
  const actionEvs = evaluation?.kind === 'exact' ? evaluation.actionEvs : {};
  return (
    <>
      <SituationCards situation={EXAMPLE_HAND.situation} cardWidth={68} />
      <FigureStrip paddingHorizontal="$sm" columnGap="$sm">
        {(['double', 'hit', 'stand'] as const).map((action) => {
          const ev = actionEvs[action];
          return (
            <LabelledFigure
              key={action}
              label={CHOICE_LABELS[action]}
              value={ev === undefined ? '…' : formatWithSign(ev, 2)}
              color={getSignColor(ev ?? 0)}
              isFlexible={false}
            />
          );
        })}
      </FigureStrip>
    </>
  );
}
