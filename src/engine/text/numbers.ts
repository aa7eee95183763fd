const MINUS_SIGN = '−';
const EV_DECIMAL_COUNT = 4;

/** Returns "+3", "−0.5" or "0". A value that rounds to zero has no sign. */
export function formatSigned(value: number, decimalCount = 0): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (Number(magnitude) === 0) return magnitude;
  return (value > 0 ? '+' : MINUS_SIGN) + magnitude;
}

export function formatTrueCount(trueCount: number): string {
  return trueCount === 0 ? '0' : formatSigned(trueCount, 1);
}

/** `ev` is in units of the initial bet. */
export function formatEv(ev: number): string {
  return formatSigned(ev, EV_DECIMAL_COUNT);
}

/** For a loss or gain whose direction the surrounding text states. */
export function formatEvMagnitude(ev: number): string {
  return Math.abs(ev).toFixed(EV_DECIMAL_COUNT);
}

export function formatPercent(fraction: number, decimalCount = 1): string {
  return `${(fraction * 100).toFixed(decimalCount)}%`;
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
