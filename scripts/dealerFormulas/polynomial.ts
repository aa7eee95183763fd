/** `coefficient` times the product of the variables named in `factors`. */
export interface Term {
  readonly coefficient: number;
  readonly factors: readonly string[];
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

function findCommonestFactor(terms: readonly Term[]): string | undefined {
  const termCounts = new Map<string, number>();
  for (const factor of terms.flatMap((term) => term.factors)) {
    termCounts.set(factor, (termCounts.get(factor) ?? 0) + 1);
  }
  return [...termCounts].sort((left, right) => right[1] - left[1])[0]?.[0];
}

/** Formats `terms` as the product of what they share and the sum of what is left. */
function formatProduct(terms: readonly Term[]): string {
  const divisor = terms.map((term) => term.coefficient).reduce(getGreatestCommonDivisor);
  const sharedFactors = terms[0].factors.filter((factor) =>
    terms.every((term) => term.factors.includes(factor)),
  );
  const operands = divisor === 1 ? [...sharedFactors] : [String(divisor), ...sharedFactors];
  if (terms.length > 1) {
    const quotients = terms.map(({ coefficient, factors }) => ({
      coefficient: coefficient / divisor,
      factors: factors.filter((factor) => !sharedFactors.includes(factor)),
    }));
    operands.push(`(${formatPolynomial(quotients)})`);
  }
  return operands.join('*') || '1';
}

/** Formats the sum of `terms` with few multiplications, by a greedy multivariate Horner scheme. */
export function formatPolynomial(terms: readonly Term[], separator = '+'): string {
  const products: string[] = [];
  let remainingTerms = terms;
  while (remainingTerms.length > 0) {
    const factor = findCommonestFactor(remainingTerms);
    const group = remainingTerms.filter((term) => !factor || term.factors.includes(factor));
    products.push(formatProduct(group));
    remainingTerms = remainingTerms.filter((term) => !group.includes(term));
  }
  return products.join(separator);
}
