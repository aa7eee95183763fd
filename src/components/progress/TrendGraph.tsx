import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { CaptionText, FigureText, StrongText } from '@/components/common/Typography';
import type { Extent } from '@/components/graphs/graphGeometry';
import { LineGraph, type AxisLabel } from '@/components/graphs/LineGraph';
import { sumValues } from '@/engine/math/arithmetic';
import type { TrendPoint } from '@/engine/progress/trends';
import { formatQuantity } from '@/engine/text/numbers';
import { formatDate } from '@/engine/text/time';

const POINT_RADIUS = 3.5;

interface TrendGraphProps {
  readonly title: string;
  /** At least one point, oldest first. */
  readonly trend: readonly TrendPoint[];
  readonly minExtent: Extent;
  formatValue(value: number): string;
  formatTick?(value: number): string;
}

function listDateLabels(trend: readonly TrendPoint[]): AxisLabel[] {
  const lastIndex = trend.length - 1;
  const firstDate = formatDate(trend[0].firstStartedAt);
  if (lastIndex === 0) return [{ x: 0, text: firstDate, anchor: 'middle' }];
  return [
    { x: 0, text: firstDate, anchor: 'start' },
    { x: lastIndex, text: formatDate(trend[lastIndex].lastStartedAt), anchor: 'end' },
  ];
}

export function TrendGraph({
  title,
  trend,
  minExtent,
  formatValue,
  formatTick,
}: TrendGraphProps): ReactNode {
  const points = trend.map(({ value }, index) => ({ x: index, y: value, radius: POINT_RADIUS }));
  const sessionCount = sumValues(trend.map((point) => point.sessionCount));
  const latestText = formatValue(trend[trend.length - 1].value);
  const firstText = trend.length > 1 ? `, was ${formatValue(trend[0].value)}` : '';

  return (
    <YStack gap="$xs">
      <XStack flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap="$sm">
        <StrongText size="sm">{title}</StrongText>
        <FigureText size="sm" color="$goldBright">
          {latestText}
          <CaptionText>{firstText}</CaptionText>
        </FigureText>
      </XStack>
      <LineGraph
        description={`${title} over ${formatQuantity(sessionCount, 'session')}: ${latestText}${firstText}`}
        points={points}
        minExtent={minExtent}
        formatTick={formatTick ?? formatValue}
        xLabels={listDateLabels(trend)}
        markers={points}
        markerColor="goldBright"
      />
      {sessionCount > trend.length && (
        <CaptionText size="xs" color="$muted">
          {formatQuantity(sessionCount, 'session')}, averaged into {trend.length} points.
        </CaptionText>
      )}
    </YStack>
  );
}
