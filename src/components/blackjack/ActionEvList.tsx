import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { getSignColor } from '@/components/common/FigureStrip';
import { Tag } from '@/components/common/Tag';
import { CaptionText, FigureText } from '@/components/common/Typography';
import type { Action } from '@/engine/blackjack/actions';
import type { ActionEvs } from '@/engine/blackjack/evaluation';
import type { Choice } from '@/engine/session/hand';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { rankActionEvs } from '@/engine/text/chartExplanation';
import { formatEv } from '@/engine/text/numbers';

interface ActionEvListProps {
  readonly actionEvs: ActionEvs;
  readonly chartAction: Action;
  readonly isBeforePeek: boolean;
  readonly chosenAction?: Choice;
}

/** The EV of every legal action, best first. */
export function ActionEvList({
  actionEvs,
  chartAction,
  isBeforePeek,
  chosenAction,
}: ActionEvListProps): ReactNode {
  return (
    <YStack gap="$sm">
      <YStack role="list">
        {rankActionEvs(actionEvs).map(({ action, ev }) => (
          <XStack
            key={action}
            role="listitem"
            minHeight={38}
            alignItems="center"
            gap="$sm"
            borderBottomWidth={1}
            borderColor="$border"
          >
            <Tag label={CHOICE_LABELS[action]} color={action} isFilled />
            <CaptionText flex={1}>
              {[action === chartAction && 'Chart play', action === chosenAction && 'Your play']
                .filter(Boolean)
                .join(' · ')}
            </CaptionText>
            <FigureText color={`$${getSignColor(ev)}`}>{formatEv(ev)}</FigureText>
          </XStack>
        ))}
      </YStack>
      <CaptionText size="xs" color="$muted">
        EV is what a play wins or loses on average, in bets: −0.5 loses half a bet.
        {isBeforePeek &&
          ' Early surrender comes before the peek, so these include the risk of a dealer blackjack.'}
      </CaptionText>
    </YStack>
  );
}
