import { TEN_VALUE } from '@/engine/blackjack/values';

import type { DealerDraw } from './dealerDraws';

// prettier-ignore
export const VALUE_NAMES = [
  '', 'Ace', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten',
];

/** The integer is kept apart so that proportional sums have the same text. */
interface ScaledSum {
  readonly scale: number;
  readonly terms: readonly string[];
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

export function countValue(draw: DealerDraw, value: number): number {
  return draw.values.filter((drawnValue) => drawnValue === value).length;
}

export function formatVariableName(value: number, drawCount: number): string {
  return `${VALUE_NAMES[value].toLowerCase()}${drawCount}`;
}

function multiplyTerms(terms: readonly string[], scale: number, variables: string[]): string[] {
  const factors = scale === 1 ? variables : [...variables, String(scale)];
  if (factors.length === 0) return [...terms];
  const sum = terms.length > 1 ? `(${terms.join('+')})` : terms[0];
  return [[sum, ...factors].join('*')];
}

/** Factors out the cards from `value` down to the ace. `draws` must agree on all higher cards. */
function factorFromValue(draws: readonly DealerDraw[], value: number): ScaledSum {
  if (value === 0) {
    return { scale: draws[0].sequenceCount, terms: [`draw${draws[0].values.length}`] };
  }
  const groups = [...new Set(draws.map((draw) => countValue(draw, value)))]
    .sort((left, right) => left - right)
    .map((drawCount) => {
      const groupDraws = draws.filter((draw) => countValue(draw, value) === drawCount);
      const variables = drawCount === 0 ? [] : [formatVariableName(value, drawCount)];
      return { variables, ...factorFromValue(groupDraws, value - 1) };
    });
  const scale = groups.map((group) => group.scale).reduce(getGreatestCommonDivisor);
  const terms = groups.flatMap((group) =>
    multiplyTerms(group.terms, group.scale / scale, group.variables),
  );
  return { scale, terms };
}

/**
 * Returns terms in Horner form that sum to the probability of `draws`. High cards are factored out
 * first, so that the sums over low cards recur and the compiler evaluates each of them once.
 */
export function factorDraws(draws: readonly DealerDraw[]): string[] {
  const { scale, terms } = factorFromValue(draws, TEN_VALUE);
  return multiplyTerms(terms, scale, []);
}
