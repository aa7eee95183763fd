import * as fc from 'fast-check';

import type { SeatEquity } from '@/engine/holdem/equity';
import { roundMarginPercent, roundSeatEquities } from '@/engine/holdem/rounding';
import { sumValues } from '@/engine/math/arithmetic';

const perSeatArbitrary = fc
  .array(fc.tuple(fc.nat(5000), fc.nat(5000)), { minLength: 2, maxLength: 6 })
  .filter((pots) => sumValues(pots.flat()) > 0)
  .map((pots) => {
    const total = sumValues(pots.flat());
    return pots.map(([wins, ties]) => ({
      win: wins / total,
      tie: ties / total,
      equity: wins / total + ties / total,
    }));
  });

function checkProperty(assertResult: (perSeat: SeatEquity[]) => void) {
  fc.assert(fc.property(perSeatArbitrary, assertResult), { seed: 1, numRuns: 300 });
}

test('shown equities sum to 100.0', () => {
  checkProperty((perSeat) => {
    expect(sumValues(roundSeatEquities(perSeat).map((seat) => seat.equityPercent))).toBeCloseTo(
      100,
      9,
    );
  });
});

test('shown win and tie sum to the shown equity', () => {
  checkProperty((perSeat) => {
    for (const { winPercent, tiePercent, equityPercent } of roundSeatEquities(perSeat)) {
      expect(winPercent + tiePercent).toBeCloseTo(equityPercent, 9);
    }
  });
});

test('each shown figure is within 0.1 of the true one', () => {
  checkProperty((perSeat) => {
    roundSeatEquities(perSeat).forEach((shown, seatIndex) => {
      for (const figure of ['win', 'tie', 'equity'] as const) {
        expect(Math.abs(shown[`${figure}Percent`] - 100 * perSeat[seatIndex][figure])).toBeLessThan(
          0.1,
        );
      }
    });
  });
});

test('two seats show the same tie', () => {
  const shown = roundSeatEquities([
    { win: 0.77762, tie: 0.00653, equity: 0.78415 },
    { win: 0.20932, tie: 0.00653, equity: 0.21585 },
  ]);
  expect(shown.map((seat) => seat.tiePercent)).toEqual([0.7, 0.7]);
});

test('a six-way split shows 100.0 in all and no wins', () => {
  const shown = roundSeatEquities(Array(6).fill({ win: 0, tie: 1 / 6, equity: 1 / 6 }));
  expect(shown).toEqual(
    [16.7, 16.7, 16.7, 16.7, 16.6, 16.6].map((percent) => ({
      winPercent: 0,
      tiePercent: percent,
      equityPercent: percent,
    })),
  );
});

test.each([
  [0, 0],
  [0.00015, 0.1],
  [0.0061, 0.7],
])('margin %d is shown as %d', (margin, expected) => {
  expect(roundMarginPercent(margin)).toBe(expected);
});
