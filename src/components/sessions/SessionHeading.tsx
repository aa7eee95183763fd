import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { CaptionText, TitleText } from '@/components/common/Typography';
import type { SessionSummary } from '@/engine/session/summary';
import { formatDateTime } from '@/engine/text/time';

export function SessionHeading({ summary }: { readonly summary: SessionSummary }): ReactNode {
  return (
    <YStack>
      <TitleText size="xxl" color="$goldBright">
        {summary.title}
      </TitleText>
      <CaptionText>
        {summary.presetName} · {formatDateTime(summary.startedAt)}
      </CaptionText>
    </YStack>
  );
}
