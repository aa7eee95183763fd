import { useState } from 'react';

import type { EditGroup } from '@/engine/calculator/editHistory';
import { setSeat } from '@/engine/calculator/holdemDraft';
import { useCalculator } from '@/hooks/useStores';

export type RangeEditor = (
  edit: (range: readonly string[]) => readonly string[],
  group?: EditGroup,
) => void;

interface SeatRange {
  readonly range: readonly string[];
  /** False once every edit made since the caller mounted is undone. */
  readonly canUndo: boolean;
  readonly editRange: RangeEditor;
}

/** Edits go straight to the calculator's seat, so leaving the screen loses none. */
export function useSeatRange(seatIndex: number): SeatRange {
  const { present, past } = useCalculator((state) => state.holdem);
  const editHoldem = useCalculator((state) => state.editHoldem);
  const [initialDraft] = useState(present);

  const editRange: RangeEditor = (edit, group) =>
    editHoldem((draft) => {
      const range = edit(draft.seats[seatIndex].range);
      return setSeat(draft, seatIndex, { cards: null, range });
    }, group);

  return {
    range: present.seats[seatIndex].range,
    canUndo: present !== initialDraft && past.length > 0,
    editRange,
  };
}
