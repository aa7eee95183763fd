import {
  buildFreshScenario,
  buildSessionScenario,
  isShoeConcealed,
  type BlackjackScenario,
} from '@/engine/calculator/blackjackScenario';
import { enterRank, type BlackjackDraft } from '@/engine/calculator/blackjackDraft';
import type { Rank } from '@/engine/cards/card';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useDefaultPreset, useGamePresets } from '@/hooks/useDefaultPreset';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useCalculator, useStores } from '@/hooks/useStores';

interface BlackjackCalculatorState {
  readonly draft: BlackjackDraft;
  readonly scenario: BlackjackScenario;
  /** The active session, if it is a blackjack one. */
  readonly active: LoadedSession | null;
  readonly isSessionShoe: boolean;
  pressRank(rank: Rank): void;
}

export function useBlackjackScenario(): BlackjackCalculatorState {
  const { activeSession, calculator, toasts } = useStores();
  const active = useFocusedStore(activeSession, (state) =>
    state.active?.session.presetSnapshot.game === 'blackjack' ? state.active : null,
  );
  const storedDraft = useCalculator((state) => state.blackjack.present);
  const freshPresetId = useCalculator((state) => state.freshPresetId);
  const declinedSessionId = useCalculator((state) => state.declinedSessionId);
  const defaultPreset = useDefaultPreset('blackjack');
  const freshPreset =
    useGamePresets('blackjack').find(({ id }) => id === freshPresetId) ?? defaultPreset;
  const isSessionShoe =
    active !== null && active.session.id !== declinedSessionId && !isShoeConcealed(active.session);

  // A session's shoe has no slot for removed cards.
  function resolveTarget(draft: BlackjackDraft): BlackjackDraft {
    return isSessionShoe && draft.target === 'removed' ? { ...draft, target: 'player' } : draft;
  }

  function buildScenario(draft: BlackjackDraft): BlackjackScenario {
    return isSessionShoe
      ? buildSessionScenario(draft, active)
      : buildFreshScenario(draft, freshPreset);
  }

  function pressRank(rank: Rank): void {
    const { blackjack, editBlackjack } = calculator.getState();
    const nextDraft = enterRank(resolveTarget(blackjack.present), rank);
    if (buildScenario(nextDraft).overdrawnRank === rank) {
      toasts.getState().showToast('All of this rank are used');
    } else {
      editBlackjack(() => nextDraft);
    }
  }

  const draft = resolveTarget(storedDraft);
  return { draft, scenario: buildScenario(draft), active, isSessionShoe, pressRank };
}
