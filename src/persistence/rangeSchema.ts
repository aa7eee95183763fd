import * as z from 'zod/mini';

import { HAND_CODES, isHandCode } from '@/engine/holdem/ranges/handCodes';

export const RANGE_LIMITS = { nameLength: 40, rangeCount: 200 } as const;

export const rangeNameSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, 'Give the range a name'),
    z.maxLength(RANGE_LIMITS.nameLength, `At most ${RANGE_LIMITS.nameLength} characters`),
  );

export interface NamedRange {
  readonly id: string;
  readonly name: string;
  /** Hand codes such as "AKs". */
  readonly hands: readonly string[];
}

export const namedRangeSchema: z.ZodMiniType<NamedRange> = z.object({
  id: z.string().check(z.minLength(1), z.maxLength(100)),
  name: rangeNameSchema,
  hands: z
    .array(z.string().check(z.refine(isHandCode)))
    .check(z.minLength(1), z.maxLength(HAND_CODES.length)),
});
