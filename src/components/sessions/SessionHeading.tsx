import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { CaptionText, TitleText } from '@/components/common/Typography';
import type { SessionSummary } from '@/engine/session/summary';
import { formatDateTime } from '@/engine/text/time';

/** A longer title is set smaller, so that it leaves the figures on screen. */
const LONG_TITLE_LENGTH = 24;

export function SessionHeading({ summary }: { readonly summary: SessionSummary }): ReactNode {
  return (
    <YStack>
      <TitleText size={summary.title.length > LONG_TITLE_LENGTH ? 'lg' : 'xxl'} color="$goldBright">
        {summary.title}
      </TitleText>
      <CaptionText>
        {summary.presetName} · {formatDateTime(summary.startedAt)}
      </CaptionText>
    </YStack>
  );
}
