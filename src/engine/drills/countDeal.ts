import { RANKS, SUITS, type SuitedCard } from '../cards/card';
import type { DeckVariant } from '../cards/deck';
import { sumHiLoTags } from '../counting/counts';
import { pickInteger, pickItem, shuffleItems, type RandomSource } from '../random/random';
import { createCardStep, type Step } from '../session/step';
import { buildShoe } from '../shoe/shoe';
import { formatWithSign } from '../text/numbers';
import { describeCardRange } from './countReplay';
import { gradeText, type DrillOutcome } from './drillSession';

/** A whole deck always counts to the same figure, so some of its cards are not dealt. */
const HELD_BACK_COUNTS = [8, 9, 10, 11, 12, 13, 14, 15];

/** Cards between stops. Fewer than 8 would count to 0 more than one time in five. */
const MIN_STOP_SPACING = 8;
const MAX_STOP_SPACING = { deck: 16, shoe: 40 } as const;

export interface CountDealOptions {
  /** 0.5 deals from two cards of each rank. */
  readonly deckCount: number;
  readonly variant: DeckVariant;
  readonly cardsPerFlash: 1 | 2;
  readonly hasStops: boolean;
}

interface CountStop {
  /** The number of flashes dealt before the count is asked. */
  readonly flashCount: number;
  readonly runningCount: number;
}

export interface CountDeal {
  readonly flashes: readonly (readonly SuitedCard[])[];
  /** The last stop follows the last flash. */
  readonly stops: readonly CountStop[];
  readonly heldBackCards: readonly SuitedCard[];
}

/** The values of `deckCount` that a shoe of `shoeDecks` offers, shortest first. */
export function listDeckCounts(shoeDecks: number): number[] {
  return [...[0.5, 1, 2].filter((deckCount) => deckCount < shoeDecks), shoeDecks];
}

function shuffleCards(
  { deckCount, variant }: CountDealOptions,
  random: RandomSource,
): SuitedCard[] {
  const shoe = shuffleItems(random, buildShoe({ decks: Math.ceil(deckCount), variant }));
  const cards = RANKS.flatMap((rank) =>
    shoe.filter((card) => card.rank === rank).slice(0, deckCount * SUITS.length),
  );
  return shuffleItems(random, cards);
}

function pickStopPositions(
  { deckCount, cardsPerFlash, hasStops }: CountDealOptions,
  flashCount: number,
  random: RandomSource,
): number[] {
  const minGap = MIN_STOP_SPACING / cardsPerFlash;
  const maxGap = MAX_STOP_SPACING[deckCount > 1 ? 'shoe' : 'deck'] / cardsPerFlash;
  const positions: number[] = [];
  let position = 0;
  while (hasStops && flashCount - position >= 2 * minGap) {
    position += pickInteger(random, minGap, Math.min(maxGap, flashCount - position - minGap));
    positions.push(position);
  }
  return [...positions, flashCount];
}

export function dealCountRun(options: CountDealOptions, random: RandomSource): CountDeal {
  const { cardsPerFlash, hasStops } = options;
  const cards = shuffleCards(options, random);
  const maxHeldBackCount = cards.length - (hasStops ? 2 : 1) * MIN_STOP_SPACING;
  const heldBackCounts = HELD_BACK_COUNTS.filter(
    (count) => count % cardsPerFlash === 0 && count <= maxHeldBackCount,
  );
  const heldBackCards = cards.splice(0, pickItem(random, heldBackCounts));
  const flashes = Array.from({ length: cards.length / cardsPerFlash }, (_, index) =>
    cards.slice(index * cardsPerFlash, (index + 1) * cardsPerFlash),
  );
  const stops = pickStopPositions(options, flashes.length, random).map((flashCount) => ({
    flashCount,
    runningCount: sumHiLoTags(cards.slice(0, flashCount * cardsPerFlash)),
  }));
  return { flashes, stops, heldBackCards };
}

/** `enteredCounts` has one entry per stop. `speedSec` is 0 for a self-paced run. */
export function gradeCountRun(
  { flashes, stops, heldBackCards }: CountDeal,
  enteredCounts: readonly number[],
  { speedSec, durationMs }: { readonly speedSec: number; readonly durationMs: number },
): DrillOutcome {
  const cardsPerFlash = flashes[0].length;
  const steps: Step[] = [];
  const answers = stops.map(({ flashCount, runningCount }, stopIndex) => {
    const startIndex = stops[stopIndex - 1]?.flashCount ?? 0;
    const enteredCount = enteredCounts[stopIndex];
    const cards = flashes.slice(startIndex, flashCount).flat();
    steps.push(...cards.map((card) => createCardStep(card)), { kind: 'countCheck', enteredCount });
    const prompt = describeCardRange(startIndex * cardsPerFlash, flashCount * cardsPerFlash);
    return gradeText(prompt, formatWithSign(enteredCount), formatWithSign(runningCount));
  });
  return {
    answers,
    steps,
    heldBackCards,
    speedSec,
    durationMs,
    enteredCount: enteredCounts[stops.length - 1],
    actualCount: stops[stops.length - 1].runningCount,
    score: speedSec > 0 ? null : Math.round(durationMs / flashes.length) / 1000,
  };
}
