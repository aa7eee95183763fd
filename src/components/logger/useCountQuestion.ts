import { useState } from 'react';

import { shouldAskForCount } from '@/engine/session/countCheckSchedule';
import type { LoadedSession } from '@/engine/session/sessionState';
import { describeCountCheck } from '@/engine/text/blackjackLabels';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStores } from '@/hooks/useStores';

export interface CountQuestion {
  readonly isDue: boolean;
  /** Only the user opens the pad: one that opened by itself would intercept presses of card keys. */
  readonly isPadOpen: boolean;
  setIsPadOpen(isOpen: boolean): void;
  submitCount(enteredCount: number): void;
  toggleCountHidden(): void;
}

/** The state of "Test me". */
export function useCountQuestion(active: LoadedSession): CountQuestion {
  const { activeSession, toasts } = useStores();
  const { recordSteps } = useSessionControls();
  const [isPadOpen, setIsPadOpen] = useState(false);
  const [revealedCardCount, setRevealedCardCount] = useState(0);

  function submitCount(enteredCount: number): void {
    setIsPadOpen(false);
    if (!recordSteps([{ kind: 'countCheck', enteredCount }])) return;
    const state = activeSession.getState().active?.state;
    const check = state?.countChecks.at(-1);
    if (!state || !check) return;
    // The toast reveals the count, so Undo must not bring this question back.
    setRevealedCardCount(state.cardCount);
    const tone = check.isCorrect ? 'info' : 'error';
    toasts.getState().showToast(describeCountCheck(check), { key: 'countCheck', tone });
  }

  function toggleCountHidden(): void {
    const { active: current, updateSession } = activeSession.getState();
    if (!current) return;
    setRevealedCardCount(current.state.cardCount);
    updateSession({ isCountHidden: !current.session.isCountHidden });
  }

  const isDue = shouldAskForCount(active, revealedCardCount);
  return { isDue, isPadOpen, setIsPadOpen, submitCount, toggleCountHidden };
}
