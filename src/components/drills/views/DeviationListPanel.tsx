import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Panel } from '@/components/common/Panel';
import { Tag } from '@/components/common/Tag';
import { BodyText, CaptionText, FigureText } from '@/components/common/Typography';
import { ACTIONS } from '@/engine/blackjack/actions';
import {
  describeDeviationHand,
  DEVIATION_CREDIT,
  type CountDeviation,
  type DealerRule,
} from '@/engine/drills/deviationTable';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { formatWithSign } from '@/engine/text/numbers';

interface DeviationListPanelProps {
  readonly deviations: readonly CountDeviation[];
  readonly dealerRule: DealerRule;
}

export function DeviationListPanel({ deviations, dealerRule }: DeviationListPanelProps): ReactNode {
  return (
    <Panel heading="The indices">
      <CaptionText>{DEVIATION_CREDIT} Make the play at that true count or higher.</CaptionText>
      {deviations.map((deviation, index) => (
        <XStack key={index} alignItems="center" gap="$sm">
          <BodyText flex={1}>{describeDeviationHand(deviation)}</BodyText>
          <Tag
            label={CHOICE_LABELS[deviation.play]}
            color={ACTIONS.find((action) => action === deviation.play) ?? 'gold'}
            isFilled
          />
          <FigureText minWidth={28} textAlign="right">
            {formatWithSign(deviation.indices[dealerRule])}
          </FigureText>
        </XStack>
      ))}
    </Panel>
  );
}
