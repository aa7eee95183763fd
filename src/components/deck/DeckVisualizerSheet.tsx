import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import type { TrackedShoe } from '@/engine/session/sessionState';
import { getTenDensity, sumRankCounts, type ShoeConfig } from '@/engine/shoe/shoe';
import { formatPercent } from '@/engine/text/numbers';

import { RankBars } from './RankBars';
import { UnseenCardGrid } from './UnseenCardGrid';

const MODE_OPTIONS = listTileOptions({ ranks: 'By rank', exact: 'Exact cards' });

interface DeckVisualizerProps {
  readonly config: ShoeConfig;
  readonly shoe: TrackedShoe;
  /** Opens on the grid of suits. */
  readonly isExactCards: boolean;
}

interface DeckVisualizerSheetProps extends DeckVisualizerProps {
  readonly isOpen: boolean;
  onClose(): void;
}

function DeckVisualizer({ config, shoe, isExactCards }: DeckVisualizerProps): ReactNode {
  const [mode, setMode] = useState<'ranks' | 'exact'>(isExactCards ? 'exact' : 'ranks');
  return (
    <>
      <FigureStrip>
        <LabelledFigure label="Cards left" value={String(sumRankCounts(shoe.unseen))} />
        <LabelledFigure label="Ten density" value={formatPercent(getTenDensity(shoe.unseen))} />
        <LabelledFigure label="Aces left" value={String(shoe.unseen.A)} />
      </FigureStrip>
      {mode === 'ranks' ? (
        <RankBars config={config} unseen={shoe.unseen} />
      ) : (
        <UnseenCardGrid config={config} shoe={shoe} />
      )}
      <ChoiceTiles
        label="View"
        isLabelHidden
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
    </>
  );
}

export function DeckVisualizerSheet({
  isOpen,
  onClose,
  ...props
}: DeckVisualizerSheetProps): ReactNode {
  return (
    <BottomSheet title="Deck Visualizer" isOpen={isOpen} onClose={onClose}>
      <DeckVisualizer {...props} />
    </BottomSheet>
  );
}
