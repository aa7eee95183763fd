import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { MeterBar } from '@/components/common/MeterBar';
import { Panel } from '@/components/common/Panel';
import { BodyText, FigureText } from '@/components/common/Typography';
import type { DrillAnswer } from '@/engine/drills/drillResult';

export function GuessComparison({ answer }: { readonly answer: DrillAnswer }): ReactNode {
  const rows = [
    { label: 'Exact equity', percentText: answer.expected, color: 'gold' },
    { label: 'Your guess', percentText: answer.given, color: 'neutral' },
  ] as const;

  return (
    <Panel>
      {rows.map(({ label, percentText, color }) => (
        <YStack key={label} role="group" aria-label={label} gap="$xs">
          <XStack alignItems="center">
            <BodyText flex={1}>{label}</BodyText>
            <FigureText size="xl">{percentText}</FigureText>
          </XStack>
          <XStack>
            <MeterBar fraction={parseFloat(percentText) / 100} color={color} />
          </XStack>
        </YStack>
      ))}
    </Panel>
  );
}
