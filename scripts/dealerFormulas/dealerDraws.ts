import { ACE_VALUE, CARD_VALUES, getBestTotal, shouldDealerDraw } from '@/engine/blackjack/values';

/** A multiset of cards, the hole card included, with which the dealer stands. */
export interface DealerDraw {
  /** In ascending order. */
  readonly values: readonly number[];
  readonly total: number;
  /** The number of sequences of `values` that the dealer draws to the end. */
  sequenceCount: number;
}

/** Lists every draw that ends on 17 to 21 and is not a blackjack. */
export function listDealerDraws(upValue: number, h17: boolean): DealerDraw[] {
  const draws = new Map<string, DealerDraw>();

  function visitSequence(sequence: readonly number[], hardTotal: number, hasAce: boolean): void {
    if (shouldDealerDraw(hardTotal, hasAce, h17)) {
      for (const value of CARD_VALUES) {
        visitSequence([...sequence, value], hardTotal + value, hasAce || value === ACE_VALUE);
      }
      return;
    }
    const total = getBestTotal(hardTotal, hasAce);
    if (total > 21 || (total === 21 && sequence.length === 1)) return;

    const values = [...sequence].sort((left, right) => left - right);
    const draw = draws.get(values.join()) ?? { values, total, sequenceCount: 0 };
    draw.sequenceCount += 1;
    draws.set(values.join(), draw);
  }

  visitSequence([], upValue, upValue === ACE_VALUE);
  return [...draws.values()];
}
