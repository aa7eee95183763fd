import { z } from 'zod/v3';

import type { CellKey } from '@/engine/blackjack/chartCell';
import { formatCardCodes, parseCardCodes } from '@/engine/cards/card';
import {
  countCorrectAnswers,
  DRILL_KINDS,
  type DrillAnswer,
  type DrillResult,
} from '@/engine/drills/drillResult';

const CELL_KEY_PATTERN =
  /^(hard:([4-9]|1\d|2[01])|soft:(1[2-9]|2[01])|pairs:([1-9]|10)):([1-9]|10)$/;
const ANSWER_CARDS_PATTERN = /^([2-9TJQKA][shdc]){1,5}( ([2-9TJQKA][shdc]){1,5}){1,2}$/;
const HELD_BACK_PATTERN = /^([2-9TJQKA][shdc]){0,15}$/;
const MAX_ANSWER_COUNT = 500;

const answerTextSchema = z.string().max(200);

/** [prompt, given, expected, isCorrect, cellKey, evLoss, cardCodes] */
const answerRecordSchema = z.tuple([
  answerTextSchema,
  answerTextSchema,
  answerTextSchema,
  z.boolean(),
  z.string().regex(CELL_KEY_PATTERN).nullable(),
  z.number().finite().nullable(),
  z.string().regex(ANSWER_CARDS_PATTERN).nullable(),
]);

/** `items` and `correctCount` are not stored: they follow from `answers`. */
export const drillRecordSchema = z.object({
  kind: z.enum(DRILL_KINDS),
  speedSec: z.number().finite().min(0),
  enteredCount: z.number().int().nullable(),
  actualCount: z.number().int().nullable(),
  durationMs: z.number().int().min(0),
  score: z.number().finite().min(0).nullable(),
  answers: z.array(answerRecordSchema).min(1).max(MAX_ANSWER_COUNT),
  heldBack: z.string().regex(HELD_BACK_PATTERN).optional(),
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
  const correctCount = countCorrectAnswers(answers);
  const drill = { ...record, items: answers.length, correctCount, answers };
  return heldBack === undefined ? drill : { ...drill, heldBackCards: parseCardCodes(heldBack) };
}
