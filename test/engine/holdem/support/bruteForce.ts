import * as fc from 'fast-check';
import { cardCode, evaluateCardCodes, handRank } from 'phe';

import { formatCardCode, RANKS, type SuitedCard } from '@/engine/cards/card';
import { buildDeck, DECK_VARIANTS } from '@/engine/cards/deck';
import type { EquityInput, Seat } from '@/engine/holdem/equity';
import { HAND_CATEGORIES } from '@/engine/holdem/evaluator/handScore';
import { createSeededRandom, pickInteger, pickItem, shuffleItems } from '@/engine/random/random';

export function listSubsets<Item>(items: readonly Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listSubsets(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Lower is stronger. */
export function getPheStrength(cards: readonly SuitedCard[]): number {
  return evaluateCardCodes(cards.map((card) => cardCode(card.rank, card.suit)));
}

function getHandCode(cards: readonly SuitedCard[]): string {
  const [high, low] = [...cards].sort(
    (left, right) => RANKS.indexOf(right.rank) - RANKS.indexOf(left.rank),
  );
  if (high.rank === low.rank) return high.rank + low.rank;
  return high.rank + low.rank + (high.suit === low.suit ? 's' : 'o');
}

/** Plays out every deal one by one and scores it with phe. Shares no logic with the engine. */
export function calculateByBruteForce({ seats, board, dead, variant }: EquityInput) {
  const known = [...seats.flatMap((seat) => seat.cards ?? []), ...board, ...dead].map(
    formatCardCode,
  );
  const perSeat = seats.map(() => ({ wins: 0, ties: 0, categories: HAND_CATEGORIES.map(() => 0) }));
  let dealCount = 0;

  function recordShowdown(holes: (readonly SuitedCard[])[], fullBoard: SuitedCard[]) {
    const strengths = holes.map((hole) => getPheStrength([...hole, ...fullBoard]));
    const best = Math.min(...strengths);
    const winnerCount = strengths.filter((strength) => strength === best).length;
    strengths.forEach((strength, seatIndex) => {
      perSeat[seatIndex].categories[HAND_CATEGORIES.length - 1 - handRank(strength)]++;
      if (strength === best)
        perSeat[seatIndex][winnerCount === 1 ? 'wins' : 'ties'] += 1 / winnerCount;
    });
    dealCount++;
  }

  function dealSeat(holes: (readonly SuitedCard[])[], deck: SuitedCard[]) {
    if (holes.length === seats.length) {
      for (const runout of listSubsets(deck, 5 - board.length))
        recordShowdown(holes, [...board, ...runout]);
      return;
    }
    const { cards, range } = seats[holes.length];
    const options = cards
      ? [cards]
      : listSubsets(deck, 2).filter((pair) => range.includes(getHandCode(pair)));
    for (const hole of options)
      dealSeat(
        [...holes, hole],
        deck.filter((card) => !hole.includes(card)),
      );
  }

  dealSeat(
    [],
    buildDeck(variant).filter((card) => !known.includes(formatCardCode(card))),
  );
  return { perSeat, dealCount };
}

function buildSmallInput(seed: number): EquityInput {
  const random = createSeededRandom(seed);
  const variant = pickItem(random, DECK_VARIANTS);
  const deck = shuffleItems(random, buildDeck(variant));
  const board = deck.splice(0, pickItem(random, [0, 3, 4, 5]));
  const seatCount = pickItem(random, [2, 2, 2, 3, 3, 4, 5, 6]);
  const rangeCount = pickInteger(random, 0, seatCount);
  const spareCount = pickInteger(random, 0, rangeCount > 2 ? 2 : 6);
  const unseenPairs = listSubsets(
    deck.splice(0, 2 * rangeCount + 5 - board.length + spareCount),
    2,
  );
  const seats = Array.from({ length: seatCount }, (_, seatIndex): Seat => {
    if (seatIndex >= rangeCount) return { cards: deck.splice(0, 2), range: [] };
    const codeCount = pickInteger(random, 1, rangeCount > 2 ? 5 : 12);
    return {
      cards: null,
      range: shuffleItems(random, unseenPairs).slice(0, codeCount).map(getHandCode),
    };
  });
  return { seats: shuffleItems(random, seats), board, dead: deck, variant };
}

/** Any mix of hands and ranges on any street and deck, with most cards dead. May have no deal. */
export const smallInputArbitrary = fc.noBias(fc.nat()).map(buildSmallInput);
