import { sumValues } from '@/engine/math/arithmetic';

import type { SuitedCard } from '../cards/card';
import { buildDeck } from '../cards/deck';
import type { EquityInput } from '../holdem/equity';
import { pickItem, shuffleItems, type RandomSource } from '../random/random';
import type { DrillAnswer } from './drillResult';
import { formatAnswerCards, gradeText } from './drillSession';

/** A guess within this many percentage points of the equity counts as right. */
const GUESS_TOLERANCE_POINTS = 5;

const BOARD_SIZES = { Preflop: 0, Flop: 3, Turn: 4 } as const;

export type GuessStreet = keyof typeof BOARD_SIZES;
export const GUESS_STREETS = Object.keys(BOARD_SIZES) as GuessStreet[];

export interface EquitySpot {
  readonly street: GuessStreet;
  readonly playerCards: readonly SuitedCard[];
  readonly opponentCards: readonly SuitedCard[];
  readonly board: readonly SuitedCard[];
}

export function dealEquitySpots(
  streets: readonly GuessStreet[],
  spotCount: number,
  random: RandomSource,
): EquitySpot[] {
  return Array.from({ length: spotCount }, () => {
    const deck = shuffleItems(random, buildDeck('std52'));
    const street = pickItem(random, streets);
    return {
      street,
      playerCards: deck.splice(0, 2),
      opponentCards: deck.splice(0, 2),
      board: deck.splice(0, BOARD_SIZES[street]),
    };
  });
}

/** The player is the first seat. */
export function getSpotInput({ playerCards, opponentCards, board }: EquitySpot): EquityInput {
  const seats = [playerCards, opponentCards].map((cards) => ({ cards, range: [] }));
  return { seats, board, dead: [], variant: 'std52' };
}

/** In percentage points, between the two figures that the user sees. */
export function getGuessError({ given, expected }: DrillAnswer): number {
  return Math.round(Math.abs(parseFloat(given) - parseFloat(expected)) * 10) / 10;
}

export function gradeEquityGuess(
  spot: EquitySpot,
  guessPercent: number,
  equityPercent: number,
): DrillAnswer {
  const answer = gradeText(
    `${spot.street} equity`,
    `${guessPercent}%`,
    `${equityPercent.toFixed(1)}%`,
  );
  return {
    ...answer,
    isCorrect: getGuessError(answer) <= GUESS_TOLERANCE_POINTS,
    cardCodes: formatAnswerCards(spot.playerCards, spot.opponentCards, spot.board),
  };
}

export function getMeanGuessError(answers: readonly DrillAnswer[]): number {
  const errorSum = sumValues(answers.map(getGuessError));
  return Math.round((errorSum / answers.length) * 100) / 100;
}
