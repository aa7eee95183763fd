import { useState, type ReactNode } from 'react';
import { YStack } from 'tamagui';

import { RunProgress } from '@/components/common/RunProgress';
import { BodyText, FigureText } from '@/components/common/Typography';

import { useFlashTimer } from './useRunTimers';

const TICK_COUNT = 3;
const TICK_MS = 500;

interface LeadInProps {
  readonly hint: string;
  onComplete(): void;
}

/** The 3, 2, 1 before cards are dealt. */
export function LeadIn({ hint, onComplete }: LeadInProps): ReactNode {
  const [tickIndex, setTickIndex] = useState(0);
  const remainingCount = TICK_COUNT - tickIndex;

  useFlashTimer(tickIndex, TICK_MS, () => {
    if (remainingCount > 1) setTickIndex(tickIndex + 1);
    else onComplete();
  });

  return (
    <YStack width="60%" gap="$md">
      <FigureText fontSize={72} lineHeight={84} textAlign="center" color="$goldBright">
        {remainingCount}
      </FigureText>
      <RunProgress label="Countdown" progress={remainingCount / TICK_COUNT} />
      <BodyText textAlign="center">{hint}</BodyText>
    </YStack>
  );
}
