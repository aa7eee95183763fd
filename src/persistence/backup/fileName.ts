/** At 4 bytes each, this keeps a name under the 255 bytes that file systems allow. */
const MAX_TITLE_CODE_POINT_COUNT = 40;

function formatLocalDate(epochMs: number): string {
  const date = new Date(epochMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Keeps only the letters and digits of `title`, in any script, so that it cannot form a path. */
export function createFileName(title: string, epochMs: number): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const slug = [...words.join('-')].slice(0, MAX_TITLE_CODE_POINT_COUNT).join('');
  return `cutcard-${slug}-${formatLocalDate(epochMs)}.json`.replace('--', '-');
}
