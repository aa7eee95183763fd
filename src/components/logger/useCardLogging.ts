import type { Card } from '@/engine/cards/card';
import { countUnseenCopies } from '@/engine/session/sessionState';
import { createCardStep, FULL_SHUFFLE_STEP, type CardRecipient } from '@/engine/session/step';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStores } from '@/hooks/useStores';

interface CardLogging {
  /** Returns false, and says why, if the card was not logged. */
  logCard(card: Card, recipient?: CardRecipient): boolean;
  shuffleShoe(): void;
}

/** The handlers read the store when called, so presses that outrun rendering are all checked. */
export function useCardLogging(): CardLogging {
  const { activeSession, toasts } = useStores();
  const { recordSteps } = useSessionControls();

  function logCard(card: Card, recipient?: CardRecipient): boolean {
    const { active } = activeSession.getState();
    if (!active) return false;
    if (countUnseenCopies(active.state, active.session.presetSnapshot, card) > 0) {
      return recordSteps([createCardStep(card, recipient)]);
    }
    const isRankUsed = active.state.unseen[card.rank] === 0;
    toasts
      .getState()
      .showToast(isRankUsed ? 'All of this rank are used' : 'That card is already used');
    return false;
  }

  function shuffleShoe(): void {
    if (recordSteps([FULL_SHUFFLE_STEP])) {
      toasts.getState().showToast('Shuffled. Every card is back in play.');
    }
  }

  return { logCard, shuffleShoe };
}
