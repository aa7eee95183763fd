import { pickInteger, type RandomSource } from '../random/random';

const MIN_CARD_INTERVAL = 6;
const MAX_CARD_INTERVAL = 18;

/** Returns the total number of cards seen at which to ask for the count next. */
export function pickNextCheckCardCount(cardCount: number, random: RandomSource): number {
  return cardCount + pickInteger(random, MIN_CARD_INTERVAL, MAX_CARD_INTERVAL);
}
