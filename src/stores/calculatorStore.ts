import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_BLACKJACK_DRAFT,
  type BlackjackDraft,
  type BlackjackTarget,
} from '@/engine/calculator/blackjackDraft';
import {
  amendPresent,
  createEditHistory,
  recordEdit,
  undoEdit,
  type EditGroup,
  type EditHistory,
} from '@/engine/calculator/editHistory';
import { EMPTY_HOLDEM_DRAFT, type HoldemDraft } from '@/engine/calculator/holdemDraft';
import type { EquityMethod } from '@/engine/holdem/methods';
import type { CardLocation } from '@/engine/holdem/validation';
import type { Game } from '@/engine/presets/preset';

interface CalculatorOptions {
  readonly game: Game;
  /** Applies wherever it is offered. Undefined uses each input's default. */
  readonly method: EquityMethod | undefined;
  /** The preset of a fresh blackjack shoe. Null uses the default preset. */
  readonly freshPresetId: string | null;
  /** The session whose shoe the user declined, so that the choice ends with that session. */
  readonly declinedSessionId: string | null;
}

/** The Equity tab's input. It is kept in memory only. */
export interface CalculatorState extends CalculatorOptions {
  readonly holdem: EditHistory<HoldemDraft>;
  readonly blackjack: EditHistory<BlackjackDraft>;
  setOptions(changes: Partial<CalculatorOptions>): void;
  editHoldem(edit: (draft: HoldemDraft) => HoldemDraft, group?: EditGroup): void;
  undoHoldem(): void;
  selectSlot(cursor: CardLocation | null): void;
  editBlackjack(edit: (draft: BlackjackDraft) => BlackjackDraft): void;
  undoBlackjack(): void;
  selectTarget(target: BlackjackTarget): void;
}

export function createCalculatorStore(): StoreApi<CalculatorState> {
  return createStore<CalculatorState>((set) => ({
    game: 'holdem',
    method: undefined,
    freshPresetId: null,
    declinedSessionId: null,
    holdem: createEditHistory(EMPTY_HOLDEM_DRAFT),
    blackjack: createEditHistory(EMPTY_BLACKJACK_DRAFT),

    setOptions: (changes) => set(changes),
    editHoldem: (edit, group) =>
      set(({ holdem }) => ({ holdem: recordEdit(holdem, edit(holdem.present), group) })),
    undoHoldem: () => set(({ holdem }) => ({ holdem: undoEdit(holdem) })),
    selectSlot: (cursor) => set(({ holdem }) => ({ holdem: amendPresent(holdem, { cursor }) })),
    editBlackjack: (edit) =>
      set(({ blackjack }) => ({ blackjack: recordEdit(blackjack, edit(blackjack.present)) })),
    undoBlackjack: () => set(({ blackjack }) => ({ blackjack: undoEdit(blackjack) })),
    selectTarget: (target) =>
      set(({ blackjack }) => ({ blackjack: amendPresent(blackjack, { target }) })),
  }));
}
