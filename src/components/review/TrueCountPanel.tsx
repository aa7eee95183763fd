import type { ReactNode } from 'react';

import { Panel } from '@/components/common/Panel';
import { CaptionText, FigureText } from '@/components/common/Typography';
import { getExtent } from '@/components/graphs/graphGeometry';
import { LineGraph } from '@/components/graphs/LineGraph';
import { traceTrueCount } from '@/engine/session/countTrace';
import type { LoadedSession } from '@/engine/session/sessionState';
import { formatQuantity, formatWithSign, formatTrueCount } from '@/engine/text/numbers';

/** Wide enough that every tick is a whole count. */
const MIN_EXTENT = { min: -2, max: 2 };
const MARKER_RADIUS = { error: 4, costlyError: 6.5 } as const;

export function TrueCountPanel({ loaded }: { readonly loaded: LoadedSession }): ReactNode {
  const { trueCounts, shufflePositions, errors } = traceTrueCount(loaded);
  const { min, max } = getExtent(trueCounts);
  const { cardCount } = loaded.state;
  const cardsText = formatQuantity(cardCount, 'card');
  const rangeText = `${formatTrueCount(min)} to ${formatTrueCount(max)}`;
  const legend = [
    errors.length > 0 && 'Dots are wrong plays; large ones were costly.',
    shufflePositions.length > 0 && 'Dashed lines are shuffles.',
  ].filter(Boolean);

  return (
    <Panel
      heading="True count"
      gap="$xs"
      accessory={<FigureText size="sm">{rangeText}</FigureText>}
    >
      <LineGraph
        description={`True count over ${cardsText}: ${rangeText}, with ${formatQuantity(errors.length, 'wrong play')}`}
        points={trueCounts.map((trueCount, position) => ({ x: position, y: trueCount }))}
        minExtent={MIN_EXTENT}
        formatTick={formatWithSign}
        xLabels={[
          { x: 0, text: 'Start', anchor: 'start' },
          { x: cardCount, text: cardsText, anchor: 'end' },
        ]}
        markers={errors.map(({ position, trueCount, isCostly }) => ({
          x: position,
          y: trueCount,
          radius: isCostly ? MARKER_RADIUS.costlyError : MARKER_RADIUS.error,
        }))}
        markerColor="negative"
        dividers={shufflePositions}
      />
      {legend.length > 0 && (
        <CaptionText size="xs" color="$muted">
          {legend.join(' ')}
        </CaptionText>
      )}
    </Panel>
  );
}
