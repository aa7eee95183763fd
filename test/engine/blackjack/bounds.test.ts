import * as fc from 'fast-check';

import { canHitBeatStand, getStiffStandBound } from '@/engine/blackjack/solver/bounds';
import { getStandReturn } from '@/engine/blackjack/solver/dealer';
import { createShoeState, drawCard } from '@/engine/blackjack/solver/shoeState';

import { createPlainSolver } from './support/plainRecursion';

const RUN_OPTIONS = { seed: 2027, numRuns: 200 };

const valueArbitrary = fc.integer({ min: 1, max: 10 });
const tableArbitrary = fc.record({
  remaining: fc.array(fc.integer({ min: 3, max: 32 }), { minLength: 10, maxLength: 10 }),
  upValue: valueArbitrary,
  h17: fc.boolean(),
});

test('a hit is never ruled out against a return that it beats', () => {
  const property = fc.property(
    tableArbitrary,
    fc.integer({ min: 14, max: 20 }),
    (table, hardTotal) => {
      const solver = createPlainSolver({ ...table, playerValues: [], das: false });
      const hitReturn = solver.getHitGain(hardTotal, false) + solver.getNoBlackjackChance();
      const shoe = createShoeState([0, ...table.remaining], table.upValue, table.h17);

      expect(canHitBeatStand(shoe, hardTotal, hitReturn - 1e-12)).toBe(true);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('standing below 17 never returns more than its bound', () => {
  const property = fc.property(
    tableArbitrary,
    fc.array(valueArbitrary, { maxLength: 3 }),
    (table, values) => {
      const firstShoe = createShoeState([0, ...table.remaining], table.upValue, table.h17);
      const shoe = values.reduce(drawCard, firstShoe);

      expect(getStandReturn(shoe, 16)).toBeLessThanOrEqual(getStiffStandBound(shoe));
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
