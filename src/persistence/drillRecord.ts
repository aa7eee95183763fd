import * as z from 'zod/mini';

import type { CellKey } from '@/engine/blackjack/chartCell';
import { DRILL_KINDS, type DrillResult } from '@/engine/drills/drillResult';

const CELL_KEY_PATTERN =
  /^(hard:([4-9]|1\d|2[01])|soft:(1[2-9]|2[01])|pairs:([1-9]|10)):([1-9]|10)$/;
const MAX_ANSWER_COUNT = 500;

const answerTextSchema = z.string().check(z.maxLength(200));

/** [prompt, given, expected, isCorrect, cellKey, evLoss] */
const answerRecordSchema = z.tuple([
  answerTextSchema,
  answerTextSchema,
  answerTextSchema,
  z.boolean(),
  z.nullable(z.string().check(z.regex(CELL_KEY_PATTERN))),
  z.nullable(z.number()),
]);

/** `items` and `correctCount` are not stored: they follow from `answers`. */
export const drillRecordSchema = z.object({
  kind: z.enum(DRILL_KINDS),
  speedSec: z.number().check(z.gte(0)),
  enteredCount: z.nullable(z.int()),
  actualCount: z.nullable(z.int()),
  durationMs: z.int().check(z.gte(0)),
  score: z.nullable(z.number().check(z.gte(0))),
  answers: z.array(answerRecordSchema).check(z.minLength(1), z.maxLength(MAX_ANSWER_COUNT)),
});

type DrillRecord = z.infer<typeof drillRecordSchema>;

export function encodeDrill({ items, correctCount, answers, ...fields }: DrillResult): DrillRecord {
  return {
    ...fields,
    answers: answers.map((answer) => [
      answer.prompt,
      answer.given,
      answer.expected,
      answer.isCorrect,
      answer.cellKey,
      answer.evLoss,
    ]),
  };
}

export function decodeDrill(record: DrillRecord): DrillResult {
  const answers = record.answers.map(([prompt, given, expected, isCorrect, cellKey, evLoss]) => ({
    prompt,
    given,
    expected,
    isCorrect,
    cellKey: cellKey as CellKey | null,
    evLoss,
  }));
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  return { ...record, items: answers.length, correctCount, answers };
}
