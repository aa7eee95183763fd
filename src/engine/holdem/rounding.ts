import { sumValues } from '@/engine/math/arithmetic';

import type { SeatEquity } from './equity';

const TENTHS_PER_POT = 1000;

/** Percentages with one decimal, such as 82.6. */
export interface SeatPercentages {
  readonly winPercent: number;
  readonly tiePercent: number;
  readonly equityPercent: number;
}

/** Rounds `fractions` to tenths of a percent that sum to one pot, by largest remainder. */
function apportionTenths(fractions: readonly number[]): number[] {
  const tenths = fractions.map((fraction) => Math.floor(fraction * TENTHS_PER_POT));
  const byRemainder = fractions
    .map((fraction, index) => ({ remainder: (fraction * TENTHS_PER_POT) % 1, index }))
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index);
  for (const { index } of byRemainder.slice(0, TENTHS_PER_POT - sumValues(tenths))) tenths[index]++;
  return tenths;
}

/** Win takes the rounding error where it can, so that seats with equal ties show equal ties. */
function roundWinTenths({ win, tie }: SeatEquity, equityTenths: number): number {
  const preferredTenths = equityTenths - Math.round(tie * TENTHS_PER_POT);
  const exactTenths = win * TENTHS_PER_POT;
  return preferredTenths < exactTenths ? Math.floor(exactTenths) : Math.ceil(exactTenths);
}

/**
 * The shown equities sum to exactly 100.0, and each seat's win and tie sum to its equity. Among
 * equal seats, the earlier ones take the spare tenths.
 */
export function roundSeatEquities(perSeat: readonly SeatEquity[]): SeatPercentages[] {
  const equityTenths = apportionTenths(perSeat.map((seat) => seat.equity));
  return perSeat.map((seat, seatIndex) => {
    const winTenths = roundWinTenths(seat, equityTenths[seatIndex]);
    return {
      winPercent: winTenths / 10,
      tiePercent: (equityTenths[seatIndex] - winTenths) / 10,
      equityPercent: equityTenths[seatIndex] / 10,
    };
  });
}

/** Rounds up to a tenth of a percent, so that a sampled result never shows a margin of 0.0. */
export function roundMarginPercent(margin: number): number {
  return Math.ceil(margin * TENTHS_PER_POT) / 10;
}
