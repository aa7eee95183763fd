import type { Action } from '@/engine/blackjack/actions';
import { parseCardCodes } from '@/engine/cards/card';
import { SIX_DECK_PRESET, type RulePreset } from '@/engine/presets/preset';
import { createSeededRandom } from '@/engine/random/random';
import { createDecisionStep } from '@/engine/session/hand';
import { getLoggedHand, getPendingDecision, pickRecipient } from '@/engine/session/loggedHand';
import { createSession } from '@/engine/session/session';
import { extendSession, replaySession, type LoadedSession } from '@/engine/session/sessionState';
import { createCardStep, HAND_START_STEP } from '@/engine/session/step';
import { createBlackjackServices } from '@/services/blackjackServices';

import { createSteppingClock } from '../standIns/steppingClock';

const { blackjackEvaluator } = createBlackjackServices(createSteppingClock(0));

export function createEmptySession(presetSnapshot: RulePreset = SIX_DECK_PRESET) {
  return replaySession(
    createSession({ type: 'count', presetSnapshot }, Date.UTC(2027, 0, 1), createSeededRandom(1)),
  );
}

/** Logs each card of `codes` to its default recipient, as the Logger does. */
export function logCards(loaded: LoadedSession, codes: string) {
  return parseCardCodes(codes).reduce((current, card) => {
    const recipient = pickRecipient(getLoggedHand(current.session.steps), null);
    return extendSession(current, [createCardStep(card, recipient)]);
  }, loaded);
}

/** `codes` is the player's two cards, then the up card. */
export function logHand(loaded: LoadedSession, codes: string) {
  return logCards(extendSession(loaded, [HAND_START_STEP]), codes);
}

export function gradePendingDecision(loaded: LoadedSession, action: Action) {
  const { input } = getPendingDecision(loaded)!;
  return createDecisionStep(input.situation, action, blackjackEvaluator.evaluateHand(input));
}

export function logDecision(loaded: LoadedSession, action: Action) {
  return extendSession(loaded, [gradePendingDecision(loaded, action)]);
}
