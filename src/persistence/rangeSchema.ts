import { z } from 'zod/v3';

import { HAND_CODES, isHandCode } from '@/engine/holdem/ranges/handCodes';

export const RANGE_LIMITS = { nameLength: 40, rangeCount: 200 } as const;

export const rangeNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the range a name')
  .max(RANGE_LIMITS.nameLength, `At most ${RANGE_LIMITS.nameLength} characters`);

export interface NamedRange {
  readonly id: string;
  readonly name: string;
  /** Hand codes such as "AKs". */
  readonly hands: readonly string[];
}

export const namedRangeSchema: z.ZodType<NamedRange> = z.object({
  id: z.string().min(1).max(100),
  name: rangeNameSchema,
  hands: z.array(z.string().refine(isHandCode)).min(1).max(HAND_CODES.length),
});
