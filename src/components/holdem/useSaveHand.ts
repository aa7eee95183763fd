import { pickSessionPreset } from '@/engine/calculator/savedHand';
import { createSession, finishSession } from '@/engine/session/session';
import type { SavedEquity, Step } from '@/engine/session/step';
import { useDefaultPreset, useGamePresets } from '@/hooks/useDefaultPreset';
import { useServices } from '@/hooks/useServices';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStores } from '@/hooks/useStores';

export type SaveDestination = 'current' | 'new';

/** The returned function gives false if the active session is full. */
export function useSaveHand(): (hand: SavedEquity, destination: SaveDestination) => boolean {
  const { clock, random } = useServices();
  const { history, toasts } = useStores();
  const { recordSteps } = useSessionControls();
  const presets = [useDefaultPreset('holdem'), ...useGamePresets('holdem')];

  return (hand, destination) => {
    const steps: Step[] = [{ kind: 'holdemHand', hand }];
    if (destination === 'current') {
      if (!recordSteps(steps)) return false;
      toasts.getState().showToast('Hand saved to the current session');
      return true;
    }
    const presetSnapshot = pickSessionPreset(presets, hand.variant);
    const epochMs = clock.getEpochMs();
    const session = createSession({ type: 'equity', presetSnapshot, steps }, epochMs, random);
    history.getState().saveSession(finishSession(session, epochMs));
    toasts.getState().showToast('Hand saved to a new session in History');
    return true;
  };
}
