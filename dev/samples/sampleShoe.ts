import { getHandTotal, isDealerHandOpen } from '@/engine/blackjack/hand';
import type { Card } from '@/engine/cards/card';
import type { RulePreset } from '@/engine/presets/preset';
import { shuffleItems, type RandomSource } from '@/engine/random/random';
import { createDecisionStep } from '@/engine/session/hand';
import {
  getLoggedHand,
  getPendingDecision,
  pickRecipient,
  type LoggedHand,
} from '@/engine/session/loggedHand';
import { createSession } from '@/engine/session/session';
import { extendSession, isPenetrationReached, replaySession } from '@/engine/session/sessionState';
import { createCardStep, HAND_START_STEP, type Step } from '@/engine/session/step';
import { buildShoe } from '@/engine/shoe/shoe';

import { pickEnteredCount, pickSamplePlay } from './samplePlayer';

const ROUNDS_PER_COUNT_CHECK = 10;

function isRoundFinished(
  { isFinished, dealerUp, otherCards, playerHands }: LoggedHand,
  preset: RulePreset,
): boolean {
  if (!isFinished || dealerUp === null) return false;
  const hasLiveHand = playerHands.some(
    ({ cards, lastAction }) => lastAction !== 'surrender' && getHandTotal(cards).total <= 21,
  );
  return !hasLiveHand || !isDealerHandOpen([dealerUp, ...otherCards], preset.h17);
}

/** The steps of one shoe played to the cut card in the Logger, with ranks only. */
export function playSampleShoe(
  preset: RulePreset,
  skill: number,
  random: RandomSource,
): readonly Step[] {
  const cards = shuffleItems(random, buildShoe(preset)).map(({ rank }): Card => ({
    rank,
    suit: null,
  }));
  let loaded = replaySession(createSession({ type: 'count', presetSnapshot: preset }, 0, random));

  function createRoundStep(): Step | null {
    const hand = getLoggedHand(loaded.session.steps);
    const card: Card | undefined = cards[loaded.state.cardCount];
    if (!hand || !card || isRoundFinished(hand, preset)) return null;
    const decision = getPendingDecision(loaded);
    if (!decision) return createCardStep(card, pickRecipient(hand, null));
    const { action, evaluation } = pickSamplePlay(decision.input, skill, random);
    return createDecisionStep(decision.input.situation, action, evaluation);
  }

  for (let roundCount = 1; !isPenetrationReached(loaded.state, preset); roundCount++) {
    for (let step: Step | null = HAND_START_STEP; step; step = createRoundStep()) {
      loaded = extendSession(loaded, [step]);
    }
    if (roundCount % ROUNDS_PER_COUNT_CHECK === 0) {
      const enteredCount = pickEnteredCount(loaded.state.runningCount, skill, random);
      loaded = extendSession(loaded, [{ kind: 'countCheck', enteredCount }]);
    }
  }
  return loaded.session.steps;
}
