import type { ReactNode } from 'react';

import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Panel } from '@/components/common/Panel';
import { CaptionText } from '@/components/common/Typography';
import type { DeckVariant } from '@/engine/cards/deck';
import { VARIANT_LABELS } from '@/engine/text/presetLabels';
import { useCalculator } from '@/hooks/useStores';

interface DeckOptionsProps {
  readonly variant: DeckVariant;
  /** The variant of the active Hold'em session, or else of the default preset. */
  readonly defaultVariant: DeckVariant;
}

export function DeckOptions({ variant, defaultVariant }: DeckOptionsProps): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);

  function chooseVariant(chosen: DeckVariant): void {
    editHoldem((draft) => ({ ...draft, variant: chosen === defaultVariant ? null : chosen }));
  }

  return (
    <Panel heading="Deck variant" gap="$sm" padding="$md">
      <ChoiceTiles
        label="Deck variant"
        isLabelHidden
        options={listTileOptions(VARIANT_LABELS)}
        value={variant}
        onChange={chooseVariant}
      />
      <CaptionText size="xs" color="$muted">
        It starts as in your Hold’em session or default preset. The Spanish deck has no 10s.
      </CaptionText>
    </Panel>
  );
}
