import { useState } from 'react';

import type { Action } from '@/engine/blackjack/actions';
import type { Card } from '@/engine/cards/card';
import { createDecisionStep } from '@/engine/session/hand';
import { getLoggedHand, getPendingDecision, pickRecipient } from '@/engine/session/loggedHand';
import { HAND_START_STEP, type CardRecipient } from '@/engine/session/step';
import { useServices } from '@/hooks/useServices';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStores } from '@/hooks/useStores';

import { useCardLogging } from './useCardLogging';

export interface HandLogging {
  /** The user's choice of who takes the next card, or null to follow the order of play. */
  readonly preferredRecipient: CardRecipient | null;
  setPreferredRecipient(recipient: CardRecipient): void;
  logHandCard(card: Card): void;
  startHand(): void;
  logDecision(action: Action): void;
}

export function useHandLogging(): HandLogging {
  const { blackjackEvaluator } = useServices();
  const { activeSession } = useStores();
  const { recordSteps } = useSessionControls();
  const { logCard } = useCardLogging();
  const [preferredRecipient, setPreferredRecipient] = useState<CardRecipient | null>(null);

  function logHandCard(card: Card): void {
    const steps = activeSession.getState().active?.session.steps ?? [];
    const recipient = pickRecipient(getLoggedHand(steps), preferredRecipient);
    if (logCard(card, recipient) && recipient !== 'other') setPreferredRecipient(null);
  }

  function startHand(): void {
    setPreferredRecipient(null);
    const lastStep = activeSession.getState().active?.session.steps.at(-1);
    if (lastStep?.kind !== 'handStart') recordSteps([HAND_START_STEP]);
  }

  function logDecision(action: Action): void {
    const { active } = activeSession.getState();
    const decision = active && getPendingDecision(active);
    if (!decision?.legalActions.includes(action)) return;
    const { input } = decision;
    setPreferredRecipient(null);
    recordSteps([
      createDecisionStep(input.situation, action, blackjackEvaluator.evaluateHand(input)),
    ]);
  }

  return { preferredRecipient, setPreferredRecipient, logHandCard, startHand, logDecision };
}
