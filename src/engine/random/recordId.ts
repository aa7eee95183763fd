import { createSeededRandom, pickInteger, type RandomSource } from './random';

export const RECORD_ID_PATTERN = /^[0-9a-z]{9}-[0-9a-z]{6}$/;

/** Ids sort as text in the order of `epochMs`. */
export function createRecordId(epochMs: number, random: RandomSource): string {
  const timePart = Math.floor(epochMs).toString(36).padStart(9, '0');
  const randomPart = pickInteger(random, 0, 36 ** 6 - 1).toString(36);
  return `${timePart}-${randomPart.padStart(6, '0')}`;
}

/** Returns another id with the same time. The result depends on `recordId` alone. */
export function deriveRecordId(recordId: string): string {
  const [epochMs, seed] = recordId.split('-').map((part) => parseInt(part, 36));
  return createRecordId(epochMs, createSeededRandom(seed));
}
