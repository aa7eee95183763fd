import { ACE_RANK, formatHandCode, HAND_CODES, normalizeRange, type HandShape } from './handCodes';

function listRanksBelow(rankLimit: number): number[] {
  return Array.from({ length: rankLimit }, (_, index) => rankLimit - 1 - index);
}

/** The sequences that "+" and "-" abbreviate, each from its strongest hand down. */
function listSequences(): string[][] {
  const ranks = listRanksBelow(ACE_RANK + 1);
  const pairs = ranks.map((rank) =>
    formatHandCode({ highRank: rank, lowRank: rank, shape: 'pair' }),
  );
  function listKickerSequences(shape: HandShape): string[][] {
    return ranks.map((highRank) =>
      listRanksBelow(highRank).map((lowRank) => formatHandCode({ highRank, lowRank, shape })),
    );
  }
  return [pairs, ...listKickerSequences('suited'), ...listKickerSequences('offsuit')];
}

function formatRuns(sequence: readonly string[], selected: ReadonlySet<string>): string[] {
  const terms: string[] = [];
  for (let start = 0; start < sequence.length; start++) {
    if (!selected.has(sequence[start])) continue;
    let end = start;
    while (selected.has(sequence[end + 1])) end++;
    if (start === end) terms.push(sequence[start]);
    else terms.push(start === 0 ? `${sequence[end]}+` : `${sequence[start]}-${sequence[end]}`);
    start = end;
  }
  return terms;
}

/** Writes the short form, such as "TT+, AQs+", which `parseRangeText` reads back unchanged. */
export function formatRange(range: readonly string[]): string {
  const selected = new Set(normalizeRange(range));
  if (selected.size === HAND_CODES.length) return 'random';
  return listSequences()
    .flatMap((sequence) => formatRuns(sequence, selected))
    .join(', ');
}
