import { buildEquityInput } from '@/engine/calculator/holdemInput';
import type { DeckVariant } from '@/engine/cards/deck';
import type { EquityInput } from '@/engine/holdem/equity';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useDefaultPreset } from '@/hooks/useDefaultPreset';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useStores } from '@/hooks/useStores';

interface HoldemInputState {
  readonly input: EquityInput;
  /** The active session, if it is a Hold'em one. */
  readonly loaded: LoadedSession | null;
  readonly defaultVariant: DeckVariant;
}

export function useHoldemInput(): HoldemInputState {
  const { activeSession, calculator } = useStores();
  const draft = useFocusedStore(calculator, (state) => state.holdem.present);
  const loaded = useFocusedStore(activeSession, ({ active }) =>
    active?.session.presetSnapshot.game === 'holdem' ? active : null,
  );
  const defaultPreset = useDefaultPreset('holdem');
  const defaultVariant = (loaded?.session.presetSnapshot ?? defaultPreset).variant;
  const input = buildEquityInput(draft, defaultVariant, loaded?.state.cardsSeen ?? []);
  return { input, loaded, defaultVariant };
}
