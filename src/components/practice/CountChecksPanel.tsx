import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Glyph } from '@/components/common/Glyph';
import { Panel } from '@/components/common/Panel';
import { CaptionText, FigureText } from '@/components/common/Typography';
import type { GradedCount } from '@/engine/session/sessionState';
import { describeCountCheck } from '@/engine/text/blackjackLabels';

const MAX_LISTED_MISS_COUNT = 5;

export function CountChecksPanel({
  checks,
}: {
  readonly checks: readonly GradedCount[];
}): ReactNode {
  const misses = checks.filter((check) => !check.isCorrect);
  const score = `${checks.length - misses.length} of ${checks.length} right`;

  return (
    <Panel heading="Count checks" accessory={checks.length > 0 && <FigureText>{score}</FigureText>}>
      {checks.length === 0 && (
        <CaptionText>You were not asked for the count in this session.</CaptionText>
      )}
      {misses.slice(0, MAX_LISTED_MISS_COUNT).map((check) => (
        <XStack key={check.stepIndex} alignItems="center" gap="$sm">
          <Glyph name="x-circle" size={16} color="negative" />
          <CaptionText flex={1}>{describeCountCheck(check)}</CaptionText>
        </XStack>
      ))}
    </Panel>
  );
}
