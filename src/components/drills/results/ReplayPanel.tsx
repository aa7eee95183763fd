import { Fragment, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { getSignColor } from '@/components/common/FigureStrip';
import { Hairline, Panel } from '@/components/common/Panel';
import { Tag } from '@/components/common/Tag';
import { CaptionText, StrongText } from '@/components/common/Typography';
import { listReplaySegments } from '@/engine/drills/countReplay';
import type { LoadedSession } from '@/engine/session/sessionState';
import { describeCountCheck } from '@/engine/text/blackjackLabels';
import { formatWithSign } from '@/engine/text/numbers';

import { ReplayTile } from './ReplayTile';

export function ReplayPanel({ loaded }: { readonly loaded: LoadedSession }): ReactNode {
  const legend = (
    <XStack gap="$xs">
      {[1, 0, -1].map((tag) => (
        <Tag key={tag} label={formatWithSign(tag)} color={getSignColor(tag)} isFilled />
      ))}
    </XStack>
  );

  return (
    <Panel heading="Replay" accessory={legend}>
      <CaptionText>Each card has the colour of its tag, with the running count below.</CaptionText>
      {listReplaySegments(loaded).map(({ label, cards, check }) => (
        <Fragment key={check.stepIndex}>
          <Hairline />
          <YStack role="group" aria-label={label} gap="$sm">
            <XStack alignItems="center" gap="$sm">
              <StrongText flex={1}>{label}</StrongText>
              {!check.isCorrect && <Tag label="Count lost here" color="negative" />}
            </XStack>
            <CaptionText color={check.isCorrect ? '$positive' : '$negative'}>
              {describeCountCheck(check)}
            </CaptionText>
            <XStack flexWrap="wrap" columnGap="$xs" rowGap="$sm">
              {cards.map((replayCard, index) => (
                <ReplayTile key={index} {...replayCard} />
              ))}
            </XStack>
          </YStack>
        </Fragment>
      ))}
    </Panel>
  );
}
