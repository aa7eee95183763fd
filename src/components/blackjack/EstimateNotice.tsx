import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Tag } from '@/components/common/Tag';
import { CaptionText } from '@/components/common/Typography';
import type { EstimateReason } from '@/engine/blackjack/evaluation';
import { ESTIMATE_REASON_LABELS } from '@/engine/text/blackjackLabels';

export function EstimateNotice({ reason }: { readonly reason: EstimateReason }): ReactNode {
  return (
    <XStack alignItems="flex-start" gap="$sm">
      <Tag label="estimated" color="goldBright" />
      <CaptionText flex={1}>
        {ESTIMATE_REASON_LABELS[reason]} This advice comes from the chart alone.
      </CaptionText>
    </XStack>
  );
}
