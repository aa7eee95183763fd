import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Glyph, type GlyphName } from '@/components/common/Glyph';
import { CaptionText, StrongText } from '@/components/common/Typography';
import type { SessionType } from '@/engine/session/session';
import type { SessionSummary } from '@/engine/session/summary';
import { formatAccuracy, formatEvMagnitude, formatQuantity } from '@/engine/text/numbers';
import { formatDateTime } from '@/engine/text/time';

const TYPE_GLYPHS: Readonly<Record<SessionType, GlyphName>> = {
  count: 'layers',
  drill: 'zap',
  equity: 'percent',
};

function describeFigures({
  drill,
  handCount,
  accuracy,
  errorEv,
  cardCount,
  cellAttempts,
}: SessionSummary): string {
  const parts = [
    drill ? formatQuantity(drill.items, 'question') : formatQuantity(handCount, 'hand'),
  ];
  if (accuracy === null) {
    if (cardCount > 0) parts.push(formatQuantity(cardCount, 'card'));
  } else {
    parts.push(`${formatAccuracy(accuracy)} right`);
    if (!drill || cellAttempts.length > 0)
      parts.push(`Error EV\u00A0${formatEvMagnitude(errorEv)}`);
  }
  return parts.join(' · ');
}

/** What a list row shows of a session. The caller makes it pressable. */
export function SessionRowContent({ summary }: { readonly summary: SessionSummary }): ReactNode {
  return (
    <XStack flexGrow={1} flexShrink={1} alignItems="center" gap="$md">
      <Glyph name={TYPE_GLYPHS[summary.type]} />
      <YStack flex={1}>
        <StrongText numberOfLines={1}>{summary.title}</StrongText>
        <CaptionText>{describeFigures(summary)}</CaptionText>
        <CaptionText size="xs" color="$muted" numberOfLines={1}>
          {formatDateTime(summary.startedAt)} · {summary.presetName}
        </CaptionText>
      </YStack>
    </XStack>
  );
}
