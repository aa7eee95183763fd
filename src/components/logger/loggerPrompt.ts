import { isNatural } from '@/engine/blackjack/actions';
import type { LoggedHand } from '@/engine/session/loggedHand';
import { getCurrentHand, getCurrentSituation } from '@/engine/session/playerHands';
import type { CardRecipient } from '@/engine/session/step';

export interface LoggerStatus {
  /** Null while no hand is shown. */
  readonly hand: LoggedHand | null;
  readonly recipient: CardRecipient;
  readonly isCountAsked: boolean;
  readonly isShuffleSuggested: boolean;
}

/** Tells the user what the Logger expects next. */
export function getLoggerPrompt(status: LoggerStatus): string {
  const { hand, recipient, isCountAsked, isShuffleSuggested } = status;
  if (isCountAsked) return 'What is the running count?';
  if (isShuffleSuggested) return 'Cut card reached. Time to shuffle';
  if (!hand) return 'Tap each card as it is dealt';
  const { playerHands, dealerUp } = hand;
  if (hand.isFinished) {
    return isNatural(playerHands[0].cards, playerHands.length)
      ? 'Blackjack! There is nothing to decide'
      : 'Hand over. Check it, or keep logging';
  }
  if (getCurrentSituation(playerHands, dealerUp)) return 'Choose your action';
  if (recipient === 'dealer') return 'Tap the dealer’s up card';
  if (recipient === 'other') return 'Logging others’ cards. Tap a slot to go back';

  const currentHand = getCurrentHand(playerHands);
  if (currentHand?.lastAction) return 'Tap the card you drew';
  return currentHand?.cards.length === 0 ? 'Tap your first card' : 'Tap your second card';
}
