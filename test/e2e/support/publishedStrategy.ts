import strategy from '../../fixtures/basic-strategy.json';

export type ChartRows = Record<string, string>;

export const ACTION_LABELS: Record<string, string> = {
  H: 'Hit',
  S: 'Stand',
  D: 'Double',
  P: 'Split',
};

/** The published chart for "6-deck S17 DAS". */
export const SIX_DECK_CHART: Record<'hard' | 'soft' | 'pairs', ChartRows> = strategy.charts.find(
  ({ variant, decks, h17, das, surrender }) =>
    variant === 'std52' && decks === 6 && !h17 && das && surrender === 'none',
)!;

/** Sums the Hi-Lo tags of spoken card names, independently of the app's own counting. */
export function sumTags(cardNames: string[]) {
  const countMatches = (pattern: RegExp) => cardNames.filter((name) => pattern.test(name)).length;
  return countMatches(/^[2-6] of/) - countMatches(/^(10|Jack|Queen|King|Ace) of/);
}
