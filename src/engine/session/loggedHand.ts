import { getLegalActions, type Action } from '../blackjack/actions';
import type { BlackjackInput } from '../blackjack/evaluation';
import type { Card } from '../cards/card';
import {
  addPlayerCard,
  getCurrentHand,
  getCurrentSituation,
  playHandAction,
  UNDEALT_HANDS,
  type PlayerHands,
} from './playerHands';
import type { LoadedSession } from './sessionState';
import type { CardRecipient, Step } from './step';

export interface PendingDecision {
  readonly input: BlackjackInput;
  readonly legalActions: readonly Action[];
}

/** The latest hand entered in the Logger. */
export interface LoggedHand {
  readonly startStepIndex: number;
  readonly playerHands: PlayerHands;
  readonly dealerUp: Card | null;
  /** Cards logged since the hand started that belong to neither the player nor the up card. */
  readonly otherCards: readonly Card[];
  readonly isFinished: boolean;
}

/** Returns null if no hand has started since the last shuffle. */
export function getLoggedHand(steps: readonly Step[]): LoggedHand | null {
  const startStepIndex = steps.findLastIndex(
    (step) => step.kind === 'handStart' || step.kind === 'shuffle',
  );
  if (steps[startStepIndex]?.kind !== 'handStart') return null;

  let playerHands = UNDEALT_HANDS;
  let dealerUp: Card | null = null;
  const otherCards: Card[] = [];
  for (const step of steps.slice(startStepIndex)) {
    if (step.kind === 'decision' && step.action !== 'playOn') {
      playerHands = playHandAction(playerHands, step.action);
    } else if (step.kind === 'card') {
      if (step.recipient === 'player') playerHands = addPlayerCard(playerHands, step.card);
      else if (step.recipient === 'dealer') dealerUp = step.card;
      else otherCards.push(step.card);
    }
  }
  const isFinished = dealerUp !== null && getCurrentHand(playerHands) === undefined;
  return { startStepIndex, playerHands, dealerUp, otherCards, isFinished };
}

/** True if the latest step, count checks and Hold'em hands aside, is a card outside the hand. */
export function isLoggingOtherCards(steps: readonly Step[]): boolean {
  const lastStep = steps.findLast(
    (step) => step.kind !== 'countCheck' && step.kind !== 'holdemHand',
  );
  return lastStep?.kind === 'card' && lastStep.recipient === 'other';
}

/** Who can take the next card. The first entry is the default. */
export function listOpenRecipients(hand: LoggedHand | null): CardRecipient[] {
  const recipients: CardRecipient[] = [];
  if (hand && getCurrentHand(hand.playerHands)?.status === 'awaitingCard')
    recipients.push('player');
  if (hand && hand.dealerUp === null) recipients.push('dealer');
  return [...recipients, 'other'];
}

export function pickRecipient(
  hand: LoggedHand | null,
  preferred: CardRecipient | null,
): CardRecipient {
  const recipients = listOpenRecipients(hand);
  return preferred && recipients.includes(preferred) ? preferred : recipients[0];
}

/** Returns null unless the logged hand awaits an action. */
export function getPendingDecision({ session, state }: LoadedSession): PendingDecision | null {
  const hand = getLoggedHand(session.steps);
  const situation = hand && getCurrentSituation(hand.playerHands, hand.dealerUp);
  if (!situation) return null;
  const rules = session.presetSnapshot;
  return {
    input: { rules, situation, unseen: state.unseen },
    legalActions: getLegalActions(situation, rules),
  };
}
