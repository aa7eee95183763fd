import type { Card } from '../cards/card';
import { pickInteger, type RandomSource } from '../random/random';

export interface LazyShoe {
  readonly size: number;
  /** Always returns the same card for the same `index`. */
  getCard(index: number): Card;
}

/**
 * A Fisher-Yates shuffle that runs only as far as the highest index read. Stored table sessions
 * replay it, so the order for a given `random` is part of the storage format.
 */
export function createLazyShoe(cards: readonly Card[], random: RandomSource): LazyShoe {
  const order = cards.slice();
  let shuffledCount = 0;
  return {
    size: order.length,
    getCard(index) {
      if (index >= order.length) {
        throw new RangeError(`index must be below size ${order.length}, received ${index}`);
      }
      for (; shuffledCount <= index; shuffledCount++) {
        const swapIndex = pickInteger(random, shuffledCount, order.length - 1);
        const card = order[swapIndex];
        order[swapIndex] = order[shuffledCount];
        order[shuffledCount] = card;
      }
      return order[index];
    },
  };
}
