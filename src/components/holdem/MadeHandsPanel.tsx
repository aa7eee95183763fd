import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { CardRow } from '@/components/cards/CardRow';
import { Panel } from '@/components/common/Panel';
import { BodyText, LabelText } from '@/components/common/Typography';
import type { EquityInput, EquityResult, SeatEquity } from '@/engine/holdem/equity';
import { listMadeHands } from '@/engine/holdem/madeHands';
import { FULL_BOARD_SIZE, hasOnlyKnownHands } from '@/engine/holdem/scenario';
import { formatSeatName } from '@/engine/text/holdemLabels';

interface MadeHandsPanelProps {
  readonly input: EquityInput;
  readonly result: EquityResult;
}

function describeShowdown({ win, tie }: SeatEquity): string {
  if (win > 0) return ' wins';
  return tie > 0 ? ' splits' : '';
}

/** Each known hand's best five cards, from the flop on. */
export function MadeHandsPanel({ input, result }: MadeHandsPanelProps): ReactNode {
  const madeHands = listMadeHands(input);
  if (madeHands.every((hand) => hand === null)) return null;
  const isRiver = input.board.length === FULL_BOARD_SIZE;
  const isShowdown = isRiver && hasOnlyKnownHands(input);

  return (
    <Panel heading={isRiver ? 'The five cards that play' : 'Best five so far'} padding="$md">
      {madeHands.map((hand, seatIndex) => {
        const outcome = isShowdown ? describeShowdown(result.perSeat[seatIndex]) : '';
        return (
          hand && (
            <XStack key={seatIndex} alignItems="center" gap="$sm">
              <YStack flex={1}>
                <LabelText color={outcome ? '$positive' : '$muted'}>
                  {formatSeatName(seatIndex) + outcome}
                </LabelText>
                <BodyText size="sm">{hand.name}</BodyText>
              </YStack>
              <CardRow cards={hand.cards} cardWidth={30} gap={2} flexShrink={0} />
            </XStack>
          )
        );
      })}
    </Panel>
  );
}
