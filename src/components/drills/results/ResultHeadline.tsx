import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { FeltSurface } from '@/components/cards/FeltSurface';
import type { GlyphName } from '@/components/common/Glyph';
import { Tag } from '@/components/common/Tag';
import { BodyText, TitleText } from '@/components/common/Typography';
import type { DrillTotals } from '@/engine/drills/drillResult';
import { formatQuantity, formatWithSign } from '@/engine/text/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorName } from '@/theme/palette';

import { GlyphDisc } from '../GlyphDisc';

interface Headline {
  readonly title: string;
  readonly detail: string;
  readonly glyph: GlyphName;
  readonly color: ColorName;
}

const CORRECT_STYLE = { glyph: 'check', color: 'positive' } as const;
const WRONG_STYLE = { glyph: 'x', color: 'negative' } as const;
const SCORE_STYLE = { glyph: 'target', color: 'goldBright' } as const;

function getCountHeadline(enteredCount: number, actualCount: number, missCount: number): Headline {
  const countText = `The count was ${formatWithSign(actualCount)}.`;
  if (enteredCount !== actualCount) {
    const detail = `You said ${formatWithSign(enteredCount)}. ${countText}`;
    return { title: 'Wrong', detail, ...WRONG_STYLE };
  }
  const stopText =
    missCount > 0 ? ` You missed ${formatQuantity(missCount, 'stop')} on the way.` : '';
  return { title: 'Correct', detail: countText + stopText, ...CORRECT_STYLE };
}

function getHeadline(drill: DrillTotals): Headline {
  const { kind, enteredCount, actualCount, correctCount, items } = drill;
  const score = drill.score ?? 0;
  const missCount = items - correctCount;
  if (enteredCount !== null && actualCount !== null) {
    return getCountHeadline(enteredCount, actualCount, missCount);
  }
  if (kind === 'recall') {
    const detail = 'Your span is the longest run you logged back in order.';
    return { title: `Span of ${score}`, detail, ...SCORE_STYLE };
  }
  if (kind === 'equityguess') {
    const detail = 'Your average distance from the exact equity.';
    return { title: `${score.toFixed(1)} points off`, detail, ...SCORE_STYLE };
  }
  const title = `${correctCount} of ${items} right`;
  if (missCount === 0) return { title, detail: 'A clean run.', ...CORRECT_STYLE };
  const detail = `${formatQuantity(missCount, 'miss', 'misses')} to look over below.`;
  return { title, detail, ...SCORE_STYLE };
}

interface ResultHeadlineProps {
  readonly drill: DrillTotals;
  readonly isPersonalBest?: boolean;
}

export function ResultHeadline({ drill, isPersonalBest }: ResultHeadlineProps): ReactNode {
  const { title, detail, glyph, color } = getHeadline(drill);
  useAnnouncement(`${title}. ${detail}`);

  return (
    <FeltSurface flexDirection="row" alignItems="center" gap="$lg" padding="$lg">
      <GlyphDisc glyph={glyph} diameter={52} color="onGold" fill={color} />
      <YStack role="alert" flex={1} alignItems="flex-start" gap={2}>
        {isPersonalBest && <Tag label="Personal best" color="gold" isFilled />}
        <TitleText size="xxl">{title}</TitleText>
        <BodyText size="sm">{detail}</BodyText>
      </YStack>
    </FeltSurface>
  );
}
