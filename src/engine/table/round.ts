import { isSurrenderBeforePeek } from '@/engine/blackjack/surrender';

import { createSituation, type Situation } from '../blackjack/actions';
import { getCardValue, getHandTotal, isDealerHandOpen } from '../blackjack/hand';
import type { BlackjackRules } from '../blackjack/rules';
import { canDealerHaveBlackjack } from '../blackjack/values';
import type { Card } from '../cards/card';
import {
  addPlayerCard,
  getCurrentHandIndex,
  getCurrentSituation,
  playHandAction,
  UNDEALT_HANDS,
  type PlayerHand,
  type PlayerHands,
} from '../session/playerHands';
import type { CardStep, DecisionChoice } from '../session/step';
import { findFixedOutcome } from './outcome';

/** In order. The dealer peeks on entering "playerTurn". */
export type TablePhase =
  'initialDeal' | 'earlySurrender' | 'insurance' | 'playerTurn' | 'dealerTurn' | 'finished';

/** What a player at the table can see. It never holds the hole card while that is face down. */
export interface Round {
  readonly phase: TablePhase;
  readonly spots: readonly PlayerHands[];
  /** The spot that takes the next card or decision, or -1 if there is none. */
  readonly spotIndex: number;
  /** The up card first. */
  readonly dealerCards: readonly Card[];
  /** Bust hands whose cards went into a mid-round shuffle. */
  readonly collectedHands: readonly PlayerHand[];
}

export function createRound(spotCount: number): Round {
  const spots = new Array<PlayerHands>(spotCount).fill(UNDEALT_HANDS);
  return { phase: 'initialDeal', spots, spotIndex: 0, dealerCards: [], collectedHands: [] };
}

/** Lists the fields, because V8 is several times slower at spreading the result of a spread. */
function updateRound(round: Round, changes: Partial<Round>): Round {
  const {
    phase = round.phase,
    spots = round.spots,
    spotIndex = round.spotIndex,
    dealerCards = round.dealerCards,
    collectedHands = round.collectedHands,
  } = changes;
  return { phase, spots, spotIndex, dealerCards, collectedHands };
}

export function hasPeek({ dealerCards: [upCard] }: Round): boolean {
  return canDealerHaveBlackjack(getCardValue(upCard));
}

function hasEarlySurrenderPhase(round: Round, rules: BlackjackRules): boolean {
  return isSurrenderBeforePeek(rules, getCardValue(round.dealerCards[0]));
}

function isSpotOpen(hands: PlayerHands): boolean {
  return getCurrentHandIndex(hands) >= 0;
}

function replaceCurrentSpot(round: Round, hands: PlayerHands): Round {
  const spots = round.spots.slice();
  spots[round.spotIndex] = hands;
  return updateRound(round, { spots });
}

/** Gives the turn to the first unfinished spot, or else to the dealer. */
export function passTurn(round: Round): Round {
  const spotIndex = round.spots.findIndex(isSpotOpen);
  return updateRound(round, { phase: spotIndex < 0 ? 'dealerTurn' : 'playerTurn', spotIndex });
}

/** Insurance has the same EV on every spot, so it is one decision a round. */
function offerInsurance(round: Round): Round {
  if (round.dealerCards[0].rank !== 'A') return passTurn(round);
  const spotIndex = round.spots.findIndex(([hand]) => hand.lastAction !== 'surrender');
  return spotIndex < 0 ? passTurn(round) : updateRound(round, { phase: 'insurance', spotIndex });
}

function offerEarlySurrender(round: Round, firstIndex: number): Round {
  const spotIndex = round.spots.findIndex(
    (hands, index) => index >= firstIndex && isSpotOpen(hands),
  );
  return spotIndex < 0
    ? offerInsurance(round)
    : updateRound(round, { phase: 'earlySurrender', spotIndex });
}

function addDealerCard(round: Round, rules: BlackjackRules, card: Card): Round {
  const dealerCards = [...round.dealerCards, card];
  if (round.phase === 'initialDeal') return updateRound(round, { dealerCards });

  const mustDraw =
    isDealerHandOpen(dealerCards, rules.h17) &&
    round.spots.some((hands) => hands.some((hand) => !findFixedOutcome(hand, hands.length)));
  return updateRound(round, {
    phase: mustDraw ? 'dealerTurn' : 'finished',
    spotIndex: -1,
    dealerCards,
  });
}

export function addRoundCard(round: Round, rules: BlackjackRules, step: CardStep): Round {
  if (step.recipient !== 'player') return addDealerCard(round, rules, step.card);

  const hands = addPlayerCard(round.spots[round.spotIndex], step.card);
  const nextRound = replaceCurrentSpot(round, hands);
  if (round.phase !== 'initialDeal') return passTurn(nextRound);

  const spotIndex = (round.spotIndex + 1) % round.spots.length;
  if (spotIndex > 0 || hands[0].cards.length < 2) return updateRound(nextRound, { spotIndex });
  return hasEarlySurrenderPhase(round, rules)
    ? offerEarlySurrender(nextRound, 0)
    : offerInsurance(nextRound);
}

export function addRoundDecision(round: Round, choice: DecisionChoice): Round {
  const hands = round.spots[round.spotIndex];
  const nextRound =
    choice === 'playOn' ? round : replaceCurrentSpot(round, playHandAction(hands, choice));
  return round.phase === 'earlySurrender'
    ? offerEarlySurrender(nextRound, round.spotIndex + 1)
    : passTurn(nextRound);
}

/**
 * Twelve hands can hold every card of a single deck, but not without some of them being bust.
 * Collecting those therefore guarantees that a mid-round shuffle has cards to finish the round.
 */
export function collectBustHands(round: Round): Round {
  const collectedHands = round.spots.flat().filter(({ cards }) => getHandTotal(cards).total > 21);
  return updateRound(round, { collectedHands });
}

export function listFaceUpCards({ spots, collectedHands, dealerCards }: Round): Card[] {
  const hands = spots.flat().filter((hand) => !collectedHands.includes(hand));
  return [...hands.flatMap((hand) => hand.cards), ...dealerCards];
}

/** Returns null unless the round awaits a decision. */
export function getRoundSituation(round: Round, rules: BlackjackRules): Situation | null {
  const { phase, spots, spotIndex, dealerCards } = round;
  if (phase === 'insurance') return createSituation(spots[spotIndex][0].cards, dealerCards[0]);
  if (phase !== 'earlySurrender' && phase !== 'playerTurn') return null;

  const situation = getCurrentSituation(spots[spotIndex], dealerCards[0]);
  const isSurrenderClosed = phase === 'playerTurn' && hasEarlySurrenderPhase(round, rules);
  return situation && isSurrenderClosed ? { ...situation, isSurrenderClosed } : situation;
}
