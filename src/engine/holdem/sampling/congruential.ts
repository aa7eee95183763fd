/**
 * The linear congruential generator of Numerical Recipes:
 * `state = (state * multiplier + increment) >>> 0`. Dealing loops write this step inline, because
 * on Hermes one call to a `RandomSource` costs more than the rest of a draw. Only the high bits of
 * the state are well distributed, so an index is taken by scaling and never by remainder.
 */
export const CONGRUENTIAL = { multiplier: 1_664_525, increment: 1_013_904_223 } as const;

export const STATE_COUNT = 2 ** 32;
