import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Glyph, type GlyphName } from '@/components/common/Glyph';
import { Tag } from '@/components/common/Tag';
import { CaptionText, StrongText } from '@/components/common/Typography';
import type { SessionType } from '@/engine/session/session';
import type { SessionSummary } from '@/engine/session/summary';
import { formatAccuracy, formatQuantity } from '@/engine/text/numbers';
import { formatDateTime } from '@/engine/text/time';

import { formatErrorEv } from './errorEvText';

const TYPE_GLYPHS: Readonly<Record<SessionType, GlyphName>> = {
  count: 'layers',
  drill: 'zap',
  equity: 'percent',
};

interface SessionRowContentProps {
  readonly summary: SessionSummary;
  /** Hides the grades, which an active session may not have revealed yet. */
  readonly isInProgress?: boolean;
}

function RowFigures({ summary, isInProgress }: SessionRowContentProps): ReactNode {
  const { drill, handCount, cardCount, accuracy, errorEv, cellAttempts } = summary;
  const hasAccuracy = accuracy !== null && !isInProgress;
  const hasErrorEv = hasAccuracy && (!drill || cellAttempts.length > 0);
  return (
    <CaptionText>
      {drill ? formatQuantity(drill.items, 'question') : formatQuantity(handCount, 'hand')}
      {!hasAccuracy && cardCount > 0 && ` · ${formatQuantity(cardCount, 'card')}`}
      {hasAccuracy && (
        <>
          {' · '}
          <StrongText size="sm" color={accuracy === 1 ? '$positive' : '$text'}>
            {formatAccuracy(accuracy)}
          </StrongText>
          {' right'}
        </>
      )}
      {hasErrorEv && (
        <>
          {' · Error\u00A0EV\u00A0'}
          <StrongText size="sm" color={errorEv > 0 ? '$negative' : '$text'}>
            {formatErrorEv(summary)}
          </StrongText>
        </>
      )}
    </CaptionText>
  );
}

/** What a list row shows of a session. The caller makes it pressable. */
export function SessionRowContent({ summary, isInProgress }: SessionRowContentProps): ReactNode {
  return (
    <YStack gap={2}>
      <XStack alignItems="center" gap="$sm">
        <Glyph name={TYPE_GLYPHS[summary.type]} size={16} />
        <StrongText flexShrink={1} numberOfLines={1}>
          {summary.title}
        </StrongText>
        {isInProgress && <Tag label="In progress" color="gold" isFilled />}
      </XStack>
      <RowFigures summary={summary} isInProgress={isInProgress} />
      <CaptionText size="xs" color="$muted" numberOfLines={1}>
        {formatDateTime(summary.startedAt)} · {summary.presetName}
      </CaptionText>
    </YStack>
  );
}
