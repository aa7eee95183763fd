import { Fragment, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { CardRow } from '@/components/cards/CardRow';
import { Hairline, Panel } from '@/components/common/Panel';
import { CaptionText, FigureText, StrongText } from '@/components/common/Typography';
import { parseCardCodes } from '@/engine/cards/card';
import type { DrillAnswer } from '@/engine/drills/drillResult';
import { formatEv } from '@/engine/text/numbers';

/** The words before the second and third group of `DrillAnswer.cardCodes`. */
const GROUP_SEPARATORS = ['v', 'on'];

function MissRow({ answer }: { readonly answer: DrillAnswer }): ReactNode {
  return (
    <YStack gap="$xs">
      <XStack alignItems="center" gap="$sm">
        <StrongText flex={1}>{answer.prompt}</StrongText>
        {answer.evLoss !== null && (
          <FigureText size="sm" color="$negative">
            EV {formatEv(-answer.evLoss)}
          </FigureText>
        )}
      </XStack>
      {answer.cardCodes !== undefined && (
        <XStack flexWrap="wrap" alignItems="center" gap="$sm">
          {answer.cardCodes.split(' ').map((codes, index) => (
            <XStack key={index} alignItems="center" gap="$sm">
              {index > 0 && <CaptionText>{GROUP_SEPARATORS[index - 1]}</CaptionText>}
              <CardRow cards={parseCardCodes(codes)} cardWidth={26} gap={2} />
            </XStack>
          ))}
        </XStack>
      )}
      <XStack flexWrap="wrap" columnGap="$lg">
        <CaptionText color="$negative">You said: {answer.given}</CaptionText>
        <CaptionText color="$positive">Answer: {answer.expected}</CaptionText>
      </XStack>
    </YStack>
  );
}

export function MissesPanel({ answers }: { readonly answers: readonly DrillAnswer[] }): ReactNode {
  const misses = answers.filter((answer) => !answer.isCorrect);
  return (
    <Panel heading="Misses">
      {misses.length === 0 && <CaptionText>None. Every answer was right.</CaptionText>}
      {misses.map((answer, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          <MissRow answer={answer} />
        </Fragment>
      ))}
    </Panel>
  );
}
