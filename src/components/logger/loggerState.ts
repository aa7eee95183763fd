import { createContext, use } from 'react';

import type { Action } from '@/engine/blackjack/actions';
import type { Hand } from '@/engine/session/hand';
import {
  getLoggedHand,
  getPendingDecision,
  isLoggingOtherCards,
  pickRecipient,
} from '@/engine/session/loggedHand';
import { isPenetrationReached, type LoadedSession } from '@/engine/session/sessionState';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';

import type { LoggerStatus } from './loggerPrompt';
import { useCountQuestion, type CountQuestion } from './useCountQuestion';
import { useHandLogging, type HandLogging } from './useHandLogging';

/** One instance, so that a component whose list stays empty does not render again. */
const EMPTY_LIST: readonly never[] = [];

interface LoggerState extends LoggerStatus {
  readonly active: LoadedSession;
  readonly isHandInProgress: boolean;
  readonly legalActions: readonly Action[];
  /** The decisions of the latest hand, newest first. */
  readonly handDecisions: readonly Hand[];
  readonly logging: HandLogging;
  readonly countQuestion: CountQuestion;
}

/** Lets a logged card render the parts that show it, and not the screen around them. */
export const LoggerContext = createContext<LoggerState | null>(null);

export function useLogger(): LoggerState {
  const logger = use(LoggerContext);
  if (!logger) throw new Error('useLogger requires a LoggerContext provider');
  return logger;
}

export function useLoggerState(active: LoadedSession): LoggerState {
  const { session, state } = active;
  const logging = useHandLogging();
  const countQuestion = useCountQuestion(active);
  const hand = getLoggedHand(session.steps);
  const isHandInProgress = hand !== null && !hand.isFinished;
  const decision = getPendingDecision(active);
  // Evaluating while the user thinks makes the grade ready when an action is pressed.
  useBlackjackEvaluation(decision?.input ?? null);

  return {
    active,
    logging,
    countQuestion,
    isHandInProgress,
    hand: isHandInProgress || !isLoggingOtherCards(session.steps) ? hand : null,
    recipient: pickRecipient(hand, logging.preferredRecipient),
    legalActions: decision?.legalActions ?? EMPTY_LIST,
    handDecisions: hand
      ? state.hands.filter(({ stepIndex }) => stepIndex > hand.startStepIndex).reverse()
      : EMPTY_LIST,
    isCountAsked: !isHandInProgress && countQuestion.isDue,
    isShuffleSuggested: !isHandInProgress && isPenetrationReached(state, session.presetSnapshot),
  };
}
