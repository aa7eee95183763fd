import * as z from 'zod/mini';

import type { CellKey } from '@/engine/blackjack/chartCell';
import { formatCardCodes, parseCardCodes } from '@/engine/cards/card';
import { DRILL_KINDS, type DrillAnswer, type DrillResult } from '@/engine/drills/drillResult';

const CELL_KEY_PATTERN =
  /^(hard:([4-9]|1\d|2[01])|soft:(1[2-9]|2[01])|pairs:([1-9]|10)):([1-9]|10)$/;
const ANSWER_CARDS_PATTERN = /^([2-9TJQKA][shdc]){1,5}( ([2-9TJQKA][shdc]){1,5}){1,2}$/;
const HELD_BACK_PATTERN = /^([2-9TJQKA][shdc]){0,15}$/;
const MAX_ANSWER_COUNT = 500;

const answerTextSchema = z.string().check(z.maxLength(200));

/** [prompt, given, expected, isCorrect, cellKey, evLoss, cardCodes] */
const answerRecordSchema = z.tuple([
  answerTextSchema,
  answerTextSchema,
  answerTextSchema,
  z.boolean(),
  z.nullable(z.string().check(z.regex(CELL_KEY_PATTERN))),
  z.nullable(z.number()),
  z.nullable(z.string().check(z.regex(ANSWER_CARDS_PATTERN))),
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
  heldBack: z.optional(z.string().check(z.regex(HELD_BACK_PATTERN))),
});

type DrillRecord = z.infer<typeof drillRecordSchema>;

export function encodeDrill(drill: DrillResult): DrillRecord {
  const { items, correctCount, answers, heldBackCards, ...fields } = drill;
  return {
    ...fields,
    answers: answers.map((answer) => [
      answer.prompt,
      answer.given,
      answer.expected,
      answer.isCorrect,
      answer.cellKey,
      answer.evLoss,
      answer.cardCodes ?? null,
    ]),
    heldBack: heldBackCards && formatCardCodes(heldBackCards),
  };
}

function decodeAnswer(record: DrillRecord['answers'][number]): DrillAnswer {
  const [prompt, given, expected, isCorrect, cellKey, evLoss, cardCodes] = record;
  const answer = { prompt, given, expected, isCorrect, cellKey: cellKey as CellKey | null, evLoss };
  return cardCodes === null ? answer : { ...answer, cardCodes };
}

export function decodeDrill({ heldBack, ...record }: DrillRecord): DrillResult {
  const answers = record.answers.map(decodeAnswer);
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const drill = { ...record, items: answers.length, correctCount, answers };
  return heldBack === undefined ? drill : { ...drill, heldBackCards: parseCardCodes(heldBack) };
}
