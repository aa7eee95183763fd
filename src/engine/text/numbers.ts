const MINUS_SIGN = '−';
const EV_DECIMAL_COUNT = 4;
const PROBABILITY_TOLERANCE = 1e-12;

/** Returns "+3", "−0.5" or "0". A value that rounds to zero has no sign. */
export function formatWithSign(value: number, decimalCount = 0): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (Number(magnitude) === 0) return magnitude;
  return (value > 0 ? '+' : MINUS_SIGN) + magnitude;
}

export function formatTrueCount(trueCount: number): string {
  return trueCount === 0 ? '0' : formatWithSign(trueCount, 1);
}

/** `ev` is in units of the initial bet. */
export function formatEv(ev: number): string {
  return formatWithSign(ev, EV_DECIMAL_COUNT);
}

/** For a loss or gain whose direction the surrounding text states. */
export function formatEvMagnitude(ev: number): string {
  return Math.abs(ev).toFixed(EV_DECIMAL_COUNT);
}

/** As `formatEvMagnitude`, for a non-zero `difference` in a sentence: it never reads as zero. */
export function formatEvDifference(difference: number): string {
  const magnitude = formatEvMagnitude(difference);
  return Number(magnitude) > 0
    ? magnitude
    : `less than ${formatEvMagnitude(10 ** -EV_DECIMAL_COUNT)}`;
}

export function formatPercent(fraction: number, decimalCount = 1): string {
  return `${(fraction * 100).toFixed(decimalCount)}%`;
}

/** As `formatPercent`, but only the impossible shows as 0.0% and only the certain as 100.0%. */
export function formatChance(probability: number): string {
  const text = formatPercent(probability);
  if (text === '0.0%' && probability > PROBABILITY_TOLERANCE) return '<0.1%';
  return text === '100.0%' && probability < 1 - PROBABILITY_TOLERANCE ? '>99.9%' : text;
}

/** Whole percent, never rounded up to 100%. Null means that nothing was graded. */
export function formatAccuracy(accuracy: number | null): string {
  if (accuracy === null) return '–';
  return formatPercent(accuracy < 1 ? Math.min(accuracy, 0.99) : 1, 0);
}

export function formatInteger(value: number): string {
  // Locale formatting is a slow native call on Hermes, and small values need no separator.
  return value < 1000 ? String(value) : value.toLocaleString('en-US');
}

/** Returns "1 card" or "2 cards". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
